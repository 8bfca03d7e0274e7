import assert from 'node:assert/strict';
import { fill, openTab, press, see, setOnline, test, useApp } from './support/index.js';
import { scriptsFetched } from './support/scripts.js';

const FIRST_LOAD_KB = 450;

const { server, open } = await useApp();

async function memberWithPost(text) {
  const org = await server.addOrganization();
  const mia = await org.addPerson('Mia Member');
  await org.admin.post('/posts', { text, audience: { allOrg: true } });
  return mia;
}

async function assertLightEnough(page) {
  const size = await scriptsFetched(page);
  assert.ok(size <= FIRST_LOAD_KB, `The first load is ${size} KB of gzipped JavaScript`);
}

test('the sign-in screen is within the first load, and a reload right after signing in keeps the sign-in', async () => {
  const mia = await memberWithPost('Good morning');
  const page = await open(null);
  await see(page, 'Welcome back');
  await assertLightEnough(page);

  await fill(page, 'E-mail address', mia.email);
  await fill(page, 'Password', mia.password);
  // From inside the page, in the very moment that the tabs appear.
  await page.evaluate(() => {
    const observer = new MutationObserver(() => {
      if (!document.querySelector('[role=tab]')) return;
      observer.disconnect();
      location.reload();
    });
    observer.observe(document.body, { subtree: true, childList: true });
  });
  await Promise.all([page.waitForEvent('load'), press(page, 'Sign in')]);
  await see(page, 'Good morning');
});

test("a member's timeline shows with no more than the first load, and after a restart with no server", async () => {
  const mia = await memberWithPost('Good morning');
  const { items: memberships } = await mia.get('/me/memberships');
  const page = await open(mia, { path: 'about:blank', memberships });
  const feed = new Promise((resolve) => page.route('**/api/v1/posts*', resolve, { times: 1 }));
  await page.goto('/');
  const request = await feed;
  await assertLightEnough(page);
  await page.route('**/*.js', (script) => script.abort());
  await request.continue();
  await see(page, 'Good morning');

  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Good morning'));
  await page.unroute('**/*.js');
  await page.route('**/api/**', () => {});
  await page.reload();
  await see(page, 'Good morning');
});

test('arriving on any other tab is within the first load', async () => {
  const mia = await memberWithPost('Good morning');
  const { items: memberships } = await mia.get('/me/memberships');
  for (const tab of ['News', 'Tasks', 'Chat', 'More']) {
    const page = await open(mia, { path: 'about:blank', memberships });
    // No frames, so that nothing is fetched ahead.
    await page.addInitScript(() => (window.requestAnimationFrame = () => 0));
    await page.goto(`/${tab.toLowerCase()}`);
    await page.getByRole('heading', { name: tab, exact: true }).waitFor();
    await assertLightEnough(page);
  }
});

test('a screen whose code an upgrade has taken away offers to try again, which loads the app anew', async () => {
  const page = await open(await memberWithPost('Good morning'));
  await openTab(page, 'More');
  await page.route('**/ProfileScreen-*.js', (script) => script.fulfill({ status: 404 }));
  await page.getByText('Profile', { exact: true }).click();
  await see(page, 'This could not be loaded.');

  await page.unroute('**/ProfileScreen-*.js');
  await Promise.all([page.waitForEvent('load'), press(page, 'Try again')]);
  await page.getByLabel('Name', { exact: true }).waitFor();
});

test('offline, everyday screens open unseen, and the others load on reconnection', async () => {
  const page = await open(await memberWithPost('Good morning'));
  await see(page, 'Good morning');
  await setOnline(page, false);
  await openTab(page, 'More');
  await page.getByText('Profile', { exact: true }).click();
  await see(page, /^You are offline, and this is not saved/);

  await setOnline(page, true);
  await page.getByLabel('Name', { exact: true }).waitFor();
});

test('the task composer is fetched ahead for those who may use it, and not for others', async () => {
  const org = await server.addOrganization();
  const hasComposer = async (person) => {
    const page = await open(person);
    await setOnline(page, false);
    return page.evaluate(() => performance.getEntries().some(({ name }) => name.includes('TaskComposer')));
  };
  assert.equal(await hasComposer(org.admin), true);
  assert.equal(await hasComposer(await org.addPerson('Mia Member')), false);
});

test('a screen that crashes says that work is safe, and starts again from the timeline', async () => {
  const page = await open(await memberWithPost('Good morning'));
  await page.route('**/api/v1/news*', (request) =>
    request.fulfill({ json: { success: true, data: { items: [null], nextCursor: null } } }),
  );
  await openTab(page, 'News');
  await see(page, 'Your drafts and unsent work are still on this device.');

  await press(page, 'Try again');
  await see(page, 'Good morning');
});
