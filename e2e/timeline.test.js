import assert from 'node:assert/strict';
import { picture } from '#testing/pictures.js';
import { chooseFile } from './support/gestures.js';
import {
  assertAccessible,
  fill,
  press,
  screenshot,
  see,
  seeNo,
  setOnline,
  test,
  useApp,
} from './support/index.js';

const { server, open } = await useApp();
const PARTNERS_READ = 'Partners outside your organization will read this.';

async function check(page, name) {
  await assertAccessible(page);
  await screenshot(page, `timeline-${name}`);
}

async function storeWithPeople() {
  const org = await server.addOrganization('Nordmarkt');
  const store = await org.addGroup('Store 12');
  const join = (name, role) => org.addPerson(name, { role, groupIds: [store.id] });
  return {
    org,
    store,
    manager: await join('Max Manager', 'manager'),
    mia: await join('Mia Member', 'member'),
  };
}

test('a member shares the first post with a file, and a colleague likes it and comments', async () => {
  const { manager, mia } = await storeWithPeople();
  const [page, desk] = await Promise.all([open(mia), open(manager, { size: 'desk' })]);
  await see(page, 'Nothing here yet. Share the first post.');
  await press(page, 'New post');
  await press(page, 'Share');
  await see(page, 'Write something, or add a file.');
  await fill(page, 'Your post', 'Here is next week’s rota.');
  await chooseFile(page, 'Choose file', {
    name: 'rota.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from('Monday'),
  });
  await see(page, '1 KB');
  await check(page, 'composer');
  await press(page, 'Share');
  await see(page, 'Like');

  await see(desk, 'rota.txt');
  await press(desk, 'Like', 'checkbox');
  await press(desk, 'Comment');
  await fill(desk, 'Write a comment', 'Thank you!');
  await press(desk, 'Send');
  await see(desk, '1 comment');
  await seeNo(desk, 'Sending…');
  await check(desk, 'desk');
  await see(page, '1 like');
  await press(page, 'Here is next week’s rota.');
  await see(page, 'Thank you!');
});

test('a post begun offline outlasts a restart, and is shared with a photo', async () => {
  const { mia } = await storeWithPeople();
  const page = await open(mia, { path: '/posts/new' });
  await fill(page, 'Your post', 'The new display');
  await setOnline(page, false);
  await see(page, /^You are offline. What you write is kept/);
  await setOnline(page, true);
  await page.reload();
  await chooseFile(page, 'Choose photo', {
    name: 'display.png',
    mimeType: 'image/png',
    buffer: await picture(),
  });
  await see(page, /^\d+ KB$/);
  await press(page, 'Share');
  await page
    .getByRole('button', { name: /^View display/ })
    .locator('img')
    .waitFor();
  await see(page, 'The new display');
  await press(page, 'New post');
  assert.equal(await page.getByLabel('Your post').inputValue(), '');
});

test("others' likes and votes reach an open timeline, and a poll's closing time is in the reader's words", async () => {
  const { org, manager, mia } = await storeWithPeople();
  const ballot = { options: [{ text: 'Tea' }, { text: 'Coffee' }], closesAt: '2100-01-01T00:00Z' };
  const { id, poll } = await manager.post('/posts', {
    text: 'Drinks?',
    audience: { allOrg: true },
    poll: ballot,
  });
  const page = await open(mia);
  await page.clock.install();
  await page.reload();
  await see(page, '0 voters');
  await org.admin.put(`/posts/${id}/vote`, { optionIds: [poll.options[0].id] });
  await org.admin.put(`/posts/${id}/like`);
  await page.clock.fastForward(20_000);
  await see(page, '1 voter');
  await see(page, '1 like');

  const german = await open(manager, { path: '/posts/new', language: 'de' });
  await press(german, 'Umfrage', 'tab');
  await german.locator('input[type=datetime-local]').fill('2090-03-28T18:30');
  await see(german, 'Di., 28. März 2090, 18:30');
});

test('acceptance check 8: a vote after the closing time is refused, and the final results show', async (t) => {
  t.after(() => server.setClock());
  const { manager, mia } = await storeWithPeople();
  const composer = await open(manager, { path: '/posts/new' });
  await press(composer, 'Poll', 'tab');
  await fill(composer, 'Question', 'Where do we celebrate?');
  await fill(composer, 'Option 1', 'Lake');
  await fill(composer, 'Option 2', 'Lake');
  await press(composer, 'Share');
  await see(composer, 'Each option needs its own text.');
  await fill(composer, 'Option 2', 'Rooftop');
  await check(composer, 'poll-composer');
  await press(composer, 'Share');
  await see(composer, '0 voters');
  const [{ id, poll }] = (await manager.get('/posts')).items;
  await manager.put(`/posts/${id}/vote`, { optionIds: [poll.options[0].id] });

  const page = await open(mia);
  await see(page, '1 voter');
  await check(page, 'poll');
  server.setClock(poll.closesAt);
  await press(page, 'Rooftop 0%', 'radio');
  await see(page, 'This poll has closed. Its results are final.');
  await see(page, 'Final results');
  await see(page, '1 voter');
  for (const name of ['Lake 100%', 'Rooftop 0%']) {
    await page.getByRole('radio', { name, disabled: true, checked: false }).waitFor();
  }
  await check(page, 'poll-closed');
  assert.deepEqual((await mia.get(`/posts/${id}`)).poll.myOptionIds, []);
});

test('partners are marked, staff are told when they read along, and a guest gets no dead end', async () => {
  const { org, manager, mia } = await storeWithPeople();
  const cleaners = await org.addGroup('Cleaners', { kind: 'partner' });
  const pat = await org.addPerson('Pat Partner', { role: 'partner', groupIds: [cleaners.id] });
  const audience = { allOrg: true, groupIds: [cleaners.id] };
  const { id } = await manager.post('/posts', { text: 'Deep clean on Sunday.', audience });
  await mia.post(`/posts/${id}/comments`, { text: 'Staff talk' });

  const guest = await open(pat, { path: `/posts/${id}` });
  await see(guest, 'No comments yet. Write the first.');
  await fill(guest, 'Write a comment', 'We start at six.');
  await press(guest, 'Send');
  await see(guest, '1 comment');

  const page = await open(manager, { path: `/posts/${id}` });
  for (const text of ['Staff talk', 'We start at six.', 'External', PARTNERS_READ]) await see(page, text);
  await check(page, 'comments');

  const visitor = await open(await org.addPerson('Vic Visitor', { role: 'partner' }));
  await see(visitor, 'Nothing here yet. Posts that are shared with you appear here.');
  assert.equal(await visitor.getByRole('button', { name: 'New post' }).count(), 0);
});
