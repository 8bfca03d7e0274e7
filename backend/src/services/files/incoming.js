import { createWriteStream } from 'node:fs';
import { mkdir, mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { extname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { problem } from '#domain/validation.js';
import { PictureError } from '#adapters/pictures.js';
import { invalid } from '#core/errors.js';

const ABANDONED_AFTER_MS = 24 * 3600_000;
const UNKNOWN_TYPE = 'application/octet-stream';
// Text has no signature, so here the name decides, between types that no browser runs.
const TEXT_TYPES = { '.txt': 'text/plain', '.md': 'text/markdown', '.csv': 'text/csv' };

const incomingFolder = (config) => join(config.dataDir, 'incoming');

export const refuseFile = (key, values) => invalid({ file: problem(`files:${key}`, values) });

async function typeOf(path, name) {
  const { fileTypeFromFile } = await import('file-type');
  // A file that starts like a known type and then makes no sense is of no known type.
  const found = await fileTypeFromFile(path).catch(() => ({ mime: UNKNOWN_TYPE }));
  if (!found) return TEXT_TYPES[extname(name).toLowerCase()] ?? UNKNOWN_TYPE;
  return found.mime === 'application/xml' ? UNKNOWN_TYPE : found.mime;
}

/** Streams an upload to disk, and lends `use` its `{ path, mime, sizeBytes }`. The type comes from the content. */
export async function withIncomingFile({ config }, { name, content }, use) {
  await mkdir(incomingFolder(config), { recursive: true });
  const folder = await mkdtemp(join(incomingFolder(config), 'upload-'));
  try {
    const path = join(folder, 'sent');
    await pipeline(content, createWriteStream(path));
    const { size: sizeBytes } = await stat(path);
    if (sizeBytes === 0) throw refuseFile('empty');
    return await use({ path, mime: await typeOf(path, name), sizeBytes });
  } catch (error) {
    if (!(error instanceof PictureError)) throw error;
    throw refuseFile(error.tooLarge ? 'tooManyPixels' : 'unreadablePicture', {
      megapixels: error.megapixels,
    });
  } finally {
    await rm(folder, { recursive: true });
  }
}

/** Deletes what a killed server left half received. */
export async function deleteAbandonedUploads({ config }) {
  await mkdir(incomingFolder(config), { recursive: true });
  for (const name of await readdir(incomingFolder(config))) {
    const folder = join(incomingFolder(config), name);
    const { mtimeMs } = await stat(folder).catch(() => ({ mtimeMs: Infinity }));
    if (Date.now() - mtimeMs > ABANDONED_AFTER_MS) await rm(folder, { recursive: true, force: true });
  }
}
