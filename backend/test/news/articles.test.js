import assert from 'node:assert/strict';
import { test } from 'node:test';
import { picture } from '#testing/pictures.js';
import { useServer } from '#testing/server.js';

const server = await useServer();
const EVERYONE = { allOrg: true };
const titles = async (person, query = '') =>
  (await person.get(`/news?${query}`)).items.map(({ title }) => title);
const badge = async (person) => (await person.get('/me/memberships')).items[0].unread.news;

async function newsroom() {
  const org = await server.addOrganization();
  const store = await org.addGroup('Store 12');
  const manager = await org.addPerson('Morgan', { role: 'manager' });
  const member = await org.addPerson('Mia', { groupIds: [store.id] });
  const publish = (title, fields) =>
    manager.post('/news', { title, body: 'Body', status: 'published', audience: EVERYONE, ...fields });
  return { org, store, manager, member, publish };
}

test('an article is read by its audience and its owners, and by no one else', async () => {
  const { org, store, manager, member, publish } = await newsroom();
  const suppliers = await org.addGroup('Suppliers', { kind: 'partner' });
  const partner = await org.addPerson('Pat', { role: 'partner', groupIds: [suppliers.id] });
  const elsewhere = (await server.addOrganization()).admin;
  const socket = await member.connect();
  const { id } = await publish('For the store', { audience: { groupIds: [store.id] }, pinned: true });
  await publish('For all staff');
  const draft = await manager.post('/news', { title: 'Draft', audience: EVERYONE });

  assert.equal((await socket.next('inbox:new')).id, id);
  assert.deepEqual(await titles(member), ['For the store', 'For all staff']);
  assert.deepEqual(await titles(org.admin, 'q=for'), ['For all staff']);
  assert.deepEqual(await titles(partner), []);
  assert.deepEqual(await titles(manager, 'status=draft'), ['Draft']);
  assert.deepEqual(await titles(org.admin, 'status=draft'), []);
  await assert.rejects(member.get(`/news/${draft.id}`), { status: 404 });
  for (const outsider of [org.admin, elsewhere]) {
    for (const path of [
      '',
      '/reach',
      '/reach/breakdown',
      '/reach/export',
      '/coverage',
      '/revisions',
      '/acknowledgements',
    ]) {
      await assert.rejects(outsider.get(`/news/${id}${path}`), { status: 404 });
    }
  }
  await assert.rejects(partner.post(`/news/${id}/read`), { status: 404 });
  await assert.rejects(member.patch(`/news/${id}`, { title: 'Mine' }), { status: 403 });

  const shared = await publish('For suppliers', { audience: { allOrg: true, groupIds: [suppliers.id] } });
  const seen = await partner.get(`/news/${shared.id}`);
  assert.deepEqual(
    ['audience', 'reach', 'editor'].filter((key) => key in seen),
    [],
  );
});

test('the list pages through what awaits acknowledgement, the pinned and the rest, in one statement', async () => {
  const { member, publish } = await newsroom();
  const policy = await publish('Policy', { requiresAck: true });
  await publish('Pinned', { pinned: true });
  await publish('Older');
  await publish('Newer');
  const paged = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await member.get(`/news?limit=1${cursor && `&cursor=${cursor}`}`);
    paged.push(...page.items);
    cursor = page.nextCursor;
  }
  assert.deepEqual(
    paged.map(({ title }) => title),
    ['Policy', 'Pinned', 'Newer', 'Older'],
  );
  assert.ok(paged.every((card) => !('body' in card)));
  const statements = await server.statementsDuring(() => member.get('/news'));
  assert.equal(statements.filter((text) => text.includes('article')).length, 1);

  await member.post(`/news/${policy.id}/ack`);
  assert.deepEqual(await titles(member), ['Pinned', 'Newer', 'Older', 'Policy']);
});

