import assert from 'node:assert/strict';
import { test } from 'node:test';
import { useServer } from '#testing/server.js';
import { addChain, assignmentOf, done, titlesOf } from './chain.js';

const server = await useServer();

/** As two servers would, both at once. */
async function advanceTo(time) {
  server.setClock(time);
  await Promise.all([server.runJob('advance-tasks'), server.runJob('advance-tasks')]);
}

const deadlinesOf = async (person) =>
  (await person.get('/tasks')).items.map(({ assignment }) => assignment.dueAt).reverse();

test('a local deadline holds in each zone across clock changes, and follows a change of zone', async () => {
  const { org, germany, portugal, hamburg, porto, join, send } = await addChain(server);
  const people = [
    await join('Mia', [hamburg]),
    await join('Ines', [porto]),
    await join('Bo', [hamburg, porto]),
  ];
  const dueFor = (task) =>
    Promise.all(people.map(async (one) => (await assignmentOf(one, task)).dueAt.slice(5, 16)));
  const dueAt = async (dueLocal) => dueFor(await send([germany, portugal], { dueLocal }));

  assert.deepEqual(await dueAt('2037-03-28T09:00'), ['03-28T08:00', '03-28T09:00', '03-28T08:00']);
  assert.deepEqual(await dueAt('2037-03-29T09:00'), ['03-29T07:00', '03-29T08:00', '03-29T07:00']);
  assert.equal((await dueAt('2037-03-29T02:30'))[0], '03-29T01:30', 'a skipped time moves on');
  assert.equal((await dueAt('2037-10-25T02:30'))[0], '10-25T00:30', 'a repeated time is the first');

  const task = await send([germany, portugal], { dueLocal: '2037-01-10T09:00' });
  await org.admin.patch(`/groups/${portugal.id}`, { timeZone: 'Europe/Istanbul' });
  assert.deepEqual(await dueFor(task), ['01-10T08:00', '01-10T06:00', '01-10T06:00']);
  await org.admin.patch('/organization', { timeZone: 'Asia/Tokyo' });
  assert.deepEqual(await dueFor(task), ['01-10T00:00', '01-10T06:00', '01-10T00:00']);
});

test("a store's own deadline follows it to another region and into another zone, and no other store's does", async () => {
  const { org, germany, portugal, hamburg, munich, join, send } = await addChain(server);
  const people = [await join('Mia', [hamburg]), await join('Max', [munich])];
  const task = await send([germany, portugal], {
    dueLocal: '2037-01-10T09:00',
    completion: 'onePerLocation',
  });
  const hoursOf = async (person) => {
    const { assignment, locations } = await person.get(`/tasks/${task.id}`);
    return [assignment, ...locations].map(({ dueAt }) => dueAt.slice(11, 13)).join(' ');
  };

  await org.admin.patch(`/groups/${hamburg.id}`, { parentId: portugal.id });
  assert.deepEqual(await Promise.all(people.map(hoursOf)), ['09 09', '08 08']);
  await org.admin.patch(`/groups/${portugal.id}`, { timeZone: 'Europe/Istanbul' });
  assert.deepEqual(await Promise.all(people.map(hoursOf)), ['06 06', '08 08']);
});

test('saving a task unchanged moves no deadline, also in the hour that a clock change repeats', async () => {
  const { lead, hamburg, join, send } = await addChain(server);
  const mia = await join('Mia', [hamburg]);
  for (const deadline of [{ dueAt: '2037-10-25T01:30:00.000Z' }, { dueLocal: '2037-10-25T02:30' }]) {
    const task = await send([hamburg], deadline);
    const before = await assignmentOf(mia, task);
    const saved = await lead.patch(`/tasks/${task.id}`, { dueAt: task.dueAt, dueLocal: task.dueLocal });
    assert.deepEqual({ ...saved, ...deadline }, saved);
    assert.deepEqual(await assignmentOf(mia, task), before);
  }
});

