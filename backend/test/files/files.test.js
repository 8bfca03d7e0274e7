import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import sharp from 'sharp';
import { LIMITS } from '#domain/limits.js';
import { newId } from '#core/ids.js';
import { holdFiles } from '#services/files/holding.js';
import { createItem, removeItem } from '#services/items/items.js';
import { loadActor } from '#services/shared/callers.js';
import { inOrganization } from '#services/shared/context.js';
import { picture } from '#testing/pictures.js';
import { useServer } from '#testing/server.js';

const server = await useServer();
const org = await server.addOrganization();
const store = await org.addGroup('Store 12');
const suppliers = await org.addGroup('Suppliers', { kind: 'partner' });
const manager = await org.addPerson('Mona', { role: 'manager' });
const reader = await org.addPerson('Rita', { groupIds: [store.id] });
const outsider = await org.addPerson('Otto');
const partner = await org.addPerson('Pat', { role: 'partner', groupIds: [suppliers.id] });
const foreigner = (await server.addOrganization('Other')).admin;

const as = (person, work) =>
  inOrganization(server.runtime, org.id, async (ctx) =>
    work({ ...ctx, actor: await loadActor(ctx, person.id) }),
  );

const attach = (person, references, groupIds = [store.id]) =>
  as(person, async (ctx) => {
    const audience = { allOrg: false, groupIds, userIds: [] };
    const item = await createItem(ctx, { id: newId(), kind: 'sample', audience, live: true });
    await holdFiles(ctx, { kind: 'item', id: item.id }, references);
    return item;
  });

const statusOf = async (person, url) => (await person.raw('GET', url)).status;
const text = Buffer.from('Lot 4711');

test('an upload keeps its name and bytes, and is typed by its content', async () => {
  const bytes = Buffer.from('%PDF-1.4\n%%EOF');
  const file = await manager.upload('Rückruf قائمة.jpg', bytes, 'image/jpeg');
  assert.deepEqual([file.name, file.mime, file.sizeBytes], ['Rückruf قائمة.jpg', 'application/pdf', 14]);
  assert.deepEqual(await manager.get(file.url), bytes);
});

test('nothing is served so that a browser would run it', async () => {
  for (const [name, content] of [
    ['page.html', '<!doctype html><script>alert(1)</script>'],
    ['logo.svg', '<?xml version="1.0"?><svg xmlns="http://www.w3.org/2000/svg" onload="alert(1)"/>'],
  ]) {
    const { url } = await manager.upload(name, Buffer.from(content), 'text/html');
    const { headers } = await manager.raw('GET', url);
    assert.equal(headers['content-type'], 'application/octet-stream');
    assert.match(headers['content-disposition'], /^attachment/);
  }
});

const sidewaysPhotoWithPlace = async () =>
  sharp(await picture(1600, 1200))
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '53/1 33/1 0/1' } })
    .jpeg()
    .toBuffer();

test('a photo is turned upright, loses its metadata and gains a thumbnail', async () => {
  const file = await manager.upload('shelf.jpg', await sidewaysPhotoWithPlace());
  const stored = await sharp(await manager.get(file.url)).metadata();
  assert.deepEqual([stored.width, stored.height, stored.exif, file.width], [1200, 1600, undefined, 1200]);
  assert.equal((await sharp(await manager.get(file.thumbnailUrl)).metadata()).height, 720);
});

test('an avatar loses its metadata too', async () => {
  const person = await org.addPerson('Ava');
  const { avatarUrl } = await person.upload(
    'me.jpg',
    await sidewaysPhotoWithPlace(),
    'image/jpeg',
    '/me/avatar',
    'PUT',
  );
  assert.equal((await sharp(await person.get(avatarUrl)).metadata()).exif, undefined);
});

test('25 MB is accepted, and one byte more is refused by name, leaving nothing behind', async () => {
  const atLimit = Buffer.alloc(LIMITS.fileBytes, 'a');
  assert.equal((await manager.upload('big.txt', atLimit)).sizeBytes, LIMITS.fileBytes);
  for (const extra of [1, 2 ** 20]) {
    const tooLarge = Buffer.alloc(LIMITS.fileBytes + extra, 'a');
    await assert.rejects(manager.upload('big.txt', tooLarge), { status: 413, reason: /25 MB/ });
  }
  assert.deepEqual(await readdir(join(server.runtime.config.dataDir, 'incoming')), []);
});

