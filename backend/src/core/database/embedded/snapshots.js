import { randomUUID } from 'node:crypto';
import { constants, existsSync, watch } from 'node:fs';
import { cp, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { createPrivateDir, isDataDirInUse } from '../../dataDir.js';
import { OperatorError } from '../../operatorError.js';

// Only the server can open its embedded database. Another process asks it for a copy by leaving
// <id>.wanted in this folder, and gets <id>.ready or <id>.failed. The folder's mode decides who may ask.
const folderIn = (dataDir) => join(dataDir, 'snapshots');
const remove = (path) => rm(path, { recursive: true, force: true });

/** Holding the only connection keeps the files still, so requests wait for the copy and no longer. */
async function copyCluster(pool, from, to) {
  const client = await pool.connect();
  try {
    await client.query('CHECKPOINT');
    await cp(from, to, { recursive: true, mode: constants.COPYFILE_FICLONE });
  } finally {
    client.release();
  }
}

/** Answers requests for a copy of `directory` until the returned function is called. */
export async function serveSnapshots({ dataDir, directory, pool, log }) {
  const folder = folderIn(dataDir);
  await remove(folder);
  await createPrivateDir(folder);

  async function answer(base) {
    try {
      await rename(`${base}.wanted`, `${base}.taken`);
    } catch {
      // One request raises several events, and an earlier one has taken it.
      return;
    }
    try {
      await copyCluster(pool, directory, `${base}.copying`);
      await rename(`${base}.copying`, `${base}.ready`);
      await remove(`${base}.taken`);
    } catch (err) {
      log.error({ err }, 'snapshot failed');
      await remove(`${base}.copying`);
      await rename(`${base}.taken`, `${base}.failed`);
    }
  }

  const report = (err) => log.error({ err }, 'snapshot request could not be answered');
  const watcher = watch(folder, (_event, name) => {
    if (name?.endsWith('.wanted')) answer(join(folder, name.replace(/\.wanted$/, ''))).catch(report);
  }).on('error', report);
  return () => watcher.close();
}

const PICK_UP_LIMIT_MS = 15_000;

/** Asks the running server for a copy of its database. Gives `{ directory, release }`, or null if none is running. */
export async function requestSnapshot(dataDir) {
  if (!(await isDataDirInUse(dataDir))) return null;
  const base = join(folderIn(dataDir), randomUUID());
  const has = (state) => existsSync(`${base}.${state}`);
  const askedAt = Date.now();
  await writeFile(`${base}.wanted`, '');

  try {
    while (!has('ready')) {
      if (!(await isDataDirInUse(dataDir))) return null;
      const ignored = Date.now() - askedAt > PICK_UP_LIMIT_MS && !has('taken') && !has('ready');
      if (ignored || has('failed')) {
        throw new OperatorError(
          'SNAPSHOT_FAILED',
          `The server that uses ${dataDir} made no copy of its database. Check its log and the free space.`,
        );
      }
      await delay(50);
    }
    return { directory: `${base}.ready`, release: () => remove(`${base}.ready`) };
  } finally {
    await Promise.all([remove(`${base}.wanted`), remove(`${base}.failed`)]);
  }
}
