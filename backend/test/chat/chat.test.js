import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CHAT_LIMITS } from '#domain/schemas/chat.js';
import { inOrganization } from '#services/shared/context.js';
import { callHooks } from '#services/shared/hooks.js';
import { useServer } from '#testing/server.js';

const server = await useServer();

const talk = (person, others, title) =>
  person.post('/conversations', { memberIds: others.map(({ id }) => id), title });
const say = (person, { id }, text, more) => person.post(`/conversations/${id}/messages`, { text, ...more });
const unreadOf = async (person) => (await person.get('/me/memberships')).items[0].unread.chat;
const heard = (socket, name) =>
  socket.events.filter(({ event }) => event === name).map(({ payload }) => payload);

async function colleagues() {
  const org = await server.addOrganization();
  const [ann, ben, cat] = [
    await org.addPerson('Ann'),
    await org.addPerson('Ben'),
    await org.addPerson('Cat'),
  ];
  return { org, ann, ben, cat, direct: await talk(ann, [ben]) };
}

test('a pair has one direct conversation, even when both start it at once', async () => {
  const { ann, ben, cat, direct } = await colleagues();
  assert.equal((await talk(ben, [ann, ben])).id, direct.id);
  const [one, other] = await Promise.all([talk(ann, [cat]), talk(cat, [ann])]);
  assert.equal(one.id, other.id);

  const group = { memberIds: [ben.id, cat.id], title: 'Late shift', clientId: 'once' };
  assert.equal((await ann.post('/conversations', group)).id, (await ann.post('/conversations', group)).id);
  assert.equal((await ann.get('/conversations')).items.length, 3);
  await assert.rejects(talk(ann, [ann]), ({ fields }) => 'memberIds' in fields);
});

test('a message is acknowledged and delivered, and a repeat is only acknowledged again', async () => {
  const { ann, ben, cat, direct } = await colleagues();
  const [sender, receiver, bystander] = await Promise.all([ann, ben, cat].map((person) => person.connect()));
  const send = () =>
    sender.emit('message:send', { conversationId: direct.id, text: 'Hello', clientId: 'c1' });

  send();
  const ack = await sender.next('message:ack');
  send();
  assert.deepEqual(await sender.next('message:ack'), ack);
  await say(ben, direct, 'Hi', { clientId: 'c1' });
  await Promise.all([receiver.settled(), bystander.settled()]);

  const delivered = heard(receiver, 'message:new');
  assert.deepEqual(ack, { clientId: 'c1', id: delivered[0].id });
  assert.deepEqual(
    delivered.map(({ seq, text }) => `${seq} ${text}`),
    ['1 Hello', '2 Hi'],
  );
  assert.deepEqual(bystander.events, []);
});

test('senders at the same moment, and twins of one message, leave no gap in the numbers', async () => {
  const { ann, ben, direct } = await colleagues();
  const sends = Array.from({ length: 40 }, (_, index) => [index % 4 < 2 ? ann : ben, `m${index >> 1}`]);
  await Promise.all(sends.map(([person, clientId]) => say(person, direct, clientId, { clientId })));

  const first = await ann.get(`/conversations/${direct.id}/messages?limit=15`);
  const rest = await ann.get(`/conversations/${direct.id}/messages?cursor=${first.nextCursor}`);
  const numbers = [...first.items, ...rest.items].map(({ seq }) => seq);
  assert.deepEqual(
    numbers,
    Array.from({ length: 20 }, (_, index) => 20 - index),
  );
  assert.equal(rest.nextCursor, null);
});

test("messages keep their order when the server's clock steps back", async (t) => {
  const { ann, ben, direct } = await colleagues();
  t.after(() => server.setClock());
  await say(ann, direct, 'First');
  server.setClock(Date.now() - 3_600_000);
  await say(ann, direct, 'Second');
  const { items } = await ben.get(`/conversations/${direct.id}/messages`);
  assert.deepEqual(
    items.map(({ text }) => text),
    ['Second', 'First'],
  );
});

test('unread counts, read marks and typing', async () => {
  const { ann, ben, direct } = await colleagues();
  const [writer, reader] = [await ann.connect(), await ben.connect()];
  const conversationId = direct.id;
  for (const text of ['one', 'two', 'three']) await say(ann, direct, text);
  await say(ben, direct, 'written offline, before reading');
  assert.deepEqual([await unreadOf(ann), await unreadOf(ben)], [1, 3]);

  reader.emit('typing', { conversationId });
  assert.deepEqual(await writer.next('typing'), { conversationId, userId: ben.id });

  await reader.emitWithAck('read', { conversationId, seq: 2 });
  await reader.emitWithAck('read', { conversationId, seq: 1 });
  assert.equal((await ben.get('/conversations')).items[0].unreadCount, 1);
  await reader.emitWithAck('read', { conversationId, seq: 999 });
  await say(ann, direct, 'five');
  await writer.settled();
  assert.deepEqual(
    heard(writer, 'read').map(({ seq }) => seq),
    [2, 4],
  );
  assert.equal((await ann.get(`/conversations/${conversationId}`)).others[0].readSeq, 4);
  assert.equal(await unreadOf(ben), 1);
  assert.deepEqual(heard(reader, 'typing'), []);
});

