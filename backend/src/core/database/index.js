import { join } from 'node:path';
import pg from 'pg';
import { migrate } from './migrate.js';
import { bypassesRowSecurity } from './restrictedRole.js';
import { createTransact } from './transact.js';

// Counts and sequence numbers stay far below 2^53.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

async function openEngine({ databaseUrl, databasePoolSize, dataDir }, { inMemory }) {
  if (!databaseUrl) {
    const { openEmbedded } = await import('./embedded/index.js');
    return openEmbedded({ directory: inMemory ? undefined : join(dataDir, 'database') });
  }
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: databasePoolSize,
    pipeline: true,
    connectionTimeoutMillis: 10_000,
    // Compiling a query costs more than any of ours takes to run.
    options: '-c jit=off',
  });
  return { pool, close: () => pool.end() };
}

/** Opens and migrates PostgreSQL, or the embedded database where no URL is set. */
export async function openDatabase(config, { log, inMemory, onStatement }) {
  const { pool, close } = await openEngine(config, { inMemory });
  pool.on('error', (err) => log.error({ err }, 'idle database connection failed'));
  // A lost connection fails its queries, but would also end the process if nothing listened.
  pool.on('connect', (client) => client.on('error', () => {}));
  try {
    await migrate(pool);
    const needsRestrictedRole = await bypassesRowSecurity(pool);
    const transact = createTransact(pool, { needsRestrictedRole, onStatement });
    return { pool, embedded: !config.databaseUrl, needsRestrictedRole, transact, close };
  } catch (error) {
    await close();
    throw error;
  }
}
