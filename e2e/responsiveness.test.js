import assert from 'node:assert/strict';
import { FORM_LIMITS } from '#domain/forms/fields.js';
import { fill, openTab, press, see, seeNo, test, useApp } from './support/index.js';

const EVERYONE = { allOrg: true };

const { server, open } = await useApp();

async function addMember() {
  const org = await server.addOrganization();
  return { admin: org.admin, mia: await org.addPerson('Mia Member') };
}

test('a like, a tick and a sent message show while the server has answered none of them', async () => {
  const { admin, mia } = await addMember();
  await admin.post('/posts', { text: 'Good morning', audience: EVERYONE });
  const checklist = [{ text: 'Clear the shelf', required: true }];
  await admin.post('/tasks', { title: 'Recall', checklist, status: 'sent', audience: EVERYONE });
  const { id } = await admin.post('/conversations', { memberIds: [mia.id] });
  await admin.post(`/conversations/${id}/messages`, { text: 'Where are you?' });

  const page = await open(mia, { path: 'about:blank' });
  await page.route('**/api/v1/**', (route) => {
    const request = route.request();
    if (request.method() === 'GET' || request.url().includes('/auth/')) route.continue();
  });
  await page.routeWebSocket(/socket\.io/, (socket) => {
    const toServer = socket.connectToServer();
    socket.onMessage((frame) => String(frame).includes('message:send') || toServer.send(frame));
  });
  await page.goto('/');

  await press(page, 'Like', 'checkbox');
  await page.getByRole('checkbox', { name: '1 like', checked: true }).waitFor();

  await openTab(page, 'Tasks');
  await page.getByText('Recall').click();
  await page.getByRole('checkbox', { name: 'Clear the shelf' }).click();
  await page.getByRole('checkbox', { name: 'Clear the shelf', checked: true }).waitFor();
  await press(page, 'Back');

  await openTab(page, 'Chat');
  await page.getByText('Where are you?').click();
  await fill(page, 'Message', 'In the cold room');
  await press(page, 'Send');
  await see(page, 'Pending');
  await see(page, 'In the cold room');
  assert.equal((await admin.get(`/conversations/${id}/messages`)).items.length, 1);
});

test('a list of 5,000 rows keeps a few dozen mounted, at its start and at its end', async () => {
  const { admin, mia } = await addMember();
  const post = await admin.post('/posts', { text: 'Post', audience: EVERYONE });
  const items = Array.from({ length: 5000 }, (_, n) => ({ ...post, id: `${n}`, text: `Post ${n + 1}` }));
  const page = await open(mia, { path: 'about:blank' });
  await page.route('**/api/v1/posts*', (request) =>
    request.fulfill({ json: { success: true, data: { items, nextCursor: null } } }),
  );
  await page.goto('/');
  const assertFewMounted = async () => assert.ok((await page.getByText(/^Post \d+$/).count()) < 40);

  await see(page, 'Post 1');
  await assertFewMounted();
  const row = await page.getByText('Post 1', { exact: true }).elementHandle();
  // The list grows as its rows are measured, so the end is sought until it is there.
  await page.waitForFunction((node) => {
    for (let box = node; box; box = box.parentElement)
      if (box.scrollHeight > 1e5) (window.boxes ??= new Set()).add(box);
    window.boxes.forEach((box) => (box.scrollTop = box.scrollHeight));
    return document.body.textContent.includes('Post 5000');
  }, row);
  await assertFewMounted();
});

test('typing in a form of 100 fields draws only that field again', async () => {
  const { admin, mia } = await addMember();
  const fields = Array.from({ length: FORM_LIMITS.fields }, (_, n) => ({
    id: `q${n}`,
    type: 'shortText',
    label: `Question ${n + 1}`,
    required: false,
  }));
  const form = await admin.post('/forms', {
    title: 'Audit',
    fields,
    status: 'published',
    audience: EVERYONE,
  });
  const page = await open(mia, { path: `/forms/${form.id}` });
  const input = page.getByLabel('Question 50', { exact: true });
  await page.getByLabel('Question 100', { exact: true }).waitFor();
  await input.click();

  // React keeps an element's props on its node, and replaces them whenever it has drawn the element again.
  const redrawn = await page.evaluateHandle(() => {
    const propsOf = (node) => Object.entries(node).find(([key]) => key.startsWith('__reactProps'))[1];
    const before = [...document.querySelectorAll('input')].map((node) => [node, propsOf(node)]);
    return () => before.filter(([node, props]) => propsOf(node) !== props).map(([node]) => node.ariaLabel);
  });
  await input.pressSequentially('Clean');
  assert.deepEqual(await redrawn.evaluate((list) => list()), ['Question 50']);
});

test('a list beneath an open page keeps its place, and neither mounts nor fetches more rows', async () => {
  const { admin, mia } = await addMember();
  for (let n = 1; n <= 70; n++) await admin.post('/posts', { text: `Post ${n}`, audience: EVERYONE });
  const page = await open(mia);
  const rows = page.getByText(/^Post \d+$/);
  await see(page, 'Post 70');
  await page.getByText('Post 70').hover();
  await page.mouse.wheel(0, 600);
  const row = page.getByRole('button', { name: 'Post 64' });
  await row.hover();
  const place = await row.boundingBox();
  const nextPages = [];
  page.on('request', (request) => /posts\?cursor/.test(request.url()) && nextPages.push(request.url()));

  await row.click();
  await see(page, 'No comments yet. Write the first.');
  await page.getByRole('checkbox', { name: 'Like', exact: true }).click();
  await see(page, '1 like');
  assert.ok((await rows.count()) < 16, `${await rows.count()} rows are mounted`);

  await press(page, 'Back');
  await seeNo(page, 'No comments yet. Write the first.');
  assert.deepEqual(await row.boundingBox(), place);
  assert.deepEqual(nextPages, []);
});

test('at a desk, the list that makes way for a composer mounts no more rows', async () => {
  const { admin } = await addMember();
  for (let n = 1; n <= 50; n++)
    await admin.post('/tasks', { title: `Task ${n}`, status: 'sent', audience: EVERYONE });
  const page = await open(admin, { path: '/tasks', size: 'desk' });
  await openTab(page, 'Sent');
  await see(page, 'Task 50');

  await press(page, 'New task');
  await fill(page, 'Title', 'Recall');
  await seeNo(page, 'Task 50');
  await admin.post('/tasks', { title: 'Task 51', status: 'sent', audience: EVERYONE });
  await page.getByText('Task 51').waitFor({ state: 'attached' });
  assert.ok((await page.getByText(/^Task \d+$/).count()) < 20);
});
