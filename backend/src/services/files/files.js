import { fileUrl, thumbnailUrl } from '#domain/files.js';
import { Download } from '#core/download.js';
import { found, notFound } from '#core/errors.js';
import { findReadableFiles } from '#policies/files.js';
import { fileKey, thumbnailKey } from '#repositories/files/files.js';
import { callHooks } from '../shared/hooks.js';

export const presentFile = ({ id, name, mime, sizeBytes, width, height }) => ({
  url: fileUrl(id),
  name,
  mime,
  sizeBytes,
  width,
  height,
  thumbnailUrl: width ? thumbnailUrl(fileUrl(id)) : null,
});

export const readableFiles = (ctx, ids) =>
  findReadableFiles(ctx, ids, async (holders) =>
    (await callHooks(ctx, 'readsFileHolder', holders)).some(Boolean),
  );

export const loadFile = async (ctx, id) => found((await readableFiles(ctx, [id]))[0]);

/** The bytes under a key, which may have been deleted since their record was read. */
export const openStored = (runtime, key) =>
  runtime.storage.get(key).catch((error) => {
    throw error.code === 'ENOENT' ? notFound() : error;
  });

const authorize = (caller, id) => caller.transact((ctx) => loadFile(ctx, id), { readOnly: true });

/** Only pictures that the server itself has written are shown inline. */
export async function downloadFile(caller, id) {
  const { name, mime, sizeBytes, width } = await authorize(caller, id);
  const body = await openStored(caller.runtime, fileKey(id));
  return new Download({ name, mime, sizeBytes, body, inline: Boolean(width) });
}

export async function downloadThumbnail(caller, id) {
  found((await authorize(caller, id)).width);
  const body = await openStored(caller.runtime, thumbnailKey(id));
  return new Download({ name: 'thumbnail.webp', mime: 'image/webp', body, inline: true });
}
