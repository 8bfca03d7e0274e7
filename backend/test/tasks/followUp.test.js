import assert from 'node:assert/strict';
import { test } from 'node:test';
import { useServer } from '#testing/server.js';
import { addChain, addForm, assignmentOf, done, exportOf, PAST, respond, titlesOf } from './chain.js';

const server = await useServer();

test('the first answer settles a location, and a second one at the same time is kept as extra evidence', async () => {
  const { lead, germany, hamburg, munich, porto, office, contractor, join, send, score } =
    await addChain(server);
  const [mia, jon, area] = [
    await join('Mia', [hamburg]),
    await join('Jon', [hamburg]),
    await join('Ari', [hamburg, munich, porto]),
  ];
  const [named, partner] = [
    await join('Nam', [office]),
    await join('Pat', [contractor], { role: 'partner' }),
  ];
  const task = await send([], {
    completion: 'onePerLocation',
    formId: (await addForm(lead)).id,
    audience: { groupIds: [germany.id, office.id, contractor.id], userIds: [named.id] },
  });
  assert.equal(await score(task), '0/4');
  assert.equal((await assignmentOf(lead, task)).counted, false);
  assert.equal((await assignmentOf(partner, task)).counted, true);

  await Promise.all(
    [mia, jon].map(async (person, units) => (await respond(person, task, units)) && done(person, task)),
  );
  assert.equal(await score(task), '1/4');
  const seen = await area.get(`/tasks/${task.id}`);
  assert.deepEqual(
    seen.locations.map(({ name, state }) => [name, state]),
    [
      ['Hamburg', 'done'],
      ['Munich', 'open'],
    ],
  );
  assert.match(seen.locations[0].doneBy.displayName, /Mia|Jon/);
  assert.equal(seen.assignment.state, 'open');
  const hamburgRows = (await exportOf(lead, task)).filter((row) => row.Location === 'Hamburg');
  assert.deepEqual(hamburgRows.map((row) => [row.Region, row.State]).sort(), [
    ['Germany', 'Done'],
    ['Germany', 'Extra answer'],
  ]);

  await lead.post(`/tasks/${task.id}/assignments/${mia.id}/reopen`, { reason: 'Blurred' });
  assert.equal((await assignmentOf(jon, task)).reopenReason, 'Blurred');
  await respond(area, task, 7);
  await assert.rejects(done(area, task), ({ fields }) => 'locationId' in fields);
  await assert.rejects(done(area, task, { locationId: porto.id }), { status: 400 });
  assert.equal((await done(area, task, { locationId: hamburg.id })).state, 'open');
  assert.equal((await assignmentOf(mia, task)).state, 'done');
  await assert.rejects(done(area, task, { locationId: munich.id }), { code: 'TASK_INCOMPLETE' });
  await done(lead, task);
  assert.equal(await score(task), '1/4');
});

test('leavers are withdrawn, and newcomers are added by hand or by themselves', async () => {
  const { org, lead, hamburg, porto, join, move, send, score } = await addChain(server);
  const [mia, jon] = [await join('Mia', [hamburg]), await join('Jon', [hamburg])];
  const [manual, automatic] = [
    await send([hamburg]),
    await send([hamburg], { title: 'Auto', autoAdd: true }),
  ];
  await done(jon, manual);
  await move(mia, [porto]);
  await org.admin.patch(`/members/${jon.id}`, { status: 'deactivated' });
  assert.deepEqual([await score(manual), await score(automatic)], ['1/1', '0/0']);
  assert.deepEqual(
    (await exportOf(lead, manual)).map((row) => [row.Person, row.State]),
    [
      ['Mia', 'Withdrawn'],
      ['Former member', 'Done'],
    ],
  );

  const neo = await join('Neo', [hamburg]);
  await move(mia, [hamburg]);
  assert.deepEqual(await titlesOf(neo, ''), ['Auto']);
  await assert.rejects(done(neo, manual), { code: 'TASK_NOT_ASSIGNED' });
  assert.deepEqual(await lead.get(`/tasks/${manual.id}/newcomers`), { count: 2 });
  const socket = await neo.connect();
  await lead.post(`/tasks/${manual.id}/newcomers`);
  assert.equal((await socket.next('inbox:new')).id, manual.id);
  assert.deepEqual([await score(manual), await score(automatic)], ['1/3', '0/2']);
});

test('progress opens from region to location, and another manager follows up only their own groups', async () => {
  const { lead, germany, portugal, hamburg, munich, porto, join, send } = await addChain(server);
  const local = await join('Sabine', [hamburg], { role: 'manager' });
  const [mia, both, ines] = [
    await join('Mia', [hamburg]),
    await join('Bo', [hamburg, munich]),
    await join('Ines', [porto]),
  ];
  const task = await send([germany, portugal], { dueAt: PAST });
  await Promise.all([done(both, task), done(ines, task)]);
  const bars = async (manager, query = '') =>
    (await manager.get(`/tasks/${task.id}/progress/groups${query}`)).groups.map(
      (bar) => `${bar.name} ${bar.done}/${bar.assigned}`,
    );
  assert.deepEqual(await bars(lead), ['Germany 1/3', 'Portugal 1/1']);
  assert.deepEqual(await bars(lead, `?groupId=${germany.id}`), ['Hamburg 1/3', 'Munich 1/1']);

  assert.deepEqual(await local.get(`/tasks/${task.id}/progress`), {
    assigned: 4,
    done: 2,
    late: 2,
    overdue: 2,
    pending: 0,
  });
  assert.deepEqual(await bars(local, `?groupId=${portugal.id}`), []);
  assert.deepEqual((await exportOf(local, task)).map((row) => row.Person).sort(), ['Bo', 'Mia', 'Sabine']);
  await assert.rejects(local.post(`/tasks/${task.id}/assignments/${ines.id}/reopen`), { status: 404 });
  await assert.rejects(mia.get(`/tasks/${task.id}/assignments/${both.id}`), { status: 404 });
  await assert.rejects(local.post(`/tasks/${task.id}/close`), { status: 403 });

  const socket = await mia.connect();
  assert.deepEqual(await local.post(`/tasks/${task.id}/remind`), { count: 1 });
  assert.equal((await socket.next('inbox:new')).id, task.id);
  await assert.rejects(local.post(`/tasks/${task.id}/remind`), { status: 429 });
  const kindsFor = async ({ id }) =>
    (await lead.get(`/tasks/${task.id}/assignments/${id}`)).history.map(({ kind }) => kind);
  assert.deepEqual(
    [await kindsFor(mia), await kindsFor(both)],
    [
      ['assigned', 'reminded'],
      ['assigned', 'done'],
    ],
  );

  await lead.patch(`/tasks/${task.id}`, { coOwnerIds: [local.id] });
  await local.post(`/tasks/${task.id}/assignments/${ines.id}/reopen`);
  await local.post(`/tasks/${task.id}/close`);
  await assert.rejects(done(ines, task), { code: 'TASK_CLOSED' });
});