test('a time is taken with any offset and any number of decimals', async () => {
  const { lead, hamburg, join, send } = await addChain(server);
  const mia = await join('Mia', [hamburg]);
  for (const [sent, stored] of [
    ['9999-12-31T23:59:59.9999999Z', '9999-12-31T23:59:59.999Z'],
    ['2037-01-10T09:00-16:00', '2037-01-11T01:00:00.000Z'],
  ]) {
    assert.equal((await assignmentOf(mia, await send([hamburg], { dueAt: sent }))).dueAt, stored);
  }
  const sendAt = '2020-01-01T09:00:00.123999+00:00';
  const task = await send([hamburg], { sendAt });
  assert.equal((await lead.patch(`/tasks/${task.id}`, { sendAt })).sendAt, '2020-01-01T09:00:00.123Z');
});

test("tasks that are sent while the organization's zone changes are due in the new one", async () => {
  const { org, hamburg, join, send } = await addChain(server);
  const mia = await join('Mia', [hamburg]);
  const sendThree = async () => {
    for (let sent = 0; sent < 3; sent++) await send([hamburg], { dueLocal: '2037-01-10T09:00' });
  };
  await Promise.all([
    ...Array.from({ length: 5 }, sendThree),
    send([hamburg], { dueLocal: '2037-01-10T09:00' }).then(() =>
      org.admin.patch('/organization', { timeZone: 'Asia/Tokyo' }),
    ),
  ]);
  assert.deepEqual([...new Set(await deadlinesOf(mia))], ['2037-01-10T00:00:00.000Z']);
});

for (const [fate, change] of Object.entries({
  deactivated: { status: 'deactivated' },
  demoted: { role: 'member' },
})) {
  test(`a scheduled task waits for its time, and for a takeover from its ${fate} author`, async () => {
    server.setClock('2037-01-05T10:00Z');
    const { org, lead, hamburg, join, send } = await addChain(server);
    const mia = await join('Mia', [hamburg]);
    const task = await send([hamburg], { sendAt: '2037-01-06T10:00:00Z' });
    const author = `/members/${lead.id}`;
    await advanceTo('2037-01-06T09:59Z');
    await assert.rejects(mia.get(`/tasks/${task.id}`), { status: 404 });
    assert.equal((await org.admin.get(author)).hasItemsToTakeOver, false);
    await assert.rejects(org.admin.post(`${author}/takeover`), { code: 'MEMBER_STILL_ACTIVE' });

    assert.equal((await org.admin.patch(author, change)).hasItemsToTakeOver, true);
    await advanceTo('2037-01-06T10:01Z');
    assert.deepEqual(await titlesOf(mia, ''), []);
    await org.admin.post(`${author}/takeover`);
    await advanceTo('2037-01-06T10:02Z');
    assert.deepEqual(await titlesOf(mia, 'state=open'), [task.title]);
    assert.equal((await org.admin.get(author)).hasItemsToTakeOver, false);
  });
}

test('a series runs once each time for the audience of that day, and can be paused and ended', async () => {
  server.setClock('2037-03-22T12:00Z');
  const { lead, hamburg, join, send } = await addChain(server);
  const mia = await join('Mia', [hamburg]);
  const series = await send([hamburg], {
    repeat: { frequency: 'weekly', weekdays: [1], time: '07:00', dueTime: '18:00' },
  });
  assert.equal(series.nextRunAt, '2037-03-23T06:00:00.000Z');
  await advanceTo('2037-03-23T06:00:30Z');
  assert.equal((await lead.get(`/tasks/${series.id}`)).nextRunAt, '2037-03-30T05:00:00.000Z');

  const neo = await join('Neo', [hamburg]);
  await advanceTo('2037-04-14T12:00Z');
  assert.deepEqual(
    await deadlinesOf(neo),
    ['2037-04-13T16:00:00.000Z'],
    'after downtime, only the latest run',
  );

  await lead.post(`/tasks/${series.id}/pause`);
  await advanceTo('2037-04-21T12:00Z');
  await lead.post(`/tasks/${series.id}/resume`);
  await advanceTo('2037-04-27T05:01Z');
  await lead.post(`/tasks/${series.id}/close`);
  await advanceTo('2037-05-05T12:00Z');
  assert.deepEqual(
    (await deadlinesOf(mia)).map((due) => due.slice(5, 13)),
    ['03-23T17', '04-13T16', '04-27T16'],
  );
});