test('only the sender edits or deletes a message, and its file goes with it', async () => {
  const { ann, ben, cat, direct } = await colleagues();
  const receiver = await ben.connect();
  const file = await ann.upload('rota.txt', 'Monday');
  const path = `/conversations/${direct.id}/messages/${(await say(ann, direct, 'Rota', { attachments: [file] })).id}`;
  assert.equal(String(await ben.get(file.url)), 'Monday');
  await assert.rejects(cat.get(file.url), { status: 404 });
  await assert.rejects(say(cat, await talk(cat, [ben]), '', { attachments: [file] }), { status: 400 });

  await assert.rejects(ben.patch(path, { text: 'Mine' }), { status: 403 });
  await assert.rejects(ben.delete(path), { status: 403 });
  await ann.patch(path, { text: 'New rota' });
  assert.equal((await receiver.next('message:changed')).text, 'New rota');

  await ann.delete(path);
  const { text, attachments } = await receiver.next('message:changed');
  assert.deepEqual([text, attachments, await unreadOf(ben)], ['', [], 0]);
  await assert.rejects(ben.get(file.url), { status: 404 });
  await assert.rejects(ann.patch(path, { text: 'Back' }), { code: 'MESSAGE_DELETED' });
});

test('a conversation does not exist for those outside it, admins included', async () => {
  const { org, ann, cat, direct } = await colleagues();
  const { admin: foreigner } = await server.addOrganization('Rival');
  const message = await say(ann, direct, 'Private');
  const path = `/conversations/${direct.id}`;
  for (const outsider of [cat, org.admin, foreigner]) {
    await assert.rejects(outsider.get(path), { status: 404 });
    await assert.rejects(outsider.get(`${path}/messages`), { status: 404 });
    await assert.rejects(outsider.delete(`${path}/messages/${message.id}`), { status: 404 });
    const socket = await outsider.connect();
    for (const event of ['message:send', 'typing', 'read']) {
      assert.equal((await socket.emitWithAck(event, { conversationId: direct.id, text: 'x' })).status, 404);
    }
  }
  await assert.rejects(talk(foreigner, [ann]), { status: 400 });
});

test('a socket in another organization learns of a message, and nothing of its content', async () => {
  const { org, ann, ben, direct } = await colleagues();
  const elsewhere = await (await server.addOrganization('Second job')).addPerson('Ben', { email: ben.email });
  const socket = await elsewhere.connect();
  await say(ann, direct, 'Private');
  await socket.settled();
  const payload = { orgId: org.id, kind: 'conversation', id: direct.id };
  assert.deepEqual(socket.events, [{ event: 'inbox:new', payload }]);
});

test('a deactivated member loses their socket at once, and their messages stay under no name', async () => {
  const { org, ann, ben, direct } = await colleagues();
  const socket = await ben.connect();
  await say(ben, direct, 'Bye');
  await org.admin.patch(`/members/${ben.id}`, { status: 'deactivated' });
  await say(ann, direct, 'Too late');
  await socket.next('disconnect');
  assert.deepEqual(
    heard(socket, 'message:new').map(({ text }) => text),
    ['Bye'],
  );
  const { items } = await ann.get(`/conversations/${direct.id}/messages`);
  assert.deepEqual([items[1].text, items[1].sender.displayName], ['Bye', null]);
  assert.equal((await ann.get(`/conversations/${direct.id}`)).others[0].present, false);
});

test('a bad event gets an error reply that names the field, and the socket lives on', async () => {
  const { ann, direct } = await colleagues();
  const socket = await ann.connect();
  const conversationId = direct.id;
  const cases = [
    ['body', 'hello'],
    ['conversationId', null],
    ['conversationId', { conversationId: 7, text: 'x' }],
    ['text', { conversationId, text: '  ' }],
    ['text', { conversationId, text: 'a\0b' }],
    ['text', { conversationId, text: Buffer.from('bytes') }],
    ['text', { conversationId, text: 'x'.repeat(CHAT_LIMITS.text + 1) }],
    ['clientId', { conversationId, text: 'x', clientId: {} }],
    ['attachments', { conversationId, attachments: [{ url: 'https://example.test/a.png' }] }],
  ];
  for (const [field, payload] of cases) {
    const { status, error } = await socket.emitWithAck('message:send', payload);
    assert.deepEqual([status, Object.keys(error.details.fields)], [400, [field]]);
  }
  socket.emit('read', { conversationId, seq: 2 ** 40 });
  assert.equal((await socket.next('refusal')).status, 400);
  assert.equal((await socket.emitWithAck('message:send', { conversationId, text: 'Fine' })).data.seq, 1);
});

