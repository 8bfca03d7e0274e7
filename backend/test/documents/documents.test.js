import assert from 'node:assert/strict';
import { it } from 'node:test';
import { exportPerson } from '#services/documents/hooks.js';
import { inOrganization } from '#services/shared/context.js';
import { useServer } from '#testing/server.js';

const server = await useServer();
const org = await server.addOrganization();
const { admin } = org;
const store = await org.addGroup('Store 12');
const cleaners = await org.addGroup('Cleaners', { kind: 'partner' });
const mia = await org.addPerson('Mia Member', { groupIds: [store.id] });
const manager = await org.addPerson('Max Manager', { role: 'manager' });
const pat = await org.addPerson('Pat Partner', { role: 'partner', groupIds: [cleaners.id] });

async function shelve(folder, title, audience = { allOrg: true }, by = admin) {
  const { url } = await by.upload('guide.txt', title);
  return by.post('/documents', { folder, title, fileUrl: url, audience });
}
const titles = async (person, query = '') =>
  (await person.get(`/documents?${query}`)).items.map(({ title }) => title);
const folders = async (person) => (await person.get('/documents/folders')).items;

await shelve('Sécurité', 'Fire plan');
await shelve('Sécurité', 'Évacuation', { groupIds: [store.id] });
await shelve('Cleaning', 'Keys, 100%', { groupIds: [cleaners.id] });
await shelve(undefined, 'Handbook');

it('lists, folders and search hold only what the caller can read', async () => {
  assert.deepEqual(await titles(mia), ['Évacuation', 'Fire plan', 'Handbook']);
  assert.deepEqual(await titles(manager, 'folder=S%C3%A9curit%C3%A9'), ['Fire plan']);
  assert.deepEqual(await titles(mia, 'folder='), ['Handbook']);
  assert.deepEqual(await titles(mia, 'q=SECURITE+evac'), ['Évacuation']);
  assert.deepEqual(await titles(admin, 'q=%25'), ['Keys, 100%']);
  assert.deepEqual(await titles(pat, 'q=fire'), []);
  assert.deepEqual(await folders(manager), [{ name: 'Sécurité', count: 1 }]);
  assert.deepEqual(await folders(pat), [{ name: 'Cleaning', count: 1 }]);
  assert.equal((await pat.get('/documents')).items[0].audience, undefined);
  assert.deepEqual(await titles((await server.addOrganization('Elsewhere')).admin), []);
});

it('lists and folders come in pages', async () => {
  const { nextCursor } = await mia.get('/documents?limit=2');
  assert.deepEqual(await titles(mia, `cursor=${nextCursor}`), ['Handbook']);
  const first = await admin.get('/documents/folders?limit=1');
  const rest = await admin.get(`/documents/folders?cursor=${first.nextCursor}`);
  assert.deepEqual(
    [...first.items, ...rest.items].map(({ name }) => name),
    ['Cleaning', 'Sécurité'],
  );
});

it('any admin, and no one else, replaces, readdresses and deletes a document', async () => {
  const author = await org.addPerson('Abe Admin', { role: 'admin' });
  const first = await shelve('Rotas', 'Rota', { groupIds: [store.id] }, author);
  const path = `/documents/${first.id}`;
  await admin.patch(`/members/${author.id}`, { role: 'manager' });
  assert.equal((await author.get(path)).canManage, false);
  await assert.rejects(author.patch(path, { title: 'Mine' }), { status: 403 });
  await assert.rejects(mia.delete(path), { status: 403 });
  await assert.rejects(shelve('', 'Mine', undefined, manager), { status: 403 });

  const { url } = await admin.upload('rota.txt', 'Second');
  const second = await admin.patch(path, { fileUrl: url });
  assert.deepEqual([second.folder, second.title, second.file.name], ['Rotas', 'Rota', 'rota.txt']);
  assert.equal(String(await mia.get(second.fileUrl)), 'Second');
  await assert.rejects(mia.get(first.fileUrl), { status: 404 });

  await admin.patch(path, { folder: '', audience: { userIds: [pat.id] } });
  for (const gone of [path, url]) await assert.rejects(mia.get(gone), { status: 404 });
  assert.equal((await pat.get(path)).folder, '');
  const held = await inOrganization(server.runtime, org.id, (ctx) => exportPerson(ctx, author.id));
  assert.deepEqual(
    held.documents.map(({ title }) => title),
    ['Rota'],
  );

  await admin.delete(path);
  for (const gone of [path, url]) await assert.rejects(pat.get(gone), { status: 404 });
});

it('bad input is refused by its field', async () => {
  const { url } = await admin.upload('a.txt', 'a');
  const good = { title: 'Good', fileUrl: url, audience: { allOrg: true } };
  const mistakes = {
    title: ' ',
    folder: 'x'.repeat(121),
    fileUrl: 'https://example.test/a.pdf',
    audience: {},
  };
  for (const [field, value] of Object.entries(mistakes)) {
    await assert.rejects(
      admin.post('/documents', { ...good, [field]: value }),
      ({ fields }) => field in fields,
    );
  }
  const longest = await admin.post('/documents', {
    ...good,
    title: 'ﷺ'.repeat(200),
    folder: 'ﷺ'.repeat(120),
  });
  await admin.delete(`/documents/${longest.id}`);
});
