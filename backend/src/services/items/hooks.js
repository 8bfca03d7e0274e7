import { listItemsLeftToOthers } from '#repositories/items/authored.js';

export const exportPerson = async (ctx, userId) => ({
  itemsLeftToOthers: await listItemsLeftToOthers(ctx, userId),
});
