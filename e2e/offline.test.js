import assert from 'node:assert/strict';
import {
  assertAccessible,
  fill,
  openTab,
  press,
  screenshot,
  see,
  seeNo,
  setOnline,
  test,
  useApp,
} from './support/index.js';

const { server, open } = await useApp();

const publish = (org, title, audience = { allOrg: true }) =>
  org.admin.post('/news', { title, body: `All about it.`, language: 'en', status: 'published', audience });

const stored = (page) => page.evaluate(() => JSON.stringify(localStorage));
const untilStored = (page, text) =>
  page.waitForFunction((part) => JSON.stringify(localStorage).includes(part), text);

async function readerOf(title) {
  const org = await server.addOrganization();
  const mia = await org.addPerson('Mia Member');
  await publish(org, title, { userIds: [mia.id] });
  return { org, mia };
}

test('a cold start with no network shows what was read, and catches up on reconnection', async () => {
  const { org, mia } = await readerOf('New opening hours');
  const first = await open(mia, { serviceWorkers: 'allow' });
  await openTab(first, 'News');
  await untilStored(first, 'New opening hours');
  await first.evaluate(() => navigator.serviceWorker.ready);
  await setOnline(first, false);
  const page = await first.context().newPage();
  await first.close();

  await page.goto('/news');
  await see(page, 'New opening hours');
  await see(page, /You are offline/);
  await assertAccessible(page);
  await screenshot(page, 'offline-cold-start');

  await publish(org, 'Missed while away');
  await setOnline(page, true);
  await see(page, 'Missed while away');
  await seeNo(page, /You are offline/);
});

test('a slow server gives a shimmer the first time, and the saved copy after that', async () => {
  const { org, mia } = await readerOf('Slow news');
  await org.disturb({ mode: 'delay', ms: 2000, path: '/news' });
  const page = await open(mia, { path: '/news' });
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await untilStored(page, 'Slow news');

  await page.route('**/api/v1/news*', () => {});
  await page.reload();
  await see(page, 'Slow news');
});

test('a failing server offers a retry and spares the saved copy; a refusal gives its reason and deletes it', async () => {
  const { org, mia } = await readerOf('Fragile news');
  await org.disturb({ mode: 'fail', path: '/news' });
  const page = await open(mia, { path: '/news' });
  await see(page, 'Something went wrong on the server. Please try again.');
  await org.calm();
  await press(page, 'Try again');
  await untilStored(page, 'Fragile news');

  await org.disturb({ mode: 'fail', path: '/news' });
  await Promise.all([page.waitForResponse((response) => response.status() === 500), page.reload()]);
  await see(page, 'Fragile news');

  await org.calm();
  await org.disturb({ mode: 'refuse', path: '/news' });
  await page.reload();
  await see(page, 'Your role does not allow this.');
  await page.waitForFunction(() => !JSON.stringify(localStorage).includes('Fragile news'));
});

test('lost refresh replies sign nobody out, in either of two tabs', async () => {
  const { mia } = await readerOf('Still signed in');
  const page = await open(mia);
  await page.getByRole('tab').first().waitFor();
  const other = await page.context().newPage();

  await server.disturb({ mode: 'loseReply', path: '/auth/refresh' });
  const lost = page.waitForEvent('requestfailed', (request) => request.url().endsWith('/auth/refresh'));
  await Promise.all([page.goto('/news'), other.goto('/news'), lost]);
  await server.calm();
  await see(page, 'Still signed in');
  await see(other, 'Still signed in');
});

test('signing out offline on a shared browser leaves nothing for the next person, in any tab', async () => {
  const { org, mia } = await readerOf('For Mia only');
  const ben = await org.addPerson('Ben Next');
  await publish(org, 'For Ben only', { userIds: [ben.id] });
  const page = await open(mia, { path: '/news' });
  await untilStored(page, 'For Mia only');
  const other = await page.context().newPage();
  await other.goto('/news');
  await see(other, 'For Mia only');
  const [{ value: refreshToken }] = await page.context().cookies();

  await openTab(page, 'More');
  await setOnline(page, false);
  await press(page, 'Sign out');
  await see(page, 'Welcome back');
  await seeNo(other, 'For Mia only');
  const revoked = page
    .context()
    .waitForEvent('response', (response) => response.url().endsWith('/auth/sign-out'));
  await setOnline(page, true);
  await revoked;
  await assert.rejects(server.stranger.post('/auth/refresh', { refreshToken }), { code: 'SESSION_ENDED' });

  await fill(page, 'E-mail address', ben.email);
  await fill(page, 'Password', ben.password);
  await press(page, 'Sign in');
  await openTab(page, 'News');
  await untilStored(page, 'For Ben only');
  assert.doesNotMatch(await stored(page), new RegExp(`Mia|${mia.id}`));
});
