import { openEngine } from '#core/database/index.js';
import { ALL_ORGANIZATIONS, createTransact } from '#core/database/transact.js';
import { createLogger } from '#core/logging.js';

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
