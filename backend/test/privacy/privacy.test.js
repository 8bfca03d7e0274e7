import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { describe, it } from 'node:test';
import { setTimeout as delay } from 'node:timers/promises';
import { promisify } from 'node:util';
import yauzl from 'yauzl';
import { linkGroups } from '#testing/links.js';
import { picture } from '#testing/pictures.js';
import { useServer } from '#testing/server.js';
import { PASSWORD } from '#testing/world.js';

// Without a mail server, so that mail lands in the outbox.
const server = await useServer({ SMTP_URL: '' });
const { pool } = server.runtime.database;
const { dataDir } = server.runtime.config;

async function unzip(bytes) {
  const archive = await promisify(yauzl.fromBuffer)(bytes, { autoClose: false });
  const entries = [];
  await new Promise((resolve) => archive.on('entry', (entry) => entries.push(entry)).on('end', resolve));
  const read = async (entry) => buffer(await promisify(archive.openReadStream).call(archive, entry));
  return Object.fromEntries(
    await Promise.all(entries.map(async (entry) => [entry.fileName, await read(entry)])),
  );
}

async function jobsFinished() {
  const due = `select from pgboss.job where state < 'completed' and start_after <= now() and name not like '\\_\\_%'`;
  while ((await pool.query(due)).rowCount) await delay(20);
}

/** The tables and files in which the text stands. */
async function placesHolding(text) {
  const { rows: tables } = await pool.query(
    `select schemaname || '.' || tablename as name from pg_tables where schemaname in ('public', 'pgboss')`,
  );
  const searches = tables.map(
    ({ name }) => `(select '${name}' as name from ${name} t where t::text ilike $1 limit 1)`,
  );
  const places = (await pool.query(searches.join(' union all '), [`%${text}%`])).rows.map(({ name }) => name);
  for (const file of await storedFiles())
    if ((await readFile(file, 'latin1')).toLowerCase().includes(text)) places.push(file);
  return places;
}

const storedFiles = async () =>
  (await readdir(dataDir, { recursive: true, withFileTypes: true }))
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));

/** Someone who has left traces in every feature, and in three organizations. */
async function addBusyPerson(name) {
  const [org, host, suitor] = [
    await server.addOrganization('Home'),
    await server.addOrganization('Client/..'),
    await server.addOrganization(),
  ];
  const crew = await org.addGroup('Crew');
  const person = await org.addPerson(name, { role: 'manager', groupIds: [crew.id] });
  await linkGroups(host, await host.addGroup('Cleaning', { kind: 'partner' }), org, crew);
  await suitor.admin.post('/invites', { email: person.email, displayName: name });
  await server.stranger.post('/auth/magic-link', { email: person.email });
  await person.upload('me.png', await picture(), 'image/png', '/me/avatar', 'PUT');
  await person.post('/me/devices', { pushToken: `token-of-${name}`, platform: 'ios' });

  const audience = { allOrg: true };
  const [rota, signature] = [
    await person.upload('rota.txt', 'My rota'),
    await person.upload('signature.png', await picture(), 'image/png'),
  ];
  const post = await person.post('/posts', { text: 'My post', media: [rota], audience });
  await person.post(`/posts/${post.id}/comments`, { text: 'My comment' });
  await org.admin.post(`/posts/${post.id}/comments`, { text: 'Not theirs' });
  const fields = [
    { id: 'sign', type: 'signature', label: 'Sign' },
    { id: 'note', type: 'shortText', label: 'Note' },
  ];
  const form = await org.admin.post('/forms', { title: 'Form', fields, status: 'published', audience });
  const task = await person.post('/tasks', { title: 'My task', formId: form.id, audience });
  await person.post(`/forms/${form.id}/responses`, {
    formVersion: 1,
    taskId: task.id,
    answers: { sign: signature, note: 'My answer' },
  });
  await person.post(`/tasks/${task.id}/done`, {});
  await person.post('/news', { title: 'My article', body: 'Text', status: 'published', audience });
  const chat = await person.post('/conversations', { memberIds: [org.admin.id] });
  await person.post(`/conversations/${chat.id}/messages`, { text: 'My message', clientId: '1' });
  await org.admin.post(`/conversations/${chat.id}/messages`, { text: 'Not theirs', clientId: '1' });
  await jobsFinished();
  return { org, host, person, post, signature };
}

it("exports a person's own data and files from every organization, and nobody else's", async () => {
  const { org, person } = await addBusyPerson('Quentin');
  const files = await unzip(await person.post('/me/export'));
  const account = JSON.parse(files['account.json']);
  assert.deepEqual([account.profile.email, account.invites.length], [person.email, 1]);
  assert.deepEqual(
    account.memberships.map(({ organization, groups }) => [organization, groups]),
    [
      ['Home', ['Crew']],
      ['Client/..', ['Cleaning']],
    ],
  );
  const paths = Object.keys(files);
  assert.ok(paths.includes('avatar.webp'));
  assert.equal(String(files[paths.find((path) => path.endsWith('/rota.txt'))]), 'My rota');
  const everything = Object.values(files).join('\n');
  for (const own of ['post', 'comment', 'task', 'answer', 'article', 'message'])
    assert.ok(everything.includes(`My ${own}`), own);
  for (const foreign of ['Not theirs', org.admin.email, '$argon2'])
    assert.ok(!everything.includes(foreign), foreign);
});

