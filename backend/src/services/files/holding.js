import { fileIdOf } from '#domain/files.js';
import { problem } from '#domain/validation.js';
import { invalid } from '#core/errors.js';
import { deleteHolds, findFiles, findHeldFileIds, replaceHolds } from '#repositories/files/files.js';
import { presentFile, readableFiles } from './files.js';

/** The id in a reference, which a client may have made absolute. */
export const referencedId = ({ runtime: { publicUrl } }, url) =>
  fileIdOf(url.startsWith(publicUrl) ? url.slice(publicUrl.length) : url);

async function usableFiles(ctx, holder, ids) {
  if (!ctx.actor) return findFiles(ctx, ids);
  const readable = await readableFiles(ctx, ids);
  if (readable.length === ids.length) return readable;
  // Whoever may change a holder may keep what it has, even if they could not open it.
  const kept = (await findHeldFileIds(ctx, holder)).filter((id) => ids.includes(id));
  return [...readable, ...(await findFiles(ctx, kept))];
}

/**
 * Turns `references` of `{ url }` into attachments to store, and makes them all that `holder` holds.
 * A holder is `{ kind: 'item', id }`, or `{ kind, id, itemId? }` of a feature with a `readsFileHolder` hook.
 * The actor must be able to read each file already; a refusal names `field`.
 */
export async function holdFiles(ctx, holder, references = [], { field = 'attachments' } = {}) {
  const ids = [...new Set(references.map(({ url }) => referencedId(ctx, url)))];
  const files = ids.length && !ids.includes(null) ? await usableFiles(ctx, holder, ids) : [];
  const byId = new Map(files.map((file) => [file.id, file]));
  if (byId.size < ids.length) throw invalid({ [field]: problem('files:unknown') });
  await replaceHolds(ctx, holder, ids);
  return ids.map((id) => presentFile(byId.get(id)));
}

/** For holders that are deleted apart from any item. */
export const releaseFiles = (ctx, kind, ids) => deleteHolds(ctx, kind, ids);
