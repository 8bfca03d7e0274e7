import { existsSync } from 'node:fs';
import { embeddedDirectory, openEngine } from '#core/database/index.js';
import { ALL_ORGANIZATIONS, createTransact } from '#core/database/transact.js';
import { createLogger } from '#core/logging.js';
import { OperatorError } from '#core/operatorError.js';

export const nothingAt = (place) =>
  new OperatorError('NO_DATABASE', `There is no Crewline database at ${place}.`);

/** The embedded database's folder, for a command that must not make a new one. */
export function existingDirectory(dataDir) {
  const directory = embeddedDirectory(dataDir);
  if (existsSync(directory)) return directory;
  throw nothingAt(`${dataDir}. Give this command the server's DATA_DIR or DATABASE_URL`);
}

/** For commands: the database as it is, unmigrated, with transactions that act as its owner in every organization. */
export async function withEngine(config, directory, work) {
  const log = createLogger(config);
  const { pool, close } = await openEngine(config, { log, directory });
  const transact = createTransact(pool, { needsRestrictedRole: false });
  try {
    return await work({
      pool,
      log,
      transact: (unit, options) => transact({ scope: ALL_ORGANIZATIONS, ...options }, unit),
    });
  } finally {
    await close();
  }
}
