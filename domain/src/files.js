import { ID_PATTERN } from './ids.js';

const FILES_PATH = '/api/v1/files/';

export const fileUrl = (id) => FILES_PATH + id;

export const thumbnailUrl = (url) => `${url}/thumbnail`;

/** The id in a file's `url`, or null if that is not the address of a file on this server. */
export function fileIdOf(url) {
  const id = url.slice(FILES_PATH.length);
  return url.startsWith(FILES_PATH) && ID_PATTERN.test(id) ? id : null;
}

export const megabytes = (bytes) => bytes / 2 ** 20;
