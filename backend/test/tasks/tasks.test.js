import assert from 'node:assert/strict';
import { test } from 'node:test';
import { picture } from '#testing/pictures.js';
import { useServer } from '#testing/server.js';
import { addChain, addForm, done, exportOf, FUTURE, PAST, respond, titlesOf } from './chain.js';

const server = await useServer();

test('a task reaches each recipient once, and its progress moves live', async () => {
  const { lead, hamburg, munich, porto, join, send, score } = await addChain(server);
  const [both, mia, outsider] = [
    await join('Bo', [hamburg, munich]),
    await join('Mia', [hamburg]),
    await join('Oz', [porto]),
  ];
  const [leadSocket, miaSocket, outsiderSocket] = await Promise.all(
    [lead, mia, outsider].map((one) => one.connect()),
  );

  const task = await send([hamburg, munich], { clientId: 'tap' });
  assert.equal((await send([hamburg, munich], { clientId: 'tap' })).id, task.id);
  assert.equal((await miaSocket.next('inbox:new')).id, task.id);
  assert.equal(await score(task), '0/2');
  assert.equal((await mia.get('/me/memberships')).items[0].unread.tasks, 1);

  await leadSocket.settled();
  const heard = leadSocket.events.length;
  assert.equal((await done(both, task)).state, 'done');
  await done(both, task);
  await leadSocket.settled();
  assert.deepEqual(
    leadSocket.events.slice(heard).map(({ payload }) => payload.id),
    [task.id],
  );
  assert.equal(await score(task), '1/2');
  assert.deepEqual((await lead.get('/tasks?owned=sent')).items[0].progress, { assigned: 2, done: 1 });
  const pending = await lead.get(`/tasks/${task.id}/assignments?state=pending`);
  assert.deepEqual(
    pending.items.map(({ person }) => person.displayName),
    ['Mia'],
  );

  await assert.rejects(outsider.get(`/tasks/${task.id}`), { status: 404 });
  await assert.rejects(done(outsider, task), { status: 404 });
  await assert.rejects(mia.get(`/tasks/${task.id}/progress`), { status: 403 });
  await assert.rejects((await addChain(server)).lead.get(`/tasks/${task.id}/progress`), { status: 404 });
  await outsiderSocket.settled();
  assert.deepEqual(outsiderSocket.events, []);
});

test('the list is sorted by urgency, pages through, and takes the same statements for any size', async () => {
  const { hamburg, join, send, lead } = await addChain(server);
  const mia = await join('Mia', [hamburg]);
  const deadlines = {
    whenever: null,
    someday: null,
    later: '2091-01-01T00:00:00Z',
    soon: FUTURE,
    missed: PAST,
    closed: PAST,
  };
  const tasks = {};
  for (const [title, dueAt] of Object.entries(deadlines))
    tasks[title] = await send([hamburg], { title, dueAt });
  await lead.post(`/tasks/${tasks.closed.id}/close`);

  const paged = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await mia.get(`/tasks?state=open&limit=1&cursor=${cursor}`);
    paged.push(page.items[0].title);
    cursor = page.nextCursor;
  }
  assert.deepEqual(paged, ['soon', 'later', 'whenever', 'someday']);
  assert.deepEqual(await titlesOf(mia, 'state=overdue'), ['missed']);
  assert.equal((await done(mia, tasks.missed)).late, true);
  assert.equal((await done(mia, tasks.soon)).late, false);
  assert.deepEqual(await titlesOf(mia, 'state=done'), ['soon', 'missed']);
  assert.equal((await titlesOf(mia, '')).length, 6);
  assert.equal((await server.statementsDuring(() => mia.get('/tasks?state=open'))).length, 2);
});

test('required ticks and a response gate completion, and reopening asks for a new response', async () => {
  const { lead, hamburg, join, send, score } = await addChain(server);
  const mia = await join('Mia', [hamburg]);
  const form = await addForm(lead);
  const checklist = [{ text: 'Empty it', required: true }, { text: 'Wipe it' }];
  const task = await send([hamburg], { checklist, formId: form.id });
  const tickId = task.checklist[0].id;
  await lead.patch(`/forms/${form.id}`, { fields: [{ type: 'yesNo', label: 'Other', required: true }] });
  assert.equal((await mia.get(`/tasks/${task.id}`)).form.fields[0].label, 'Units');

  await assert.rejects(
    done(mia, task),
    ({ status, fields }) => status === 409 && tickId in fields && 'form' in fields,
  );
  await assert.rejects(done(mia, task, { checkedIds: ['other'] }), { status: 400 });
  await mia.put(`/tasks/${task.id}/ticks`, { checkedIds: [tickId] });
  await assert.rejects(done(mia, task), { status: 409 });
  const first = await respond(mia, task, 3);
  assert.equal((await done(mia, task, { clientId: 'first', deviceAt: PAST })).responseId, first.id);
  await assert.rejects(respond(mia, task, 4), { code: 'TASK_ALREADY_DONE' });

  await lead.post(`/tasks/${task.id}/assignments/${mia.id}/reopen`, { reason: '=Count again' });
  assert.equal((await done(mia, task, { clientId: 'first' })).reopenReason, '=Count again');
  assert.equal(await score(task), '0/1');
  await assert.rejects(done(mia, task), { code: 'TASK_INCOMPLETE' });
  await respond(mia, task, 5);
  await done(mia, task);

  const { history } = await mia.get(`/tasks/${task.id}/assignments/${mia.id}`);
  assert.deepEqual(
    history.map(({ kind }) => kind),
    ['assigned', 'done', 'reopened', 'done'],
  );
  const rows = await exportOf(lead, task);
  assert.deepEqual(
    rows.map((row) => [
      row.State,
      row.Units,
      row['Empty it'],
      row['Done on the device (UTC)'],
      row['Reason for reopening'],
    ]),
    [
      ['Reopened answer', '3', 'Yes', PAST, "'=Count again"],
      ['Done', '5', 'Yes', '', ''],
    ],
  );
});