test('sending and listing each take one statement after the check of the caller', async () => {
  const { ann, ben, cat, direct } = await colleagues();
  await say(ann, await talk(ann, [ben, cat]), 'Hello');
  assert.equal((await server.statementsDuring(() => say(ann, direct, 'Hello'))).length, 2);
  assert.equal((await server.statementsDuring(() => ann.get('/conversations'))).length, 2);

  const first = await ann.get('/conversations?limit=1');
  const second = await ann.get(`/conversations?limit=1&cursor=${first.nextCursor}`);
  assert.deepEqual([first.items[0].id, second.items[0].direct, second.nextCursor], [direct.id, false, null]);
});

test("an export holds a person's own messages, and erasure takes them out of every conversation", async () => {
  const { org, ann, ben, direct } = await colleagues();
  await say(ann, direct, 'From Ann');
  await say(ben, direct, 'From Ben');
  const call = (hook) => inOrganization(server.runtime, org.id, (ctx) => callHooks(ctx, hook, ann.id));

  const { messages } = Object.assign({}, ...(await call('exportPerson')));
  assert.deepEqual(
    messages.map(({ text }) => text),
    ['From Ann'],
  );
  await call('erasePerson');
  assert.deepEqual((await ben.get(`/conversations/${direct.id}`)).memberIds, [ben.id]);
  assert.equal((await ben.get(`/conversations/${direct.id}/messages`)).items.length, 2);
});

async function withPartners() {
  const org = await server.addOrganization();
  const cleaners = await org.addGroup('Cleaners', { kind: 'partner' });
  const rivals = await org.addGroup('Rivals', { kind: 'partner' });
  return {
    org,
    cleaners,
    contact: await org.addPerson('Contact', { groupIds: [cleaners.id, rivals.id] }),
    deputy: await org.addPerson('Deputy', { groupIds: [cleaners.id] }),
    cleaner: await org.addPerson('Cleaner', { role: 'partner', groupIds: [cleaners.id] }),
    rival: await org.addPerson('Rival', { role: 'partner', groupIds: [rivals.id] }),
  };
}

test('a partner meets only people who share a partner group with it', async () => {
  const { org, contact, cleaner, rival } = await withPartners();
  const refusal = (attempt) => attempt.then(assert.fail, ({ status, fields }) => ({ status, fields }));
  const nobody = await refusal(talk(cleaner, [{ id: org.id }]));
  assert.deepEqual(await refusal(talk(cleaner, [org.admin])), nobody);
  assert.deepEqual(await refusal(talk(cleaner, [rival])), nobody);
  for (const attempt of [() => talk(org.admin, [cleaner]), () => talk(contact, [cleaner, rival])]) {
    assert.match((await refusal(attempt())).fields.memberIds, /share a partner group/);
  }
  const { hasPartners, others } = await talk(contact, [cleaner]);
  assert.deepEqual([hasPartners, others[0].person.external], [true, true]);
});

test('whoever stops sharing a partner group leaves the conversation, on open sockets too', async () => {
  const { org, cleaners, contact, deputy, cleaner } = await withPartners();
  const group = await talk(contact, [deputy, cleaner]);
  const direct = await talk(cleaner, [contact]);
  const membersOf = async ({ id }) => (await contact.get(`/conversations/${id}`)).memberIds.sort();
  const socket = await cleaner.connect();

  await org.admin.patch(`/members/${deputy.id}`, { groupIds: [] });
  assert.deepEqual(await membersOf(group), [contact.id, cleaner.id].sort());

  const file = await contact.upload('plan.txt', 'Floor plan');
  await say(contact, group, 'Before', { attachments: [file] });
  await org.admin.patch(`/members/${cleaner.id}`, { groupIds: [] });
  await say(contact, group, 'After');
  await socket.settled();
  assert.deepEqual(
    heard(socket, 'message:new').map(({ text }) => text),
    ['Before'],
  );
  assert.deepEqual([(await cleaner.get('/conversations')).items, await unreadOf(cleaner)], [[], 0]);
  await assert.rejects(cleaner.get(file.url), { status: 404 });
  await assert.rejects(say(cleaner, direct, 'Hello?'), { status: 404 });
  await assert.rejects(talk(cleaner, [contact]), { status: 400 });

  await org.admin.patch(`/members/${cleaner.id}`, { groupIds: [cleaners.id] });
  assert.equal((await talk(cleaner, [contact])).id, direct.id);
  assert.deepEqual(await membersOf(group), [contact.id]);
});

test('a member who is made a partner leaves the conversations with other staff', async () => {
  const { org, contact, deputy } = await withPartners();
  const kept = await talk(deputy, [contact]);
  await talk(deputy, [contact, org.admin]);
  await org.admin.patch(`/members/${deputy.id}`, { role: 'partner' });
  assert.deepEqual(
    (await deputy.get('/conversations')).items.map(({ id }) => id),
    [kept.id],
  );
  assert.equal((await contact.get(`/conversations/${kept.id}`)).hasPartners, true);
});