test('an empty, damaged, missing or cut-off upload is a 400', async () => {
  await assert.rejects(manager.upload('a.txt', Buffer.alloc(0)), { status: 400, reason: /empty/ });
  const damaged = (await picture()).subarray(0, 100);
  await assert.rejects(manager.upload('a.png', damaged), { status: 400, reason: /cannot be read/ });
  await assert.rejects(manager.post('/files', { file: 'a' }), { status: 400, reason: /Choose a file/ });
  const cutOff = Buffer.from('--b\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\nabc');
  for (const type of ['multipart/form-data; boundary=b', 'multipart/form-data']) {
    await assert.rejects(manager.post('/files', cutOff, { 'content-type': type }), { status: 400 });
  }
});

test('a repeated upload gives the same file', async () => {
  const send = () => manager.upload('a.txt', text, 'text/plain', '/files?clientId=once');
  assert.equal((await send()).url, (await send()).url);
});

test('a file is read through the item that holds it, for as long as that is readable', async () => {
  const file = await manager.upload('shelf.png', await picture());
  assert.equal(await statusOf(reader, file.url), 404);
  const item = await attach(manager, [file]);
  for (const url of [file.url, file.thumbnailUrl]) {
    const people = [reader, outsider, partner, org.admin, foreigner, server.stranger];
    const statuses = await Promise.all(people.map((person) => statusOf(person, url)));
    assert.deepEqual(statuses, [200, 404, 404, 404, 404, 401]);
  }
  await as(manager, (ctx) => removeItem(ctx, item));
  assert.equal(await statusOf(reader, file.url), 404);
});

test('only a file that one can read can be attached', async () => {
  const secret = await outsider.upload('secret.txt', text);
  const foreign = await foreigner.upload('foreign.txt', text);
  for (const reference of [secret, foreign, { url: 'https://example.test/a.png' }]) {
    await assert.rejects(attach(manager, [reference]), { code: 'INVALID_INPUT' });
  }
  const shared = await manager.upload('shared.txt', text);
  await attach(manager, [shared]);
  await attach(reader, [{ url: server.url + shared.url }]);
});

test('files that nothing holds are deleted: released ones at once, unused ones after a month', async (t) => {
  const [held, released, unused] = await Promise.all([1, 2, 3].map(() => manager.upload('a.txt', text)));
  const item = await attach(manager, [held, released]);
  await as(manager, (ctx) => holdFiles(ctx, { kind: 'item', id: item.id }, [held]));
  const statuses = () => Promise.all([held, released, unused].map(({ url }) => statusOf(manager, url)));

  const { storage } = server.runtime;
  const { remove } = storage;
  const removedKey = new Promise((resolve) =>
    t.mock.method(storage, 'remove', async (key) => {
      await remove(key);
      if (key.endsWith(released.url.slice(-36))) resolve(key);
    }),
  );
  await server.runJob('sweep-files');
  assert.deepEqual(await statuses(), [200, 404, 200]);
  await assert.rejects(storage.get(await removedKey), { code: 'ENOENT' });

  server.setClock(Date.now() + 31 * 24 * 3600_000);
  await server.runJob('sweep-files');
  server.setClock();
  assert.deepEqual(await statuses(), [200, 404, 404]);
});

test('an avatar is for those who may know the person', async () => {
  const author = await org.addPerson('Ava', { role: 'manager' });
  const setAvatar = (bytes) => author.upload('me.png', bytes, 'image/png', '/me/avatar', 'PUT');
  const { avatarUrl } = await setAvatar(await picture());
  const statuses = () => Promise.all([outsider, partner, foreigner].map((one) => statusOf(one, avatarUrl)));
  assert.deepEqual(await statuses(), [200, 404, 404]);
  await attach(author, [], [suppliers.id]);
  assert.deepEqual(await statuses(), [200, 200, 404]);

  await assert.rejects(setAvatar(text), { status: 400, reason: /picture/ });
  assert.equal((await author.delete('/me/avatar')).avatarUrl, null);
  assert.deepEqual(await statuses(), [404, 404, 404]);
});
