import { existsSync } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { writeArchive } from '#adapters/backupArchive.js';
import { openStorage } from '#adapters/storage.js';
import { lockDataDir } from '#core/dataDir.js';
import { requestSnapshot } from '#core/database/embedded/snapshots.js';
import { OperatorError } from '#core/operatorError.js';
import { listStoredKeys } from '#repositories/files/files.js';
import { dumpDatabase } from '#repositories/operations/dump.js';
import { existingDirectory, nothingAt, withEngine } from './engine.js';

/** An embedded database that this process may open: a copy if a server is running, or else the real one, locked. */
async function borrowEmbedded(dataDir) {
  const directory = existingDirectory(dataDir);
  return (await requestSnapshot(dataDir)) ?? { directory, release: await lockDataDir(dataDir) };
}

/** Appends every table, and returns the keys of the files that they held at that instant. */
async function appendDatabase(config, append) {
  const embedded = config.databaseUrl ? null : await borrowEmbedded(config.dataDir);
  async function dump({ db, connection }) {
    let rows = 0;
    for await (const record of dumpDatabase(connection)) {
      if (record.migrations?.length === 0) throw nothingAt(embedded ? config.dataDir : 'DATABASE_URL');
      rows += record.rows?.length ?? 0;
      await append(record);
    }
    return { rows, keys: await listStoredKeys(db) };
  }
  try {
    return await withEngine(config, embedded?.directory, ({ transact }) =>
      transact(dump, { readOnly: true }),
    );
  } finally {
    await embedded?.release();
  }
}

/** A key's bytes never change, so they can be read after the database. Those deleted meanwhile are returned. */
async function appendFiles(storage, keys, append) {
  const missing = [];
  for (const key of keys) {
    const stream = await storage.get(key).catch((error) => {
      if (error.code !== 'ENOENT') throw error;
      missing.push(key);
    });
    if (stream) await append({ file: key, base64: (await buffer(stream)).toString('base64') });
  }
  return missing;
}

/** Writes one archive of the database and the files. Returns `{ rows, files, missing }`. */
export async function backUp(config, path) {
  if (existsSync(path)) throw new OperatorError('ARCHIVE_EXISTS', `${path} exists. Choose another name.`);
  const storage = await openStorage(config);
  return writeArchive(path, async (append) => {
    const { rows, keys } = await appendDatabase(config, append);
    const missing = await appendFiles(storage, keys, append);
    if (missing.length > 1 && missing.length === keys.length) {
      throw new OperatorError(
        'NO_FILES',
        `None of the ${keys.length} files was found. Give this command the server's FILES_DIR or S3_URL.`,
      );
    }
    return { rows, files: keys.length - missing.length, missing };
  });
}
