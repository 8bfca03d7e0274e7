import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openEngine } from '#core/database/index.js';
import { POSTGRES_URL } from '#testing/database.js';

test('a closing database answers those who were waiting for a connection', async () => {
  const { pool, close } = await openEngine(
    { databaseUrl: POSTGRES_URL, databasePoolSize: 1 },
    { log: console },
  );
  const holder = await pool.connect();
  const waiting = pool.query('select 1 as n');
  const closing = close();
  holder.release();
  assert.deepEqual((await waiting).rows, [{ n: 1 }]);
  await closing;
});
