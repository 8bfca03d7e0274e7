import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { LIMITS } from '#domain/limits.js';
import { updateMembership } from '#repositories/members/memberships.js';
import { inOrganization } from '#services/shared/context.js';
import { useServer } from '#testing/server.js';
import { connectSocket } from '#testing/socket.js';

const server = await useServer();
const org = await server.addOrganization();
const [ann, ben] = [await org.addPerson('Ann', { language: 'de' }), await org.addPerson('Ben')];
const { id: conversationId } = await ann.post('/conversations', { memberIds: [ben.id] });

const { accessTokens } = server.runtime;
const tokenOf = async ({ session }, seconds) =>
  accessTokens.issue(await accessTokens.identify(session.accessToken), seconds);
const renew = (socket, token) => socket.emitWithAck('auth:renew', { token });
const say = (person, text) => person.post(`/conversations/${conversationId}/messages`, { text });

async function connectWith(t, token) {
  const socket = await connectSocket(server.url, { token, orgId: org.id });
  t.after(() => socket.close());
  return socket;
}

test('a socket closes when its token ends, unless it was renewed', async (t) => {
  const token = await tokenOf(ann, 3);
  const [renewed, lapsing] = await Promise.all([connectWith(t, token), connectWith(t, token)]);
  assert.equal((await renew(renewed, await tokenOf(ann))).success, true);

  // Not "io server disconnect", after which a client would stay away.
  assert.equal(await lapsing.next('disconnect'), 'transport close');
  await say(ben, 'Still there?');
  assert.equal((await renewed.next('message:new')).text, 'Still there?');
  assert.deepEqual(
    renewed.events.map(({ event }) => event),
    ['message:new'],
  );
});

test('a renewal takes only a valid token of the same person, and a refused one changes nothing', async () => {
  const socket = await ann.connect();
  const ended = await server.stranger.post('/auth/sign-in', { email: ann.email, password: ann.password });
  await server.stranger.post('/auth/sign-out', ended);
  for (const token of [ben.session.accessToken, await tokenOf(ann, -1), ended.accessToken, 'nonsense']) {
    const { status, error } = await renew(socket, token);
    assert.deepEqual([status, error.code], [401, 'NOT_SIGNED_IN']);
  }
  assert.deepEqual(Object.keys((await renew(socket)).error.details.fields), ['token']);

  const { data } = await socket.emitWithAck('message:send', { conversationId, text: 'As before' });
  assert.equal(data.senderId, ann.id);
  await socket.next('message:new');
});

test('a renewed socket lives and ends with its new sign-in', async (t) => {
  const signIn = () => server.stranger.post('/auth/sign-in', { email: ann.email, password: ann.password });
  const [first, second] = [await signIn(), await signIn()];
  const socket = await connectWith(t, first.accessToken);
  await renew(socket, second.accessToken);

  await server.stranger.post('/auth/sign-out', first);
  assert.equal((await socket.emitWithAck('typing', { conversationId })).success, true);
  await server.stranger.post('/auth/sign-out', second);
  assert.equal(await socket.next('disconnect'), 'io server disconnect');
});

test("an event that is too large is refused in the sender's language, and the socket lives on", async () => {
  const socket = await ann.connect();
  const send = (text) => socket.emitWithAck('message:send', { conversationId, text });
  const { status, error, message } = await send('ä'.repeat(LIMITS.requestBytes / 2));
  assert.deepEqual([status, error.code], [413, 'REQUEST_TOO_LARGE']);
  assert.match(message, /zu groß.*2 MB/s);
  assert.equal((await send('Short')).success, true);

  socket.emit('message:send', { conversationId, text: 'x'.repeat(4 * LIMITS.requestBytes) });
  const [, { context }] = await once(socket, 'disconnect');
  assert.equal(context.code, 1009);
});

test('people who connect at the same moment each get their own access', async () => {
  const other = await server.addOrganization();
  const [gone, signedOut] = [await org.addPerson('Gus'), await org.addPerson('Sue')];
  await org.admin.patch(`/members/${gone.id}`, { status: 'deactivated' });
  await server.stranger.post('/auth/sign-out', signedOut.session);
  const cases = [
    [ann, 'hears'],
    [gone, 'NO_ACTIVE_MEMBERSHIP'],
    [other.admin, 'hears nothing'],
    [signedOut, 'NOT_SIGNED_IN'],
    [other.admin.inOrg(org.id), 'NO_ACTIVE_MEMBERSHIP'],
    [org.admin, 'hears nothing'],
  ];
  const crowd = Array(5).fill(cases).flat();
  const attempts = await Promise.allSettled(crowd.map(([person]) => person.connect()));

  await say(ben, 'For Ann');
  async function outcomeOf({ value: socket, reason }) {
    if (reason) return reason.data.code;
    await socket.settled();
    return socket.events.length ? 'hears' : 'hears nothing';
  }
  assert.deepEqual(
    await Promise.all(attempts.map(outcomeOf)),
    crowd.map(([, outcome]) => outcome),
  );
});

test('a message from a socket that has not yet heard of its loss of access is stored and shown nowhere', async () => {
  const late = await org.addPerson('Lea');
  const { id } = await late.post('/conversations', { memberIds: [ben.id] });
  const [sender, receiver] = [await late.connect(), await ben.connect()];
  // From here on, her messages are begun as the member that she was.
  await sender.emitWithAck('message:send', { conversationId: id, text: 'In time' });
  await receiver.settled();
  receiver.events.length = 0;
  // Past the service, which would have the socket disconnected.
  await inOrganization(server.runtime, org.id, (ctx) =>
    updateMembership(ctx, late.id, { status: 'deactivated' }),
  );

  for (const text of ['Too late', '']) {
    const { error } = await sender.emitWithAck('message:send', { conversationId: id, text });
    assert.equal(error.code, 'NO_ACTIVE_MEMBERSHIP');
  }
  await receiver.settled();
  assert.deepEqual(receiver.events, []);
  assert.equal((await ben.get(`/conversations/${id}`)).lastSeq, 1);
  const { items } = await ben.get(`/conversations/${id}/messages`);
  assert.deepEqual(
    items.map(({ text }) => text),
    ['In time'],
  );
});
