import assert from 'node:assert/strict';
import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { after, describe, test } from 'node:test';
import { send } from '#testing/client.js';
import { startMailbox } from '#testing/mailbox.js';
import { scratchFolder } from '#testing/processes.js';
import { useServer } from '#testing/server.js';
import { newAddress, PASSWORD } from '#testing/world.js';
import { embeddedOnly, eventually, startCable } from './support.js';

const METRICS_TOKEN = 'a-token-for-the-scraper';
const FILES_DIR = join(scratchFolder(), 'files');
const mailbox = await startMailbox();
const mailCable = await startCable(mailbox.url);
const plain = await useServer();
const configured = await useServer({
  PUBLIC_URL: 'https://crew.example.test',
  SMTP_URL: mailCable.url,
  TRUST_PROXY: '127.0.0.1',
  CORS_ORIGINS: 'https://desk.example.test',
  METRICS_TOKEN,
  FILES_DIR,
});
after(() => mailbox.close());
const { admin } = await configured.addOrganization();

describe('safe defaults', () => {
  test('answers and refusals carry the security headers, and HSTS only under HTTPS', async () => {
    for (const path of ['/health', '/api/v1/me', '/api/v1/nothing']) {
      const { headers } = await send(plain.url + path);
      assert.match(
        headers['content-security-policy'],
        /default-src 'none'; script-src 'self';.*frame-ancestors 'none'/,
      );
      assert.equal(headers['x-content-type-options'], 'nosniff');
      assert.equal(headers['referrer-policy'], 'no-referrer');
      assert.equal(headers['strict-transport-security'], undefined);
    }
    assert.match((await send(`${configured.url}/health`)).headers['strict-transport-security'], /max-age/);
  });

  test('only a configured origin gets cross-origin access', async () => {
    const allowed = async (server, origin) =>
      (
        await send(`${server.url}/api/v1/me`, {
          method: 'OPTIONS',
          headers: { origin, 'access-control-request-method': 'PATCH' },
        })
      ).headers['access-control-allow-origin'];
    assert.equal(await allowed(plain, 'https://desk.example.test'), undefined);
    assert.equal(await allowed(configured, 'https://other.example.test'), undefined);
    assert.equal(await allowed(configured, 'https://desk.example.test'), 'https://desk.example.test');
  });

  test('a forwarded address counts only when a configured proxy sends it', async () => {
    async function statusOfEleventhTry({ stranger }) {
      const credentials = { email: newAddress(), password: PASSWORD };
      const signIn = (n) =>
        stranger.raw('POST', '/auth/sign-in', credentials, { 'x-forwarded-for': `192.0.2.${n}` });
      for (let n = 1; n <= 10; n++) await signIn(n);
      return (await signIn(11)).status;
    }
    assert.equal(await statusOfEleventhTry(plain), 429);
    assert.equal(await statusOfEleventhTry(configured), 401);
  });

  test('metrics need a token, and name routes but no records', async () => {
    const scrape = (server, token) =>
      send(`${server.url}/metrics`, { headers: { authorization: `Bearer ${token}` } });
    assert.equal((await scrape(plain, METRICS_TOKEN)).status, 404);
    assert.equal((await scrape(configured, 'wrong')).status, 401);

    const group = await admin.post('/groups', { name: 'Store 12', kind: 'location' });
    await admin.get(`/groups/${group.id}`);
    const text = String((await scrape(configured, METRICS_TOKEN)).bytes);
    assert.match(
      text,
      /duration_seconds_count\{method="GET",route="\/api\/v1\/groups\/:id",status="200"\} 1/,
    );
    assert.match(text, /crewline_dependency_up\{part="database"\} 1/);
    assert.ok(!text.includes(group.id));
  });
});

describe('faults', () => {
  let minutes = 0;
  /** Results of probes are kept for some seconds, so each look is a minute later. */
  async function readiness() {
    configured.setClock(Date.now() + ++minutes * 60_000);
    const { status, json } = await send(`${configured.url}/ready`);
    return { code: status, status: json.status, ...json.checks };
  }
  const READY = { code: 200, status: 'ready', database: 'ok', files: 'ok', mail: 'ok' };

  test('without the mail server /ready says so, and an invite is sent once it is back', async () => {
    mailCable.cut();
    assert.deepEqual(await readiness(), { ...READY, status: 'degraded', mail: 'unavailable' });
    const email = newAddress();
    await admin.post('/invites', { email, role: 'member', groupIds: [] });
    const failedOnce = `select from pgboss.job where name = 'mail-invite' and state = 'retry'`;
    await eventually(async () => (await configured.runtime.database.pool.query(failedOnce)).rowCount);

    await mailCable.mend();
    const { token } = await mailbox.next(email);
    assert.equal((await configured.stranger.post('/invites/preview', { token })).role, 'member');
    assert.deepEqual(await readiness(), READY);
  });

  test('without the folder for files an upload fails with 503, and works once it is back', async () => {
    await rm(FILES_DIR, { recursive: true, force: true });
    await writeFile(FILES_DIR, 'not a folder');
    await assert.rejects(admin.upload('rota.txt', 'Monday'), {
      status: 503,
      reason: /database or its files/,
    });
    assert.deepEqual(await readiness(), { ...READY, code: 503, status: 'unavailable', files: 'unavailable' });

    await rm(FILES_DIR);
    assert.equal(String(await admin.get((await admin.upload('rota.txt', 'Monday')).url)), 'Monday');
    assert.deepEqual(await readiness(), READY);
  });
});

describe('upkeep of the embedded database', embeddedOnly, () => {
  const one = async (text) => (await plain.runtime.database.pool.query(text)).rows[0];

  test('a changed table gets statistics, its dead space back, and a checkpoint', async () => {
    // The schedule would otherwise get there first, once a minute.
    await plain.runtime.jobs.stop();
    await one(`insert into attempt_counts select n, 1, now() from generate_series(1, 5000) n`);
    await one(`delete from attempt_counts where count = 1 and key_hash ~ '^\\d{3,4}$'`);
    // PostgreSQL passes on its counts of changes once a second.
    await eventually(
      async () => (await one(`select pg_stat_get_dead_tuples('attempt_counts'::regclass) as n`)).n >= 4900,
    );
    const state = `select reltuples::int as rows, pg_relation_size(oid) as bytes,
      (select checkpoint_lsn from pg_control_checkpoint()) as checkpoint from pg_class where relname = 'attempt_counts'`;
    const before = await one(state);

    await plain.runJob('vacuum-changed-tables');
    const now = await one(state);
    assert.equal(now.rows, (await one('select count(*) from attempt_counts')).count);
    assert.ok(now.bytes < before.bytes / 10);
    assert.notEqual(now.checkpoint, before.checkpoint);
  });

  test('the nightly run leaves no table without statistics', async () => {
    const unanalyzed = `select count(*) from pg_class where relkind = 'r' and reltuples < 0`;
    assert.ok((await one(unanalyzed)).count > 0);
    await plain.runJob('vacuum-all-tables');
    assert.equal((await one(unanalyzed)).count, 0);
  });
});
