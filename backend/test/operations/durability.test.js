import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { after, before, describe, test } from 'node:test';
import { openPglite } from '#core/database/embedded/pglite.js';
import { send } from '#testing/client.js';
import { startMailbox } from '#testing/mailbox.js';
import { runCrewline, scratchFolder, startCrewline } from '#testing/processes.js';
import { allOf, embeddedOnly, eventually, keepWriting } from './support.js';

describe('the embedded database on disk', embeddedOnly, () => {
  const env = {
    DATA_DIR: join(scratchFolder(), 'data'),
    // A limit on file size stands in for a full disk, but unlike one it also sends a signal.
    NODE_OPTIONS: `--import=data:text/javascript,process.on('SIGXFSZ',()=>{})`,
  };
  // A mail server that never answers keeps a job running.
  const silentMail = createServer((socket) => socket.on('error', () => {}).unref()).unref();
  let server;
  let session;
  const admin = () => server.actAs(session, session.orgId);
  const storedIds = async () => new Set((await allOf(admin(), '/groups')).map(({ id }) => id));

  before(async () => {
    // What a crash during the very first start leaves behind.
    fs.mkdirSync(join(env.DATA_DIR, 'database.new'), { recursive: true, mode: 0o755 });
    fs.writeFileSync(join(env.DATA_DIR, 'database.new/PG_VERSION'), '19');
    await once(silentMail.listen(0, '127.0.0.1'), 'listening');
    server = await startCrewline({ ...env, SMTP_URL: `smtp://127.0.0.1:${silentMail.address().port}` });
    ({ session } = await server.setUp());
  });
  after(() => server.stop());

  test('the data folder is closed to other accounts', () => {
    assert.equal(fs.statSync(env.DATA_DIR).mode & 0o777, 0o700);
    assert.equal(fs.statSync(join(env.DATA_DIR, 'database/PG_VERSION')).mode & 0o077, 0);
  });

  test('a second server on the same folder is refused, and the first goes on', async () => {
    const { code, output } = await runCrewline(['start'], { ...env, PORT: '0' });
    assert.equal(code, 1);
    assert.match(output, /Another Crewline server is using .*own DATA_DIR/);
    assert.equal((await admin().get('/me')).id, session.user.id);
  });

  test('after kill -9 under writes, acknowledged writes, sign-ins and the running job are all there', async (t) => {
    const email = 'mia@example.test';
    await Promise.all([
      once(silentMail, 'connection'),
      admin().post('/invites', { email, role: 'member', groupIds: [] }),
    ]);
    const writing = keepWriting(admin());
    await eventually(() => writing.acknowledged.length >= 60);
    await server.stop('SIGKILL');
    await writing.stop();

    const mailbox = await startMailbox();
    t.after(mailbox.close);
    server = await startCrewline({ ...env, SMTP_URL: mailbox.url });
    assert.ok((await mailbox.next(email)).token);
    const stored = await storedIds();
    assert.deepEqual(
      writing.acknowledged.filter((id) => !stored.has(id)),
      [],
    );
    assert.doesNotMatch(server.output(), /token=/);
    const renewed = await server.stranger.post('/auth/refresh', { refreshToken: session.refreshToken });
    assert.equal(renewed.user.id, session.user.id);
  });

  const noPrlimit = spawnSync('prlimit', ['--version']).error && 'prlimit, from util-linux, was not found';
  test(
    'while the disk takes no writes they fail with 503, and afterwards nothing is lost',
    { skip: noPrlimit },
    async () => {
      const limitFileSize = (bytes) =>
        assert.equal(spawnSync('prlimit', [`--pid=${server.pid}`, `--fsize=${bytes}:`]).status, 0);
      const ready = () => send(`${server.url}/ready`);
      const storedBefore = await storedIds();

      limitFileSize(0);
      await assert.rejects(admin().post('/groups', { name: 'Refused', kind: 'team' }), {
        status: 503,
        code: 'SERVICE_UNAVAILABLE',
      });
      await eventually(async () => (await ready()).json.checks.files === 'unavailable');
      assert.equal((await ready()).status, 503);

      limitFileSize('unlimited');
      await eventually(async () => (await ready()).status === 200);
      const { id } = await admin().post('/groups', { name: 'Accepted', kind: 'team' });
      assert.deepEqual(await storedIds(), storedBefore.add(id));
    },
  );

  test('SIGTERM answers the requests under way, then ends with 0 and frees the folder', async () => {
    const socket = await admin().connect();
    const writing = keepWriting(admin(), 'Late');
    await eventually(() => writing.acknowledged.length > 0);
    assert.equal((await server.stop()).code, 0);
    assert.deepEqual(
      (await writing.stop()).filter(({ status }) => status && status !== 503),
      [],
    );
    assert.equal(await socket.next('disconnect'), 'transport close');
    assert.equal(fs.existsSync(join(env.DATA_DIR, 'server.lock')), false);
  });

  // A kill leaves the system's cache intact, so it cannot show a missing sync.
  test('a commit syncs the write-ahead log before it is acknowledged', async (t) => {
    const directory = join(env.DATA_DIR, 'database');
    const database = await openPglite(directory);
    await database.exec(`begin; insert into attempt_counts values ('key', 1, now())`);

    const synced = [];
    const { fdatasyncSync } = fs;
    t.mock.method(fs, 'fdatasyncSync', (fd) => (fdatasyncSync(fd), synced.push(fs.fstatSync(fd).ino)));
    await database.exec('commit');
    const syncedByCommit = [...synced];

    const { rows } = await database.query('select pg_walfile_name(pg_current_wal_lsn()) as name');
    assert.ok(syncedByCommit.includes(fs.statSync(join(directory, 'pg_wal', rows[0].name)).ino));
    await database.close();
  });
});