test('a partner does a task in its own language, and learns nothing of the audience or the staff', async () => {
  const { org, lead, hamburg, contractor, join, send } = await addChain(server);
  const partner = await join('Pat', [contractor], { role: 'partner', language: 'de-AT' });
  const outsider = await join('Oz', [hamburg]);
  const file = await lead.upload('label.png', await picture());
  const everyone = await send([], { title: 'Staff only', audience: { allOrg: true } });
  const task = await send([contractor], {
    description: 'Before noon',
    checklist: [{ id: 'seal', text: 'Seal' }],
    translations: { de: { title: 'Kühlschrank prüfen', checklist: [{ id: 'seal', text: 'Dichtung' }] } },
    attachments: [file],
    coOwnerIds: [org.admin.id],
  });
  await assert.rejects(partner.get(`/tasks/${everyone.id}`), { status: 404 });
  await assert.rejects(outsider.get(file.url), { status: 404 });
  await partner.get(file.url);

  await done(partner, task);
  await org.admin.post(`/tasks/${task.id}/assignments/${partner.id}/reopen`);
  const seen = await partner.get(`/tasks/${task.id}`);
  assert.deepEqual(
    [seen.title, seen.description, seen.checklist[0].text],
    ['Kühlschrank prüfen', 'Before noon', 'Dichtung'],
  );
  const [listed] = (await partner.get('/tasks?state=open')).items;
  assert.deepEqual([listed.title, listed.shownLanguage], ['Kühlschrank prüfen', 'de']);
  assert.deepEqual(
    ['audience', 'progress', 'coOwners', 'coOwnerIds'].filter((key) => key in seen),
    [],
  );
  const history = await partner.get(`/tasks/${task.id}/assignments/${partner.id}`);
  assert.doesNotMatch(JSON.stringify(history), new RegExp(org.admin.id));
});

test("a draft is its owners' alone, and a sent task keeps its checklist and recipients", async () => {
  const { lead, hamburg, join } = await addChain(server);
  const mia = await join('Mia', [hamburg]);
  const draft = await lead.post('/tasks', { title: 'Draft', status: 'draft', checklist: [{ text: 'One' }] });
  const change = (changes) => lead.patch(`/tasks/${draft.id}`, changes);
  await assert.rejects(change({ status: 'sent' }), ({ fields }) => 'audience' in fields);
  await change({ audience: { groupIds: [hamburg.id] } });
  await assert.rejects(mia.get(`/tasks/${draft.id}`), { status: 404 });
  assert.deepEqual(await titlesOf(lead, 'owned=planned'), ['Draft']);

  await change({ status: 'sent' });
  await change({
    title: 'Sent',
    dueAt: PAST,
    checklist: draft.checklist,
    audience: { groupIds: [hamburg.id] },
  });
  assert.deepEqual(await titlesOf(mia, 'state=overdue'), ['Sent']);
  for (const changes of [{ checklist: [] }, { audience: { allOrg: true } }, { status: 'draft' }]) {
    await assert.rejects(change(changes), { code: 'TASK_ALREADY_SENT' });
  }
  await assert.rejects(lead.delete(`/tasks/${draft.id}`), { code: 'TASK_ALREADY_SENT' });
});

test('bad input is refused with the name of its field', async () => {
  const { office, send } = await addChain(server);
  const daily = { frequency: 'daily', time: '07:00' };
  const cases = [
    ['title', { title: ' ' }],
    ['title', { title: 'x'.repeat(201) }],
    ['dueAt', { dueAt: '2027-02-30T09:00:00Z' }],
    ['dueAt', { dueAt: FUTURE, repeat: daily }],
    ['dueLocal', { dueLocal: '2027-03-28T09:00Z' }],
    ['dueLocal', { dueLocal: 7 }],
    ['dueLocal', { dueLocal: '2027-03-28T09:00', dueAt: FUTURE }],
    ['checklist', { checklist: 'one' }],
    ['checklist', { checklist: Array(101).fill({ text: 'x' }) }],
    ['checklist', { checklist: Array(2).fill({ id: 'same', text: 'x' }) }],
    ['checklist.0.text', { checklist: [{ text: 'a\0' }] }],
    ['translations', { translations: { 'not a tag': { title: 'x' } } }],
    ['repeat.weekdays', { repeat: { frequency: 'weekly', time: '07:00' } }],
    ['repeat.dueTime', { repeat: { ...daily, dueTime: '06:00' } }],
    ['repeat.until', { repeat: { ...daily, until: '2020-01-01' } }],
    ['formId', { formId: office.id }],
    ['audience', { audience: undefined }],
  ];
  for (const [field, input] of cases) {
    const refusal = await send([office], input).catch((error) => error);
    assert.deepEqual(
      [refusal.status, Object.keys(refusal.fields ?? {})],
      [400, [field]],
      JSON.stringify(input),
    );
  }
});