it('keeps from a former member what others have since written into their items', async () => {
  const org = await server.addOrganization();
  const max = await org.addPerson('Max', { role: 'admin' });
  const audience = { allOrg: true };
  const fields = [{ type: 'yesNo', label: 'Locked?' }];
  const fileUrl = (await max.upload('plan.txt', 'Plan')).url;
  const create = async (path, body) => `${path}/${(await max.post(path, { audience, ...body })).id}`;
  const paths = [
    await create('/news', { title: 'Own article', status: 'published' }),
    await create('/tasks', { title: 'Own task', audience: { userIds: [org.admin.id] } }),
    await create('/forms', { title: 'Own form', fields, status: 'published' }),
    await create('/documents', { title: 'Own document', fileUrl }),
  ];
  const exported = async () => Object.values(await unzip(await max.post('/me/export'))).join();

  await org.admin.patch(`/members/${max.id}`, { status: 'deactivated' });
  const untouched = await exported();
  for (const kind of ['article', 'task', 'form']) assert.ok(untouched.includes(`Own ${kind}`), kind);

  await org.admin.post(`/members/${max.id}/takeover`);
  for (const path of paths) await org.admin.patch(path, { title: 'Door code 4711' });
  const later = await exported();
  assert.equal(later.match(/Door code/g), null);
  assert.match(later, /Own article/);
  for (const path of paths) assert.ok(later.includes(path.split('/').at(-1)), path);

  await org.admin.patch(`/members/${max.id}`, { status: 'active' });
  assert.match(await exported(), /Door code/);
});

it('lets a person correct their name, for every organization at once', async () => {
  const [shop, clinic] = [await server.addOrganization(), await server.addOrganization()];
  const mia = await shop.addPerson('Mia Mayer');
  await clinic.addPerson('Mia Mayer', { email: mia.email });
  await mia.patch('/me', { displayName: 'Mia Meyer' });
  for (const { admin } of [shop, clinic]) {
    const { items } = await admin.get('/members');
    assert.equal(items.find(({ userId }) => userId === mia.id).displayName, 'Mia Meyer');
  }
});

describe('deleting an account', () => {
  it('leaves name and address in no table, file or mail, and the content to a former member', async () => {
    const { org, host, person, post, signature } = await addBusyPerson('Zebulon');
    const filesBefore = await storedFiles();
    const before = await placesHolding('zebulon');
    for (const place of ['public.users', 'public.invites', 'public.memberships', 'outbox'])
      assert.match(before.join(), new RegExp(place));

    await assert.rejects(person.post('/me/deletion', { password: 'wrong' }), { code: 'WRONG_PASSWORD' });
    await person.post('/me/deletion', { password: PASSWORD });
    await assert.rejects(person.get('/me'), { status: 401 });
    await assert.rejects(server.stranger.post('/auth/sign-in', { email: person.email, password: PASSWORD }), {
      status: 401,
    });
    await jobsFinished();

    assert.deepEqual(await placesHolding('zebulon'), []);
    const filesAfter = await storedFiles();
    const removed = filesBefore.filter((file) => !filesAfter.includes(file)).join();
    for (const file of ['avatar-', signature.url.split('/').at(-1)]) assert.ok(removed.includes(file), file);
    const { text, author, media } = await org.admin.get(`/posts/${post.id}`);
    assert.deepEqual([text, author.former, author.displayName], ['My post', true, null]);
    assert.equal(String(await org.admin.get(media[0].url)), 'My rota');
    assert.deepEqual((await host.admin.get('/partners')).items, []);
    await assert.rejects(org.admin.patch(`/members/${person.id}`, { status: 'active' }), {
      code: 'MEMBER_ERASED',
    });
  });

  it('waits until the last admin has handed over', async () => {
    const org = await server.addOrganization('Needs me');
    await assert.rejects(org.admin.post('/me/deletion', { password: PASSWORD }), {
      status: 409,
      reason: /Needs me/,
    });
    await org.addPerson('Next', { role: 'admin' });
    await org.admin.post('/me/deletion', { password: PASSWORD });
  });
});

it("lists a person's sign-ins, and ends only their own", async () => {
  const org = await server.addOrganization();
  const credentials = { email: org.admin.email, password: PASSWORD };
  const tablet = server.actAs(
    await server.stranger.post('/auth/sign-in', credentials, { 'user-agent': 'Tablet' }),
  );
  const { items } = await org.admin.get('/me/sessions');
  assert.deepEqual(
    items.map(({ userAgent, current }) => [userAgent, current]),
    [
      ['Tablet', false],
      ['', true],
    ],
  );
  await assert.rejects((await org.addPerson('Mia')).delete(`/me/sessions/${items[0].id}`), { status: 404 });
  await org.admin.delete(`/me/sessions/${items[0].id}`);
  await assert.rejects(tablet.get('/me'), { status: 401 });
});

it('logs what admins do by ids, and shows it to admins only', async () => {
  const org = await server.addOrganization();
  const max = await org.addPerson('=Xaver', { role: 'manager' });
  const group = await org.addGroup('Xanadu');
  await org.admin.patch(`/groups/${group.id}`, { name: 'Xanten' });
  await org.admin.patch(`/members/${max.id}`, { groupIds: [group.id] });
  await org.admin.patch('/organization', { name: 'Xenon', readTracking: 'named' });
  await org.admin.post('/invites', { email: 'xavier@example.test' });

  assert.match(String(await org.admin.get('/audit/export')), /Ada Admin,.*,member\.changed,'=Xaver,/);
  const { items } = await org.admin.get('/audit');
  const actions = [
    'audit.exported',
    'invite.sent',
    'organization.changed',
    'member.changed',
    'group.changed',
    'group.created',
  ];
  assert.deepEqual(
    items.map(({ action }) => action),
    [...actions, 'organization.created'],
  );
  assert.equal((await org.admin.get('/audit?area=group')).items.length, 2);
  assert.doesNotMatch(
    JSON.stringify((await pool.query('select * from audit_entries where org_id = $1', [org.id])).rows),
    /x(av|an|en)/i,
  );
  await assert.rejects(max.get('/audit'), { status: 403 });
});
