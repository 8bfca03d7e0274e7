import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { after, before, describe, test } from 'node:test';
import { createTestDatabase, runOnPostgres } from '#testing/database.js';
import { scratchFolder, startCrewline } from '#testing/processes.js';
import { startServer } from '#testing/server.js';
import { newAddress } from '#testing/world.js';
import { eventually, needsPostgres, startCable } from './support.js';

describe('a job on PostgreSQL that is cut off', needsPostgres, () => {
  // A mail server that never answers keeps a job running.
  const silentMail = createServer((socket) => socket.on('error', () => {}).unref()).unref();
  const email = newAddress();
  let database, cable, troubled, peer, admin;

  before(async () => {
    database = await createTestDatabase();
    cable = await startCable(database.url);
    await once(silentMail.listen(0, '127.0.0.1'), 'listening');
    troubled = await startCrewline({
      DATABASE_URL: cable.url,
      DATA_DIR: scratchFolder(),
      SMTP_URL: `smtp://127.0.0.1:${silentMail.address().port}?greetingTimeout=600000`,
    });
    admin = await troubled.setUp();
  });
  after(async () => {
    await Promise.all([troubled?.stop('SIGKILL'), peer?.close()]);
    await database.drop();
  });

  async function startMailing(address) {
    const [[connection]] = await Promise.all([
      once(silentMail, 'connection'),
      admin.post('/invites', { email: address, role: 'member', groupIds: [] }),
    ]);
    return connection;
  }

  test('by the loss of the database does not end its server', async () => {
    const connection = await startMailing(newAddress());
    cable.cut();
    connection.destroy();
    await troubled.printed(/unfinished database work/);
    await cable.mend();
    await eventually(() => admin.get('/me').catch(() => null));
  });

  test('by a kill is run by another server after a minute of silence, and not while it shows life', async () => {
    await runOnPostgres(`DELETE FROM pgboss.job WHERE name = 'mail-invite'`, database.url);
    await startMailing(email);
    peer = await startServer({ DATABASE_URL: database.url });
    const { pool } = peer.runtime.database;
    const MAILING = `name = 'mail-invite'`;
    const isFresh = async () =>
      (await pool.query(`SELECT FROM pgboss.job WHERE ${MAILING} AND started_on > now() - interval '30s'`))
        .rowCount;
    const age = (time) =>
      pool.query(`UPDATE pgboss.job SET started_on = now() - $1::interval WHERE ${MAILING}`, [time]);

    await age('31s');
    await eventually(isFresh);
    await peer.runJob('recover-jobs');
    assert.deepEqual((await pool.query(`SELECT state FROM pgboss.job WHERE ${MAILING}`)).rows, [
      { state: 'active' },
    ]);

    await troubled.stop('SIGKILL');
    await age('61s');
    await peer.runJob('recover-jobs');
    assert.ok((await peer.mailbox.next(email)).token);
  });
});
