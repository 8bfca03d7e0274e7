import { findKnownAvatar } from '#repositories/files/avatars.js';
import { findFilesWithHolders } from '#repositories/files/files.js';
import { knownPeopleScope } from './people.js';

async function readsFile(actor, file, readsHolder) {
  if (file.uploaderId === actor.userId || file.inReadableItem) return true;
  for (const [kind, ids] of Object.entries(file.holders)) {
    if (await readsHolder({ kind, ids })) return true;
  }
  return false;
}

/**
 * A file is read by its uploader, and by whoever reads something that holds it. `readsHolder` answers for holders
 * that are not items.
 */
export async function findReadableFiles(ctx, ids, readsHolder) {
  const readable = [];
  for (const file of await findFilesWithHolders(ctx, ids)) {
    if (await readsFile(ctx.actor, file, readsHolder)) readable.push(file);
  }
  return readable;
}

/** A person's picture is for those who may know the person. */
export const findReadableAvatar = (ctx, userId) => findKnownAvatar(ctx, userId, knownPeopleScope(ctx.actor));
