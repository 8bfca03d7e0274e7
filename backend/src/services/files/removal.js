import { deleteUnheldFiles, keysOfFile } from '#repositories/files/files.js';
import { acrossOrganizations } from '../shared/context.js';
import { deleteAbandonedUploads } from './incoming.js';

const FILES_AT_ONCE = 500;

/** Deletes bytes once their records are gone for good. */
export const deleteFromStorage = (ctx, keys) => ctx.enqueue('delete-stored-files', { keys });

export async function deleteStoredFiles({ storage }, { keys }) {
  for (const key of keys) await storage.remove(key);
}

async function deleteSomeUnheldFiles(ctx) {
  const files = await deleteUnheldFiles(ctx, FILES_AT_ONCE);
  if (files.length) await deleteFromStorage(ctx, files.flatMap(keysOfFile));
  return files.length;
}

export async function sweepFiles(runtime) {
  while ((await acrossOrganizations(runtime, deleteSomeUnheldFiles)) === FILES_AT_ONCE);
  await deleteAbandonedUploads(runtime);
}