test('a read counts once, and the badge follows reads and archiving', async () => {
  const { manager, member, publish } = await newsroom();
  const [first, second] = [await publish('First'), await publish('Second')];
  assert.deepEqual([await badge(member), await badge(manager)], [2, 0]);
  await Promise.all([member, member, manager].map((person) => person.post(`/news/${first.id}/read`)));
  assert.deepEqual(await titles(member, 'unread=true'), ['Second']);
  assert.deepEqual((await manager.get(`/news/${first.id}`)).reach, {
    recipients: 2,
    read: 1,
    acknowledged: 0,
  });

  await manager.patch(`/news/${second.id}`, { status: 'archived' });
  assert.equal(await badge(member), 0);
  assert.deepEqual(
    [await titles(manager), await titles(manager, 'status=archived')],
    [['First'], ['Second']],
  );
  await assert.rejects(member.get(`/news/${second.id}`), { status: 404 });
  await assert.rejects(manager.patch(`/news/${first.id}`, { status: 'draft' }), { status: 409 });
  await assert.rejects(manager.delete(`/news/${first.id}`), { status: 409 });
});

test('readers get their language and script, and search ignores language, case and accents', async () => {
  const { org, member, publish } = await newsroom();
  const translations = {
    de: { title: 'Öffnungszeiten', body: 'Große **Änderung**' },
    'zh-Hans': { title: '时间' },
  };
  const { id } = await publish('Opening hours', { translations });
  for (const [language, shown] of [
    ['de-AT', 'de'],
    ['zh-CN', 'zh-Hans'],
    ['zh-TW', 'en'],
  ]) {
    const reader = await org.addPerson(language, { language });
    const [card] = (await reader.get('/news')).items;
    const article = await reader.get(`/news/${id}`);
    assert.deepEqual([card.shownLanguage, article.shownLanguage, article.language], [shown, shown, 'en']);
    assert.equal(card.title, article.translations[shown]?.title ?? 'Opening hours');
  }
  assert.deepEqual(await titles(member, 'q=GROSSE+anderung'), ['Opening hours']);
  assert.deepEqual(await titles(member, 'q=%25'), []);
});

test('of two saves from one version the second is refused, but a repeat is not', async () => {
  const { org, manager } = await newsroom();
  const { id, version } = await manager.post('/news', { title: 'Draft', coOwnerIds: [org.admin.id] });
  const save = (person) => person.patch(`/news/${id}`, { version, title: `By ${person.name}` });
  const results = await Promise.allSettled([save(manager), save(org.admin)]);
  assert.deepEqual(results.map(({ reason }) => reason?.code).sort(), ['ARTICLE_EDIT_CONFLICT', undefined]);
  const repeated = await save(results[0].value ? manager : org.admin);
  assert.deepEqual([repeated.version, repeated.revision], [version + 1, 1]);
});

test('a material edit asks again and keeps the earlier record', async () => {
  const { org, manager, publish } = await newsroom();
  const reader = await org.addPerson('=Zofia', { language: 'pl' });
  const { id } = await publish('Policy', { requiresAck: true, translations: { pl: { title: 'Zasady' } } });
  await reader.post(`/news/${id}/ack`);
  await manager.patch(`/news/${id}`, { body: 'Typo mended' });
  assert.equal((await reader.get(`/news/${id}`)).awaitsAck, false);

  await manager.patch(`/news/${id}`, { body: 'New rule', material: true });
  const { awaitsAck, acknowledgedBefore, translationOutdated } = await reader.get(`/news/${id}`);
  assert.deepEqual([awaitsAck, acknowledgedBefore, translationOutdated], [true, true, true]);
  assert.deepEqual(await manager.get(`/news/${id}/reach`), { recipients: 3, read: 1, acknowledged: 0 });
  await assert.rejects(reader.post(`/news/${id}/ack`, { revision: 2 }), { code: 'ARTICLE_CHANGED' });
  await reader.post(`/news/${id}/ack`, { revision: 3, language: 'en' });

  const { items } = await manager.get(`/news/${id}/acknowledgements`);
  assert.deepEqual(
    items.map(({ revision, language, superseded }) => [revision, language, superseded]),
    [
      [1, 'pl', true],
      [3, 'en', false],
    ],
  );
  const revisions = (await manager.get(`/news/${id}/revisions`)).items;
  assert.deepEqual(
    revisions.map(({ body, material }) => [body, material]),
    [
      ['New rule', true],
      ['Typo mended', false],
      ['Body', false],
    ],
  );
  const csv = String(await manager.get(`/news/${id}/acknowledgements/export`));
  assert.match(csv, /'=Zofia,,Acknowledged an earlier revision,.*,1,pl,1,No\r\n'=Zofia,,Acknowledged,/);
  assert.match(csv, /Mia,Store 12,Pending/);
});

