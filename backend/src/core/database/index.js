import { join } from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import pg from 'pg';
import { migrate } from './migrate.js';
import { openNotifications } from './notifications.js';
import { PLANNER_SETTINGS } from './planner.js';
import { bypassesRowSecurity } from './restrictedRole.js';
import { createTransact } from './transact.js';

// Counts and sequence numbers stay far below 2^53.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export const embeddedDirectory = (dataDir) => join(dataDir, 'database');

function openPostgres({ databaseUrl, databasePoolSize }) {
  const connection = {
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
    // Finds out about a server that vanished without closing its connections.
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  };
  const options = PLANNER_SETTINGS.map((setting) => `-c ${setting}`).join(' ');
  const pool = new pg.Pool({
    ...connection,
    max: databasePoolSize,
    // A new connection has to plan every statement again.
    idleTimeoutMillis: 10 * 60_000,
    pipeline: true,
    options,
  });
  return {
    pool,
    close: () => pool.end(),
    openNotifications: (handlers) => openNotifications(connection, handlers),
  };
}

/** Connects to PostgreSQL, or where no URL is set opens the embedded database in `directory`, as it is. */
export async function openEngine(config, { log, directory }) {
  const engine = config.databaseUrl
    ? openPostgres(config)
    : await (await import('./embedded/index.js')).openEmbedded({ directory });
  engine.pool.on(
    'error',
    (err) => engine.pool.ending || log.error({ err }, 'idle database connection failed'),
  );
  // A lost connection fails its queries, but would also end the process if nothing listened.
  engine.pool.on('connect', (client) => client.on('error', () => {}));
  return {
    ...engine,
    async close() {
      // An ending pool leaves its queue unanswered, and a job worker in it would keep the process alive.
      while (engine.pool.waitingCount) await delay(10);
      await engine.close();
    },
  };
}

/** Opens the database and migrates it. */
export async function openDatabase(config, { log, inMemory, onStatement }) {
  const embedded = !config.databaseUrl;
  const directory = embedded && !inMemory ? embeddedDirectory(config.dataDir) : undefined;
  const engine = await openEngine(config, { log, directory });
  try {
    await migrate(engine.pool);
    const needsRestrictedRole = await bypassesRowSecurity(engine.pool);
    const transact = createTransact(engine.pool, { needsRestrictedRole, onStatement });
    return { ...engine, embedded, directory, needsRestrictedRole, transact };
  } catch (error) {
    await engine.close();
    throw error;
  }
}
