import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { EMPTY_AUDIENCE } from '#domain/audiences.js';
import { newId } from '#core/ids.js';
import { createItem, updateItem } from '#services/items/items.js';
import { PEOPLE_PER_CHUNK } from '#services/notifications/push.js';
import { loadActor } from '#services/shared/callers.js';
import { acrossOrganizations, inOrganization } from '#services/shared/context.js';
import { notify } from '#services/shared/notify.js';
import { startPushGateway } from '#testing/pushGateway.js';
import { useServer } from '#testing/server.js';

const gateway = await startPushGateway();
const server = await useServer({ PUSH_GATEWAY_URL: gateway.url.replace('//', '//crew:s%40fe@') });
after(gateway.close);

const EVERYONE = { ...EMPTY_AUDIENCE, allOrg: true };

const asAdmin = (org, work) =>
  inOrganization(server.runtime, org.id, async (ctx) =>
    work({ ...ctx, actor: await loadActor(ctx, org.admin.id) }),
  );

const addItem = (org, kind, audience = EVERYONE) =>
  asAdmin(org, (ctx) => createItem(ctx, { id: newId(), kind, audience, live: true }));

const announce = (org, item) => asAdmin(org, (ctx) => notify(ctx, item));

/** A person with a phone, whose push token is their id. */
async function withPhone(org, name, { platform = 'android', ...options } = {}) {
  const person = await org.addPerson(name, options);
  await person.post('/me/devices', { pushToken: person.id, platform });
  return person;
}

/** Runs the job that was queued for `item`, and gives the tokens that it pushed to. */
async function tokensReached({ orgId, kind, id, audience }) {
  await server.runJob('push', { subject: { orgId, kind, id }, audience });
  const pushes = gateway.pushes.splice(0).filter(({ data }) => data.body.id === id);
  return pushes.map(({ token }) => token).sort();
}

test("a push names the organization, kind and id in the reader's language, and no content", async () => {
  const org = await server.addOrganization('Nordmarkt');
  const ann = await withPhone(org, 'Ann');
  const ben = await withPhone(org, 'Ben', { platform: 'ios', language: 'de' });
  const { id } = await ann.post('/conversations', { memberIds: [ben.id] });
  await ann.post(`/conversations/${id}/messages`, { text: 'The safe code is 1234' });

  assert.deepEqual(await gateway.next(ben.id), {
    token: ben.id,
    platform: 1,
    title: 'Nordmarkt',
    message: 'Neue Nachricht',
    data: { body: { orgId: org.id, kind: 'conversation', id } },
    priority: 'high',
    sound: 'default',
    topic: 'app.crewline.staff',
    collapse_id: id,
    authorization: `Basic ${btoa('crew:s@fe')}`,
  });
  assert.deepEqual(gateway.pushes, []);

  await announce(org, await addItem(org, 'task'));
  const { platform, message, topic } = await gateway.next(ann.id);
  assert.deepEqual([platform, message, topic], [2, 'New task', undefined]);
});

test('access is checked again at delivery', async () => {
  const org = await server.addOrganization();
  const store = await org.addGroup('Store 12');
  const people = [];
  for (const name of ['Stays', 'Moves', 'Leaves'])
    people.push(await withPhone(org, name, { groupIds: [store.id] }));
  const [stays, moves, leaves] = people;
  await withPhone(org, 'Partner', { role: 'partner' });
  const item = await addItem(org, 'article', { ...EVERYONE, allOrg: false, groupIds: [store.id] });

  assert.deepEqual(await tokensReached(await addItem(org, 'article')), people.map(({ id }) => id).sort());
  await org.admin.patch(`/members/${moves.id}`, { groupIds: [] });
  await org.admin.patch(`/members/${leaves.id}`, { status: 'deactivated' });
  assert.deepEqual(await tokensReached(item), [stays.id]);

  await asAdmin(org, (ctx) =>
    updateItem(ctx, item, { audience: { ...EMPTY_AUDIENCE, userIds: [moves.id] } }),
  );
  assert.deepEqual(await tokensReached(item), []);
  await asAdmin(org, (ctx) => updateItem(ctx, item, { live: false }));
  assert.deepEqual(await tokensReached(item), []);
});

test('a message that has been read meanwhile is not pushed', async () => {
  const org = await server.addOrganization();
  const ben = await withPhone(org, 'Ben');
  const { id } = await org.admin.post('/conversations', { memberIds: [ben.id] });
  await org.admin.post(`/conversations/${id}/messages`, { text: 'Hello' });
  await gateway.next(ben.id);
  const queued = {
    orgId: org.id,
    kind: 'conversation',
    id,
    audience: { ...EMPTY_AUDIENCE, userIds: [ben.id] },
  };
  assert.deepEqual(await tokensReached(queued), [ben.id]);
  await ben.post(`/conversations/${id}/read`);
  assert.deepEqual(await tokensReached(queued), []);
});

