import { forbidden, found } from '#core/errors.js';
import { readCursor, toPage } from '#core/paging.js';
import { mayDeleteSavedAudience } from '#policies/audiences.js';
import * as saved from '#repositories/audiences/savedAudiences.js';
import { createOnce } from '../shared/createOnce.js';
import { checkAudience, requireRecipients } from './audiences.js';

const present = (actor, row) => ({
  id: row.id,
  name: row.name,
  audience: row.audience,
  canDelete: mayDeleteSavedAudience(actor, row),
});

export async function saveAudience(ctx, { name, audience, clientId }) {
  const id = await createOnce(ctx, 'savedAudience', clientId, async (id) => {
    await checkAudience(ctx, audience);
    await requireRecipients(ctx, audience);
    await saved.insertSavedAudience(ctx, { id, name, audience, creatorId: ctx.actor.userId });
  });
  return present(ctx.actor, found(await saved.findSavedAudience(ctx, id)));
}

export async function listSavedAudiences(ctx, { cursor, limit }) {
  const rows = await saved.listSavedAudiences(ctx, {
    after: readCursor(cursor, 'text', 'id'),
    limit: limit + 1,
  });
  return toPage(
    rows,
    limit,
    (row) => [row.sortName, row.id],
    (row) => present(ctx.actor, row),
  );
}

export async function deleteSavedAudience(ctx, id) {
  if (!mayDeleteSavedAudience(ctx.actor, found(await saved.findSavedAudience(ctx, id)))) throw forbidden();
  await saved.deleteSavedAudience(ctx, id);
}
