import { existsSync } from 'node:fs';
import { chmod, mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import lockfile from 'proper-lockfile';
import { OperatorError } from './operatorError.js';

// The lock of a killed server goes stale after 10 seconds, so waiting a little longer tells it from a live one.
const STALE_MS = 10_000;
const RENEW_MS = 2000;
const RETRIES = { retries: 26, factor: 1, minTimeout: 500, maxTimeout: 500 };

const lockIn = (path) => ({ lockfilePath: join(path, 'server.lock'), stale: STALE_MS, realpath: false });

/** After a machine's sleep, a live server's lock looks stale too. So it gets the time to be renewed. */
export async function isDataDirInUse(path) {
  const isFresh = () => lockfile.check(path, lockIn(path));
  if (await isFresh()) return true;
  return existsSync(lockIn(path).lockfilePath) && delay(2.5 * RENEW_MS).then(isFresh);
}

export async function createPrivateDir(path) {
  await mkdir(path, { recursive: true, mode: 0o700 });
  await chmod(path, 0o700);
}

/** Without its lock, a process might share the embedded database with another, and both would lose writes. */
function endProcess(path) {
  console.error(`Crewline lost its lock on ${path}, and stops to protect the data. Check that disk.`);
  process.exit(1);
}

/** Claims the data folder for this process, and returns the function that lets it go. */
export async function lockDataDir(path, { onLost = endProcess } = {}) {
  let held = true;
  function onCompromised() {
    held = false;
    onLost(path);
  }

  await createPrivateDir(path);
  // Only for its wait: the lock below would take over at once from a server that has just woken.
  await isDataDirInUse(path);
  try {
    const release = await lockfile.lock(path, {
      ...lockIn(path),
      update: RENEW_MS,
      retries: RETRIES,
      onCompromised,
    });
    return async () => held && release();
  } catch (error) {
    if (error.code !== 'ELOCKED') throw error;
    throw new OperatorError(
      'DATA_DIR_IN_USE',
      `Another Crewline server is using ${path}. Stop it, or give this one its own DATA_DIR.`,
    );
  }
}
