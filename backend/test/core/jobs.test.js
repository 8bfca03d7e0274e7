import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { it } from 'node:test';
import { setTimeout as delay } from 'node:timers/promises';
import { openJobs } from '#core/jobs.js';
import { useServer } from '#testing/server.js';

const { runtime } = await useServer();
const { pool } = runtime.database;

it('finishes a job that was being fetched as the queue stopped, before the database may close', async () => {
  const events = new EventEmitter();
  const slowToHandOver = {
    connect: () => pool.connect(),
    async query(text, values) {
      const result = await pool.query(text, values);
      if (result.rows?.[0]?.data?.late) {
        events.emit('taken');
        await delay(300);
      }
      return result;
    },
  };
  const definitions = [{ name: 'late', run() {} }];
  const jobs = await openJobs({ pool: slowToHandOver, definitions, log: runtime.log });
  await jobs.add(pool, 'late', [{ data: { late: true } }]);
  await Promise.all([once(events, 'taken'), jobs.startWorkers(runtime)]);

  await jobs.stop();
  const { rows } = await pool.query(`select state from pgboss.job where name = 'late'`);
  assert.deepEqual(
    rows.map(({ state }) => state),
    ['completed'],
  );
});
