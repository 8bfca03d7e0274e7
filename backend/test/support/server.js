import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after } from 'node:test';
import { setTimeout as delay } from 'node:timers/promises';
import pino from 'pino';
import { loadConfig } from '#core/config.js';
import { collectFolder } from '#core/modules.js';
import { startServer as startCrewline } from '../../src/server.js';
import { testControls } from './controls.js';
import { createTestDatabase, POSTGRES_URL } from './database.js';
import { startMailbox } from './mailbox.js';
import { createWorld } from './world.js';

const UNFINISHED_JOBS = `select from pgboss.job
  where state < 'completed' and start_after <= now() and name not like '\\_\\_%'`;

/** A reply that strays from its documented shape, by a missing or an extra key, fails its request. */
function holdToShape({ route, returns }, result) {
  const sent = JSON.parse(JSON.stringify(result ?? null));
  if (!returns) return assert.equal(sent, null, `${route} documents no reply`);
  try {
    returns.validateSync(sent, { strict: true });
  } catch ({ path, type, params }) {
    throw new Error(`${route} strays from its shape at "${path}": ${type} ${params?.unknown ?? ''}`);
  }
}

/**
 * The real server with a real SMTP peer: on in-memory PGlite, or on a database of its own when TEST_DATABASE_URL is
 * set. `env` adds settings.
 */
export async function startServer(env = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), 'crewline-test-'));
  const mailbox = await startMailbox();
  const database = POSTGRES_URL && !env.DATABASE_URL ? await createTestDatabase() : null;
  const defaults = { PORT: '0', DATA_DIR: dataDir, SMTP_URL: mailbox.url, RATE_LIMIT_PER_MINUTE: '1000000' };
  let clockOffset = 0;
  let statements = null;

  const server = await startCrewline(loadConfig({ ...defaults, DATABASE_URL: database?.url, ...env }), {
    inMemory: true,
    log: pino({ level: 'error' }, pino.destination(2)),
    now: () => new Date(Date.now() + clockOffset),
    onStatement: (text) => statements?.push(text),
    onReply: holdToShape,
    extendApp: testControls(mailbox),
  });
  const world = createWorld(server.url);

  return {
    ...server,
    ...world,
    mailbox,

    /** Sets the clock that services read. It runs on from there; tokens and job timers keep the real one. */
    setClock(time = Date.now()) {
      clockOffset = new Date(time) - Date.now();
    },

    /** Runs a job now, as its schedule or queue would. */
    async runJob(name, data) {
      const jobs = await collectFolder(new URL('../../src/workers/jobs/', import.meta.url));
      return jobs.find((job) => job.name === name).run(server.runtime, data);
    },

    /** Waits until no job is due or running. */
    async jobsFinished() {
      while ((await server.runtime.database.pool.query(UNFINISHED_JOBS)).rowCount) await delay(20);
    },

    /** The SQL statements that services send while `work` runs. */
    async statementsDuring(work) {
      const seen = (statements = []);
      await work().finally(() => (statements = null));
      return seen;
    },

    async close() {
      world.closeSockets();
      await server.close();
      await Promise.all([mailbox.close(), database?.drop(), rm(dataDir, { recursive: true })]);
    },
  };
}

/** One server for a node:test file, closed after its last test. */
export async function useServer(env) {
  const server = await startServer(env);
  after(() => server.close());
  return server;
}
