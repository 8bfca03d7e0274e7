import assert from 'node:assert/strict';
import { test } from 'node:test';
import { erasePerson, exportPerson } from '#services/news/hooks.js';
import { inOrganization } from '#services/shared/context.js';
import { useServer } from '#testing/server.js';

const server = await useServer();
const cellsOf = ({ locations }) =>
  locations
    .map(
      ({ groups, recipients, read }) => `${groups.map(({ name }) => name).join('+')} ${read}/${recipients}`,
    )
    .sort();
const namesOf = ({ items }) => items.map(({ person }) => person.displayName);

/** Stores of the given sizes. The first person of each is its manager. */
async function chain(sizes, settings) {
  const org = await server.addOrganization('Chain', settings);
  const stores = {};
  for (const [name, size] of Object.entries(sizes)) {
    const { id } = await org.addGroup(name);
    const add = (_, n) => org.addPerson(`${name}${n}`, { groupIds: [id], role: n ? 'member' : 'manager' });
    stores[name] = { id, people: await Promise.all(Array.from({ length: size }, add)) };
  }
  const publish = async (fields) => {
    const article = { title: 'Policy', status: 'published', audience: { allOrg: true }, ...fields };
    return `/news/${(await org.admin.post('/news', article)).id}`;
  };
  return { org, owner: org.admin, ...stores, publish };
}

test('aggregate tracking merges small cells, keeps the groups of publication, and names nobody', async () => {
  const { org, owner, A, B, C, publish } = await chain({ A: 7, B: 5, C: 2 });
  const path = await publish();
  for (const person of [A.people[1], A.people[2], C.people[1]]) await person.post(`${path}/read`);
  assert.deepEqual(await owner.get(`${path}/reach`), { recipients: 14, read: 3, acknowledged: 0 });
  assert.deepEqual(cellsOf(await owner.get(`${path}/reach/breakdown`)), ['A 2/7', 'B+C 1/7']);

  await owner.patch(`/members/${A.people[1].id}`, { groupIds: [B.id] });
  assert.deepEqual(cellsOf(await owner.get(`${path}/reach/breakdown`)), ['A 2/7', 'B+C 1/7']);
  await (await org.addPerson('Newcomer')).post(`${path}/read`);
  assert.deepEqual(cellsOf(await owner.get(`${path}/reach/breakdown`)), ['A 3/8', 'B+C 1/7']);
  assert.deepEqual(cellsOf(await C.people[0].get(`${path}/reach/breakdown`)), []);

  for (const readTracking of ['aggregate', 'named']) {
    await owner.patch('/organization', { readTracking });
    assert.equal((await A.people[1].get(path)).readTracking, 'aggregate');
    for (const state of ['read', 'unread']) {
      await assert.rejects(owner.get(`${path}/people?state=${state}`), { code: 'READS_ARE_UNNAMED' });
    }
    const csv = String(await owner.get(`${path}/reach/export`));
    assert.match(csv, /Location,B \+ C,7,1/);
    assert.doesNotMatch(csv, /[ABC]\d|Newcomer/);
  }
});

test('named tracking shows owners everyone, and another manager their own groups', async () => {
  const { owner, A, B, publish } = await chain({ A: 2, B: 2 }, { readTracking: 'named' });
  const path = await publish({ requiresAck: true });
  await A.people[1].post(`${path}/read`);
  await B.people[1].post(`${path}/ack`);
  assert.deepEqual(namesOf(await owner.get(`${path}/people?state=read`)), ['A1', 'B1']);
  assert.deepEqual(cellsOf(await owner.get(`${path}/reach/breakdown`)), ['A 1/2', 'B 1/2']);
  assert.match(String(await owner.get(`${path}/reach/export`)), /Person,A1,1,1,20.*Person,A0,1,0/s);

  const [local, member] = A.people;
  assert.deepEqual(await local.get(`${path}/reach`), { recipients: 4, read: 2, acknowledged: 1 });
  assert.deepEqual(namesOf(await local.get(`${path}/people?state=pending`)), ['A0', 'A1']);
  assert.deepEqual(namesOf(await local.get(`${path}/acknowledgements`)), []);
  assert.deepEqual(cellsOf(await local.get(`${path}/reach/breakdown`)), ['A 1/2']);
  await assert.rejects(member.get(`${path}/reach`), { status: 403 });

  await owner.patch('/organization', { readTracking: 'aggregate' });
  await owner.patch('/organization', { readTracking: 'named' });
  await assert.rejects(owner.get(`${path}/people?state=read`), { code: 'READS_ARE_UNNAMED' });
});

test("a reminder reaches the unread within the sender's scope, and tells the sender nothing", async () => {
  const { A, B, publish } = await chain({ A: 3, B: 1 });
  const path = await publish();
  const [local, hasRead, hasNot] = A.people;
  await hasRead.post(`${path}/read`);
  const [reminded, ...spared] = await Promise.all(
    [hasNot, hasRead, B.people[0]].map((person) => person.connect()),
  );
  assert.equal(await local.post(`${path}/remind`), null);
  await reminded.next('inbox:new');
  for (const socket of spared) {
    await socket.settled();
    assert.ok(socket.events.every(({ event }) => event !== 'inbox:new'));
  }
  await assert.rejects(local.post(`${path}/remind`), { code: 'ARTICLE_JUST_REMINDED' });
});

test("a card's percentage is live, and follows the roster", async (t) => {
  t.after(() => server.setClock());
  const { owner, A, publish } = await chain({ A: 5 });
  const path = await publish();
  const socket = await owner.connect();
  const changed = () => socket.next('changed', ({ kind }) => kind === 'article');
  const card = async () => (await owner.get('/news')).items[0].reach;
  await A.people[1].post(`${path}/read`);
  await changed();
  assert.deepEqual(await card(), { recipients: 5, read: 1, acknowledged: 0 });
  assert.equal((await A.people[2].get(path)).smallAudience, false);

  await owner.patch(`/members/${A.people[1].id}`, { status: 'deactivated' });
  assert.equal((await A.people[2].get(path)).smallAudience, true);
  server.setClock(Date.now() + 1000);
  await card();
  await changed();
  assert.deepEqual(await card(), { recipients: 4, read: 0, acknowledged: 0 });
});

test("a person's export holds their reads, and erasure leaves only their acknowledgements", async () => {
  const { org, A, publish } = await chain({ A: 1 });
  const [person] = A.people;
  await person.post(`${await publish({ requiresAck: true })}/ack`);
  const sections = async () => {
    const data = await inOrganization(server.runtime, org.id, (ctx) => exportPerson(ctx, person.id));
    return Object.keys(data).filter((section) => data[section].length);
  };
  assert.deepEqual(await sections(), ['articleReads', 'articleAcknowledgements', 'articleAudiences']);
  await inOrganization(server.runtime, org.id, (ctx) => erasePerson(ctx, person.id));
  assert.deepEqual(await sections(), ['articleAcknowledgements']);
});
