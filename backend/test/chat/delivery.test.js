import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import fc from 'fast-check';
import pino from 'pino';
import { io } from 'socket.io-client';
import { loadConfig } from '#core/config.js';
import { allItems } from '#core/paging.js';
import { testControls } from '#testing/controls.js';
import { createTestDatabase, POSTGRES_URL } from '#testing/database.js';
import { createWorld } from '#testing/world.js';
import { startServer } from '../../src/server.js';

const MESSAGES = 1000;
const SEED = 20270106;
const FAULTS = ['dropBeforeSending', 'dropAfterSending', 'loseAck', 'dropReceiver'];

// Unlike the other tests' server, this one keeps its data on disk, so that it can come back.
const dataDir = await mkdtemp(join(tmpdir(), 'crewline-test-'));
const database = POSTGRES_URL && (await createTestDatabase());
let server;

async function restart(perMinute = 1_000_000) {
  const PORT = server ? new URL(server.url).port : '0';
  await server?.close();
  const env = { PORT, DATA_DIR: dataDir, DATABASE_URL: database?.url, RATE_LIMIT_PER_MINUTE: `${perMinute}` };
  server = await startServer(loadConfig(env), { log: pino({ level: 'silent' }), extendApp: testControls() });
}

await restart();
const world = createWorld(server.url);
const sockets = [];
after(async () => {
  sockets.forEach((socket) => socket.close());
  world.closeSockets();
  await server.close();
  await Promise.all([database?.drop(), rm(dataDir, { recursive: true })]);
});

const org = await world.addOrganization();
const [ann, ben] = [await org.addPerson('Ann'), await org.addPerson('Ben')];
const { id: conversationId } = await ann.post('/conversations', { memberIds: [ben.id] });

function connect({ session }) {
  const auth = { token: session.accessToken, orgId: org.id };
  const backoff = { reconnectionDelay: 5, reconnectionDelayMax: 100 };
  sockets.push(io(server.url, { auth, transports: ['websocket'], forceNew: true, ...backoff }));
  return sockets.at(-1);
}

const connected = (socket) => socket.connected || new Promise((resolve) => socket.once('connect', resolve));
const drop = (socket) => socket.io.engine.transport.ws?.terminate();

/** Repeats one message until its acknowledgement arrives, as the app's outbox does. */
async function send(socket, text, fault) {
  await connected(socket);
  if (fault === 'dropBeforeSending') drop(socket);
  const replied = socket.timeout(5000).emitWithAck('message:send', { conversationId, text, clientId: text });
  if (fault === 'dropAfterSending') setImmediate(drop, socket);
  const reply = await replied.catch(() => null);
  if (!reply?.success) return send(socket, text);
  if (fault === 'loseAck') assert.equal((await send(socket, text)).id, reply.data.id);
  return reply.data;
}

/** Shows messages by their numbers, and after each reconnection pages back to the last one shown. */
function receive(socket) {
  const arrived = new Map();
  const inbox = { shown: [], live: [] };
  const complete = new Promise((resolve) => (inbox.onComplete = resolve));
  function take(message) {
    arrived.set(message.seq, message.text);
    while (arrived.has(inbox.shown.length + 1)) inbox.shown.push(arrived.get(inbox.shown.length + 1));
    if (inbox.shown.length >= MESSAGES) inbox.onComplete();
  }
  async function catchUp() {
    const path = `/conversations/${conversationId}/messages?cursor=`;
    for await (const message of allItems((cursor = '') => ben.get(path + cursor))) {
      if (message.seq <= inbox.shown.length) return;
      take(message);
    }
  }
  socket.on('message:new', (message) => {
    inbox.live.push(message.seq);
    take(message);
  });
  // One that the restart cuts off is made up for at the next connection.
  socket.on('connect', () => catchUp().catch(() => {}));
  return { ...inbox, complete };
}

test('1,000 messages arrive once and in order through drops, lost acknowledgements and a restart', async () => {
  const fault = fc.oneof({ weight: 9, arbitrary: fc.constant(null) }, fc.constantFrom(...FAULTS));
  const faults = fc.sample(fc.noBias(fault), { seed: SEED, numRuns: MESSAGES });
  assert.ok(FAULTS.every((kind) => faults.filter((each) => each === kind).length > 10));
  const texts = faults.map((_, index) => `message ${index}`);
  const [sender, receiver] = [connect(ann), connect(ben)];
  const inbox = receive(receiver);

  let restarted;
  for (const [index, text] of texts.entries()) {
    if (index === MESSAGES / 2) restarted = restart();
    if (faults[index] === 'dropReceiver') drop(receiver);
    await send(sender, text, faults[index]);
  }
  await Promise.all([restarted, inbox.complete]);

  assert.deepEqual(inbox.shown, texts);
  assert.equal((await ben.get(`/conversations/${conversationId}`)).unreadCount, MESSAGES);
  assert.equal(new Set(inbox.live).size, inbox.live.length, 'no message was announced twice');
  assert.ok(inbox.live.length < MESSAGES, 'some had to be caught up on');
});

test('socket events count against the same rate as requests', async () => {
  sockets.forEach((socket) => socket.close());
  await restart(10);
  const socket = await ann.connect();
  const replies = await Promise.all(
    Array.from({ length: 12 }, () => socket.emitWithAck('typing', { conversationId })),
  );
  assert.deepEqual([replies[0].success, replies.at(-1).error.code], [true, 'TOO_MANY_REQUESTS']);
  await assert.rejects(ann.get('/conversations'), { status: 429 });
});
