import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { setTimeout as delay } from 'node:timers/promises';
import { POSTGRES_URL } from '#testing/database.js';
import { useServer } from '#testing/server.js';
import { newAddress, PASSWORD } from '#testing/world.js';

// The embedded database runs one transaction at a time.
const skip = !POSTGRES_URL && 'needs TEST_DATABASE_URL';
const server = skip ? null : await useServer();

const QUEUE_BEHIND = `with recursive queue (pid) as (
    select $1::integer
    union select waiting.pid from pg_stat_activity waiting join queue on queue.pid = any(pg_blocking_pids(waiting.pid)))
  select from queue where pid <> $1`;

/** Starts the steps in turn while the invite is locked, each once the last is stuck, and then lets them all go. */
async function collideAt(inviteId, steps) {
  const { pool } = server.runtime.database;
  const holder = await pool.connect();
  const started = [];
  try {
    await holder.query('begin');
    const { rows } = await holder.query(
      'select pg_backend_pid() as pid from invites where id = $1 for update',
      [inviteId],
    );
    for (const step of steps) {
      started.push(step());
      while ((await pool.query(QUEUE_BEHIND, [rows[0].pid])).rowCount < started.length) {
        assert.equal(await Promise.race([...started, delay(10, 'running')]), 'running');
      }
    }
  } finally {
    await holder.query('rollback');
    holder.release();
  }
  return Promise.all(started);
}

async function openInvite() {
  const { admin } = await server.addOrganization();
  const email = newAddress();
  const { inviteId } = await admin.post('/invites', { email });
  const { token } = await server.nextMail(email);
  const outcome = async (reply) => (await reply).json.error?.code ?? 'done';
  return {
    inviteId,
    accept: () =>
      outcome(
        server.stranger.raw('POST', '/invites/accept', { token, displayName: 'Nia', password: PASSWORD }),
      ),
    revoke: () => outcome(admin.raw('DELETE', `/invites/${inviteId}`)),
    resend: () => outcome(admin.raw('POST', `/invites/${inviteId}/resend`)),
    mail: () => server.runJob('mail-invite', { inviteId }).then(() => 'done'),
    statuses: async () => (await admin.get(`/members?q=${email}`)).items.map(({ status }) => status),
  };
}

describe('of two steps that meet at one invite, the first wins and neither breaks:', { skip }, () => {
  for (const [first, second, outcomeOfSecond, statuses] of [
    ['revoke', 'accept', 'LINK_INVALID', []],
    ['accept', 'revoke', 'NOT_FOUND', ['active']],
    ['resend', 'accept', 'done', ['active']],
    ['accept', 'resend', 'NOT_FOUND', ['active']],
    ['accept', 'mail', 'done', ['active']],
    ['revoke', 'mail', 'done', []],
  ]) {
    it(`${first}, then ${second}`, async () => {
      const invite = await openInvite();
      assert.deepEqual(await collideAt(invite.inviteId, [invite[first], invite[second]]), [
        'done',
        outcomeOfSecond,
      ]);
      assert.deepEqual(await invite.statuses(), statuses);
    });
  }
});