test('a monthly series takes the last day of a short month, and ends on its date', async () => {
  server.setClock('2037-01-31T12:00Z');
  const { lead, office, send } = await addChain(server);
  const series = await send([office], {
    repeat: { frequency: 'monthly', monthDay: 31, time: '00:30', until: '2037-03-31' },
  });
  assert.equal(series.nextRunAt, '2037-02-27T23:30:00.000Z');
  await advanceTo('2037-02-28T00:00Z');
  await advanceTo('2037-03-31T00:00Z');
  assert.equal((await titlesOf(lead, 'owned=sent')).length, 2);
  assert.equal((await lead.get(`/tasks/${series.id}`)).status, 'closed');
});

test("those pending are reminded once before their own zone's deadline, and closing stops the clock", async () => {
  server.setClock('2037-01-05T10:00Z');
  const { lead, hamburg, porto, join, send } = await addChain(server);
  const [mia, jon, ines] = [
    await join('Mia', [hamburg]),
    await join('Jon', [hamburg]),
    await join('Ines', [porto]),
  ];
  const task = await send([hamburg, porto], { dueLocal: '2037-01-06T18:00', remindBeforeMinutes: 120 });
  await done(jon, task);
  const reminders = () =>
    Promise.all(
      [mia, jon, ines].map(async ({ id }) => {
        const { history } = await lead.get(`/tasks/${task.id}/assignments/${id}`);
        return history.filter(({ kind }) => kind === 'reminded').length;
      }),
    );
  const socket = await mia.connect();
  await advanceTo('2037-01-06T14:59Z');
  assert.deepEqual(await reminders(), [0, 0, 0]);
  await advanceTo('2037-01-06T15:01Z');
  assert.deepEqual(await reminders(), [1, 0, 0]);
  assert.equal((await socket.next('inbox:new')).id, task.id);
  await advanceTo('2037-01-06T16:01Z');
  assert.deepEqual(await reminders(), [1, 0, 1]);

  server.setClock('2037-01-06T17:30Z');
  await lead.post(`/tasks/${task.id}/close`);
  server.setClock('2037-02-01T00:00Z');
  assert.deepEqual(await lead.get(`/tasks/${task.id}/progress`), {
    assigned: 3,
    done: 1,
    late: 0,
    overdue: 1,
    pending: 1,
  });
});

test('a large send that breaks off halfway is finished later, and loses nobody', async () => {
  const { org, lead, send, score } = await addChain(server);
  const run = (statement) => server.runtime.database.pool.query(statement);
  await run(`
    insert into memberships (org_id, user_id, role, status, display_name, sort_name, joined_at)
    select '${org.id}', gen_random_uuid(), 'member', 'active', 'Sample', md5(n::text), now() from generate_series(1, 26998) n;
    alter table assignments add constraint break_off check (user_id < 'f0000000-0000-0000-0000-000000000000') not valid`);
  const { log } = server.runtime;
  log.level = 'silent';
  const task = await send([], { audience: { allOrg: true } });
  log.level = 'error';
  assert.equal(await score(task), '0/25000');

  await run('alter table assignments drop constraint break_off');
  await advanceTo();
  assert.equal(await score(task), '0/27000');
  assert.equal((await lead.get(`/tasks/${task.id}`)).progress.assigned, 27_000);

  // So many are found by walking the names, where a few would be sorted.
  await run(
    `update assignments set done_at = now() where task_id = '${task.id}' and user_id::text like '%0'`,
  );
  const first = await lead.get(`/tasks/${task.id}/assignments?state=pending`);
  const second = await lead.get(`/tasks/${task.id}/assignments?state=pending&cursor=${first.nextCursor}`);
  const { rows } = await run(`select user_id from memberships where org_id = '${org.id}'
    and user_id::text not like '%0' order by sort_name limit 40`);
  assert.deepEqual(
    [...first.items, ...second.items].map(({ userId }) => userId),
    rows.map((row) => row.user_id),
  );
  await run(`update assignments set done_at = null where task_id = '${task.id}'`);

  await lead.patch(`/tasks/${task.id}`, { dueAt: '2020-01-01T00:00:00Z' });
  assert.equal((await lead.get(`/tasks/${task.id}/progress`)).overdue, 27_000);
  assert.equal((await lead.get(`/tasks/${task.id}/export`)).toString().trim().split('\n').length, 27_001);
});
