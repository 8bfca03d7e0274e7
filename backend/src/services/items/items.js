import { EMPTY_AUDIENCE } from '#domain/audiences.js';
import { problem } from '#domain/validation.js';
import { invalid } from '#core/errors.js';
import { eligibleOwners, itemPrincipals, managesItem, seesAudience } from '#policies/items.js';
import { deleteItem, insertItem, replaceItem } from '#repositories/items/items.js';
import { checkAudience, requireRecipients } from '../audiences/audiences.js';
import { callHooks } from '../shared/hooks.js';
import { announceChange, announceItemChange } from '../shared/notify.js';

async function checkCoOwners(ctx, coOwnerIds, before = []) {
  const added = coOwnerIds.filter((id) => !before.includes(id));
  if (!added.length) return;
  const managers = await eligibleOwners(ctx, added);
  if (managers.length < added.length) throw invalid({ coOwnerIds: problem('validation:coOwnerNotManager') });
}

/** Stores the shared part of a new item by the actor. While it is not `live`, only its owners read it. */
export async function createItem(ctx, { id, kind, audience = EMPTY_AUDIENCE, coOwnerIds = [], live }) {
  const { orgId, now, actor } = ctx;
  await checkAudience(ctx, audience);
  await checkCoOwners(ctx, coOwnerIds);
  if (live) await requireRecipients(ctx, audience);
  const owners = { authorId: actor.userId, stewardId: actor.userId, coOwnerIds };
  const item = { id, orgId, kind, ...owners, audience, live, publishedAt: live ? now : null, createdAt: now };
  await insertItem(ctx.db, item, itemPrincipals(item));
  return item;
}

/** Changes who reads an item, and tells those who read it until now. Going live for the first time dates it. */
export async function updateItem(ctx, item, { audience, coOwnerIds, live = item.live }) {
  if (audience) await checkAudience(ctx, audience, item.audience);
  if (coOwnerIds) await checkCoOwners(ctx, coOwnerIds, item.coOwnerIds);
  const changed = {
    ...item,
    audience: audience ?? item.audience,
    coOwnerIds: coOwnerIds ?? item.coOwnerIds,
    live,
    publishedAt: item.publishedAt ?? (live ? ctx.now : null),
  };
  if (live && (audience || !item.live)) await requireRecipients(ctx, changed.audience);
  const principals = itemPrincipals(changed);
  await replaceItem(ctx.db, changed, principals);
  const { owners, readers } = itemPrincipals(item);
  announceChange(ctx, item, [...owners, ...readers, ...principals.owners]);
  return changed;
}

/** A feature's own tables follow through ON DELETE CASCADE. */
export async function removeItem(ctx, item) {
  await callHooks(ctx, 'itemRemoved', item);
  await deleteItem(ctx, item.id);
  announceItemChange(ctx, item);
}

/** The fields that every item has. Spread them last: V8 is slow to build a long object that begins with a spread. */
export const presentItem = (actor, item) => ({
  id: item.id,
  orgId: actor.orgId,
  authorId: item.authorId,
  author: item.author,
  createdAt: item.createdAt,
  canManage: managesItem(actor, item),
  ...(seesAudience(actor, item) && { audience: item.audience, coOwnerIds: item.coOwnerIds }),
});
