import assert from 'node:assert/strict';
import { rm } from 'node:fs/promises';
import { after, before, describe, test } from 'node:test';
import { send } from '#testing/client.js';
import { createTestDatabase } from '#testing/database.js';
import { startMailbox } from '#testing/mailbox.js';
import { scratchFolder, startCrewline } from '#testing/processes.js';
import { newAddress, PASSWORD } from '#testing/world.js';
import { allOf, eventually, keepWriting, needsPostgres, startCable } from './support.js';

describe('two processes on one PostgreSQL', needsPostgres, () => {
  let database, mailbox, cable, first, second, admin;
  const sockets = [];
  const secondFolder = scratchFolder();
  const on = (server, person) => server.actAs(person.session, admin.orgId);
  const listen = async (server, person) => sockets[sockets.push(await on(server, person).connect()) - 1];

  async function addMember() {
    const email = newAddress();
    await on(second, admin).post('/invites', { email, role: 'member', groupIds: [] });
    const { token } = await mailbox.next(email);
    const session = await second.stranger.post('/invites/accept', {
      token,
      displayName: 'Mia',
      password: PASSWORD,
    });
    return second.actAs(session, admin.orgId);
  }

  before(async () => {
    [database, mailbox] = await Promise.all([createTestDatabase(), startMailbox()]);
    cable = await startCable(database.url);
    const shared = { SMTP_URL: mailbox.url, FILES_DIR: scratchFolder() };
    const start = (url, folder) => startCrewline({ ...shared, DATABASE_URL: url, DATA_DIR: folder });
    // Both at once, on an empty database.
    [first, second] = await Promise.all([
      start(database.url, scratchFolder()),
      start(cable.url, secondFolder),
    ]);
    admin = await first.setUp();
  });
  after(async () => {
    sockets.forEach((socket) => socket.close());
    await Promise.all([first?.stop(), second?.stop()]);
    await Promise.all([mailbox.close(), database.drop()]);
  });

  test('a task sent through one reaches a socket on the other', async () => {
    const socket = await listen(second, await addMember());
    const task = await admin.post('/tasks', {
      title: 'Count the till',
      audience: { allOrg: true },
      status: 'sent',
    });
    assert.deepEqual(await socket.next('inbox:new'), { orgId: admin.orgId, kind: 'task', id: task.id });
  });

  test('a deactivation through one ends the socket on the other', async () => {
    const member = await addMember();
    const socket = await listen(second, member);
    await admin.patch(`/members/${member.id}`, { status: 'deactivated' });
    assert.equal(await socket.next('disconnect'), 'io server disconnect');
  });

  test('a file stored through one is served by the other', async () => {
    const { url } = await admin.upload('rota.txt', 'Monday: Mia');
    assert.equal(String(await on(second, admin).get(url)), 'Monday: Mia');
  });

  test('failed sign-ins count together', async () => {
    const tryOn = (server) =>
      server.stranger.raw('POST', '/auth/sign-in', { email: 'x@example.test', password: PASSWORD });
    for (let round = 0; round < 5; round++) {
      for (const server of [first, second]) assert.equal((await tryOn(server)).status, 401);
    }
    for (const server of [first, second]) assert.equal((await tryOn(server)).status, 429);
  });

  test('each job runs once', async () => {
    const emails = Array.from({ length: 12 }, () => newAddress());
    const invite = (email, index) =>
      on([first, second][index % 2], admin).post('/invites', { email, role: 'member', groupIds: [] });
    await Promise.all(emails.map(invite));
    await Promise.all(emails.map((email) => mailbox.next(email)));
    await addMember();
    assert.deepEqual(mailbox.unread, []);
  });

  test('without its database a server answers 503, and when that is back it works and hears its peer', async () => {
    const member = await addMember();
    const staleSocket = await listen(second, member);
    cable.cut();
    await assert.rejects(member.get('/groups'), { status: 503, code: 'SERVICE_UNAVAILABLE' });
    const { status, json } = await send(`${second.url}/ready`);
    assert.deepEqual([status, json.checks.database], [503, 'unavailable']);
    assert.equal((await send(`${second.url}/health`)).status, 200);

    await cable.mend();
    // It may have missed events, so it has its clients reconnect and catch up.
    assert.equal(await staleSocket.next('disconnect'), 'transport close');
    assert.equal((await send(`${second.url}/ready`)).status, 200);
    const socket = await listen(second, member);
    await admin.patch(`/members/${member.id}`, { role: 'manager' });
    await socket.next('access:changed');
  });

  test('a server outlives the loss of its own folder', async () => {
    await rm(secondFolder, { recursive: true });
    await second.printed(/lock on DATA_DIR lost/);
    assert.equal((await on(second, admin).get('/me')).id, admin.id);
  });

  test('when one is killed under load, the other goes on with every acknowledged write', async () => {
    const [doomed, spared] = [keepWriting(admin, 'North'), keepWriting(on(second, admin), 'South')];
    await eventually(() => doomed.acknowledged.length >= 40);
    await first.stop('SIGKILL');
    const atKill = spared.acknowledged.length;
    await eventually(() => spared.acknowledged.length >= atKill + 40);
    await doomed.stop();
    assert.deepEqual(await spared.stop(), []);

    const stored = new Set((await allOf(on(second, admin), '/groups')).map(({ id }) => id));
    assert.deepEqual(
      [...doomed.acknowledged, ...spared.acknowledged].filter((id) => !stored.has(id)),
      [],
    );
    await addMember();
  });
});
