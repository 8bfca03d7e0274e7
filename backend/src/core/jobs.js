import { setTimeout as delay, setImmediate as nextTurn } from 'node:timers/promises';
import PgBoss from 'pg-boss';

const RETRIES = { retryLimit: 12, retryDelay: 2, retryBackoff: true };
const STOP_LIMIT_MS = 10_000;

// pg-boss 10 has no heartbeat, and a short time limit would cut off long jobs. So a running job renews its start.
const HEARTBEAT_MS = 5000;
const HEARTBEAT = `UPDATE pgboss.job SET started_on = now() WHERE name = $1 AND id = $2 AND state = 'active'`;

async function install(boss, definitions) {
  await boss.start();
  const known = new Set((await boss.getQueues()).map((queue) => queue.name));
  for (const { name, cron, options } of definitions) {
    await boss[known.has(name) ? 'updateQueue' : 'createQueue'](name, { ...RETRIES, ...options });
    if (cron) await boss.schedule(name, cron);
  }
}

/** `settled()` waits for the promises given to `track`, and for those that they lead to. */
function createTracker() {
  const underWay = new Set();
  return {
    track(work) {
      underWay.add(work);
      return work.finally(() => underWay.delete(work));
    },
    async settled() {
      while (underWay.size) await Promise.allSettled(underWay).then(nextTurn);
    },
  };
}

/** Opens the queue, with `definitions` of `{ name, run(runtime, data), cron?, options? }`. */
export async function openJobs({ pool, definitions, log }) {
  // pg-boss's own lock does not keep two first starts apart, so it is set up through a connection that holds ours.
  const installer = await pool.connect();
  let through = installer;
  const { track, settled } = createTracker();
  const boss = new PgBoss({
    db: { executeSql: (text, values) => track(through.query(text, values)) },
    archiveCompletedAfterSeconds: 3600,
    deleteAfterDays: 1,
  });
  boss.on('error', (err) => log.error({ err }, 'job queue failed'));
  try {
    await installer.query(`SELECT pg_advisory_lock(hashtext('crewline jobs'))`);
    await install(boss, definitions);
  } finally {
    through = pool;
    // Closing the connection frees the lock.
    installer.release(true);
  }

  const workers = new Map();
  const wake = (name) => workers.has(name) && boss.notifyWorker(workers.get(name));

  async function perform(runtime, { name, run }, job) {
    const beat = () =>
      pool.query(HEARTBEAT, [name, job.id]).catch((err) => log.warn({ err, job: name }, 'heartbeat failed'));
    const heartbeat = setInterval(beat, HEARTBEAT_MS).unref();
    try {
      await run(runtime, job.data);
    } catch (err) {
      log.error({ err, job: name }, 'job failed');
      // pg-boss stores what is thrown, and the original may quote an address.
      throw new Error(err.code ?? err.name);
    } finally {
      clearInterval(heartbeat);
      // Without this, pg-boss would wait out its polling interval before each next job.
      wake(name);
    }
  }

  let stopping;
  async function stop() {
    const limit = delay(STOP_LIMIT_MS, null, { ref: false });
    await boss.stop({ close: false, timeout: STOP_LIMIT_MS });
    // pg-boss waits neither for a job that it is just fetching, nor for the statement that ends one.
    await Promise.race([settled(), limit]);
  }

  return {
    wake,

    /** Adds jobs (`{ data, startAfter? }`) through `connection`, so that they commit with its transaction. */
    add(connection, name, jobs) {
      if (!definitions.some((job) => job.name === name)) throw new TypeError(`No job is called ${name}`);
      const db = { executeSql: (text, values) => connection.query(text, values) };
      const named = jobs.map((job) => ({ ...job, name }));
      return boss.insert(named, { db });
    },

    async startWorkers(runtime) {
      for (const definition of definitions) {
        const handler = ([job]) => track(perform(runtime, definition, job));
        workers.set(definition.name, await boss.work(definition.name, handler));
      }
    },

    stop: () => (stopping ??= stop()),
  };
}