test('preferences hold for one topic in one organization', async () => {
  const [org, other] = [await server.addOrganization(), await server.addOrganization('Second job')];
  const ann = await withPhone(org, 'Ann');
  await other.addPerson('Ann', { email: ann.email });
  await ann.patch('/notification-preferences', { news: false });
  await ann.patch('/notification-preferences', {});
  const { news, tasks, chat, polls } = await ann.patch('/notification-preferences', { polls: false });
  assert.deepEqual([news, tasks, chat, polls], [false, true, true, false]);
  await assert.rejects(
    ann.patch('/notification-preferences', { chat: 'maybe' }),
    ({ fields }) => 'chat' in fields,
  );

  assert.deepEqual(await tokensReached(await addItem(org, 'article')), []);
  assert.deepEqual(await tokensReached(await addItem(org, 'task')), [ann.id]);
  assert.deepEqual(await tokensReached(await addItem(other, 'article')), [ann.id]);
});

test('a push token has one owner, and ends with its sign-in', async () => {
  const org = await server.addOrganization();
  const [early, late] = [await org.addPerson('Early'), await org.addPerson('Late')];
  const taskFor = ({ id }) => addItem(org, 'task', { ...EMPTY_AUDIENCE, userIds: [id] });
  const register = (person, pushToken, platform = 'ios') =>
    person.post('/me/devices', { pushToken, platform });

  await register(early, 'shared-phone');
  await register(late, 'outdated');
  assert.equal((await register(late, 'shared-phone')).viaGateway, true);
  assert.equal((await register(early, 'a-browser', 'web')).viaGateway, false);
  assert.deepEqual(await tokensReached(await taskFor(early)), []);
  assert.deepEqual(await tokensReached(await taskFor(late)), ['shared-phone']);

  await server.stranger.post('/auth/sign-out', { refreshToken: late.session.refreshToken });
  assert.deepEqual(await tokensReached(await taskFor(late)), []);
});

test('dead tokens are removed, and only a device that could not be served is tried again', async () => {
  const org = await server.addOrganization();
  const [apple, google] = [
    await withPhone(org, 'Apple', { platform: 'ios' }),
    await withPhone(org, 'Google'),
  ];
  const [unlucky, fine] = [await withPhone(org, 'Unlucky'), await withPhone(org, 'Fine')];
  gateway.errors.set(apple.id, 'Unregistered').set(google.id, 'Requested entity was not found.');
  gateway.errors.set(unlucky.id, 'The service is currently unavailable.');

  const item = await addItem(org, 'task');
  assert.equal((await tokensReached(item)).length, 4);
  gateway.errors.clear();
  await gateway.next(unlucky.id);
  assert.deepEqual(gateway.pushes, []);
  assert.deepEqual(await tokensReached(item), [unlucky.id, fine.id].sort());
});

test('a push outlasts an outage of the gateway', async () => {
  const org = await server.addOrganization();
  const ann = await withPhone(org, 'Ann');
  const item = await addItem(org, 'task');
  gateway.outages = 1;
  await announce(org, item);
  assert.deepEqual([(await gateway.next(ann.id)).data.body.id, gateway.outages], [item.id, 0]);
});

test('a large audience is pushed to in chunks, each device once', async () => {
  const org = await server.addOrganization();
  const crowd = PEOPLE_PER_CHUNK * 2 + 50;
  await acrossOrganizations(server.runtime, ({ db }) =>
    sql`with u as (
          insert into users (id, email, password_hash, display_name, created_at)
          select gen_random_uuid(), n || '@crowd.test', '', '', now() from generate_series(1, ${crowd}) n returning id
        ), s as (insert into sessions select id, id, '', 0, now(), now() from u
        ), d as (insert into devices select id, id, id, 'android', now() from u)
        insert into memberships (org_id, user_id, role, status, display_name, sort_name, joined_at)
        select ${org.id}, id, 'member', 'active', '', '', now() from u`.execute(db),
  );
  const { rows } = await acrossOrganizations(server.runtime, ({ db }) =>
    sql`select max(id::text) as last from users where email like '%@crowd.test'`.execute(db),
  );

  await announce(org, await addItem(org, 'article'));
  await gateway.next(rows[0].last);
  assert.equal(gateway.pushes.length, crowd - 1);
  assert.equal(new Set(gateway.pushes.map(({ token }) => token)).size, crowd - 1);
});
