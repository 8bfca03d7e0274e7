import { randomUUID } from 'node:crypto';
import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

/** Keeps bytes by key in a folder. `get` rejects with the code ENOENT for an unknown key. */
export function createDiskStorage(directory) {
  function pathOf(key) {
    if (!/^[\w-]{2,}$/.test(key)) throw new TypeError(`Not a storage key: ${key}`);
    // Keys end in the random part of an id, which spreads them over 256 folders.
    return join(directory, key.slice(-2), key);
  }

  return {
    /** `body` is a Buffer or a stream. A key holds all of it or nothing, also after a power cut. */
    async put(key, body) {
      const path = pathOf(key);
      const partial = `${path}.${randomUUID()}.partial`;
      await mkdir(dirname(path), { recursive: true, mode: 0o700 });
      try {
        await writeFile(partial, body, { mode: 0o600, flush: true });
        await rename(partial, path);
      } catch (error) {
        await rm(partial, { force: true });
        throw error;
      }
    },

    get: async (key) => (await open(pathOf(key))).createReadStream(),

    remove: (key) => rm(pathOf(key), { force: true }),
  };
}
