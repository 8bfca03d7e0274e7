import { createDiskStorage } from './diskStorage.js';

/** Where uploads are kept: `{ put(key, body), get(key), remove(key) }`. */
export const openStorage = async ({ s3, filesDir }) =>
  s3 ? (await import('./s3Storage.js')).createS3Storage(s3) : createDiskStorage(filesDir);
