import { expireUploadsOf, listUploadsOf } from '#repositories/files/files.js';
import { presentFile } from './files.js';

export async function exportPerson(ctx, userId) {
  const files = await listUploadsOf(ctx, userId);
  return { files: files.map((file) => ({ ...presentFile(file), createdAt: file.createdAt })) };
}

/** Uploads that nothing holds go with the next sweep. The others stay with their content. */
export const erasePerson = (ctx, userId) => expireUploadsOf(ctx, userId);