test('a scheduled article waits for its time, and for an active steward', async (t) => {
  t.after(() => server.setClock());
  const { org, manager, member, publish } = await newsroom();
  const publishAt = new Date(Date.now() + 3600_000).toISOString();
  await publish('Later', { status: 'scheduled', publishAt, pinned: true });
  await server.runJob('publish-due-articles');
  assert.deepEqual(await titles(member), []);

  await org.admin.patch(`/members/${manager.id}`, { status: 'deactivated' });
  server.setClock(publishAt);
  await server.runJob('publish-due-articles');
  assert.deepEqual(await titles(member), []);

  await org.admin.post(`/members/${manager.id}/takeover`);
  await server.runJob('publish-due-articles');
  assert.deepEqual(await titles(member), ['Later']);
});

test('cover, pictures and attachments are readable for as long as the article is', async () => {
  const { manager, member, publish } = await newsroom();
  const [cover, inline] = [
    await manager.upload('a.png', await picture()),
    await manager.upload('b.png', await picture()),
  ];
  const file = await manager.upload('notes.txt', 'notes');
  const body = `![](${inline.url}) ![](https://example.test/pixel.png)`;
  const { id, images } = await publish('With files', { cover, body, attachments: [file] });
  assert.deepEqual(images, [inline]);
  for (const { url } of [cover, inline, file]) await member.get(url);

  await manager.patch(`/news/${id}`, { status: 'archived' });
  await assert.rejects(member.get(inline.url), { status: 404 });
  const privateFile = await member.upload('mine.png', await picture());
  await assert.rejects(publish('Borrowed', { body: `![](${privateFile.url})` }), { status: 400 });
});

test('bad input names its field and stores nothing', async () => {
  const { manager, publish } = await newsroom();
  const cases = [
    ['title', { title: ' ' }],
    ['body', { body: 'x'.repeat(40_001) }],
    ['language', { language: 'en_US!' }],
    ['translations', { translations: { 'not a tag': { title: 'x' } } }],
    ['translations', { translations: { en: { title: 'x' } } }],
    ['translations', { translations: 'de' }],
    ['translations.de.title', { translations: { de: { body: 'x' } } }],
    ['audience', { audience: {} }],
    ['publishAt', { status: 'scheduled', publishAt: '2020-01-01T00:00:00Z' }],
    ['publishAt', { publishAt: '2999-01-01T00:00:00Z' }],
    ['cover', { cover: { url: 'https://example.test/a.png' } }],
  ];
  for (const [field, fields] of cases) {
    await assert.rejects(
      publish('Title', fields),
      (error) => error.status === 400 && field in error.fields,
      field,
    );
  }
  assert.deepEqual([await titles(manager), await titles(manager, 'status=draft')], [[], []]);
});

test('an unread article is counted however many came after it, and the badge stops at 100', async () => {
  const { member, publish } = await newsroom();
  await publish('Old');
  const { id } = await publish('Recent');
  await member.post(`/news/${id}/read`);
  const run = (statement) => server.runtime.database.pool.query(statement);
  const copy = (table, key) => `${table}_copies as (insert into ${table}
    select copied.* from ${table} t, copies, jsonb_populate_record(t, jsonb_build_object('${key}', copies.id)) copied
    where t.${key} = '${id}')`;
  await run(`with copies as (select gen_random_uuid() as id from generate_series(1, 250)), ${copy('items', 'id')},
    ${copy('articles', 'id')}, ${copy('audience_rows', 'item_id')}, ${copy('article_reads', 'article_id')} select`);

  assert.equal(await badge(member), 1);
  assert.deepEqual(await titles(member, 'unread=true'), ['Old']);
  await run(`delete from article_reads where user_id = '${member.id}'`);
  assert.equal(await badge(member), 100);
});

test('a co-owner can step down from an article that they then cannot read', async () => {
  const { org, manager } = await newsroom();
  const path = `/news/${(await manager.post('/news', { title: 'Draft', coOwnerIds: [org.admin.id] })).id}`;
  assert.equal((await org.admin.patch(path, { coOwnerIds: [] })).canManage, false);
  await assert.rejects(org.admin.get(path), { status: 404 });
});
