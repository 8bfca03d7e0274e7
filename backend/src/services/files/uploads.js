import { createReadStream } from 'node:fs';
import { LIMITS } from '#domain/limits.js';
import { cleanPicture, isPicture } from '#adapters/pictures.js';
import { newId } from '#core/ids.js';
import { fileTooLarge } from '#core/upload.js';
import { fileKey, insertFile, keysOfFile, thumbnailKey } from '#repositories/files/files.js';
import { createOnce } from '../shared/createOnce.js';
import { loadFile, presentFile } from './files.js';
import { refuseFile, withIncomingFile } from './incoming.js';

// Long enough for a draft or a queue on a phone that is put away over a holiday.
const UNUSED_KEPT_MS = 30 * 24 * 3600_000;
// Cameras write the place into these too, and it cannot be taken out here.
const OTHER_CAMERA_FORMATS =
  /^image\/(hei[cf]|tiff|jxl|x-(adobe|canon|fujifilm|nikon|olympus|panasonic|sony))/;

async function prepare({ path, mime, sizeBytes }) {
  if (OTHER_CAMERA_FORMATS.test(mime)) throw refuseFile('unreadablePicture');
  if (!isPicture(mime)) return { path, mime, sizeBytes };
  const cleanPath = `${path}-clean`;
  const picture = await cleanPicture(path, mime, cleanPath);
  if (picture.sizeBytes > LIMITS.fileBytes) throw fileTooLarge(LIMITS.fileBytes);
  return { path: cleanPath, mime, ...picture };
}

async function record(ctx, file, clientId) {
  const { orgId, actor, now } = ctx;
  const keepUntil = new Date(+now + UNUSED_KEPT_MS);
  const row = { ...file, orgId, uploaderId: actor.userId, createdAt: now, keepUntil };
  return loadFile(ctx, await createOnce(ctx, 'file', clientId, () => insertFile(ctx.db, row), file.id));
}

/** Stores an upload of `{ name, content }`. The bytes go first, so that a record never points at nothing. */
export const uploadFile = ({ runtime, transact }, upload, clientId) =>
  withIncomingFile(runtime, upload, async (incoming) => {
    const { path, thumbnail, ...facts } = await prepare(incoming);
    const file = { id: newId(), name: upload.name, ...facts };
    let stored;
    try {
      await runtime.storage.put(fileKey(file.id), createReadStream(path));
      if (thumbnail) await runtime.storage.put(thumbnailKey(file.id), thumbnail);
      stored = await transact((ctx) => record(ctx, file, clientId));
      return presentFile(stored);
    } finally {
      // It failed, or it was a repeat.
      if (stored?.id !== file.id)
        await Promise.all(keysOfFile(file).map((key) => runtime.storage.remove(key)));
    }
  });
