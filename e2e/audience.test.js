import assert from 'node:assert/strict';
import { assertAccessible, fill, press, screenshot, see, seeNo, test, useApp } from './support/index.js';

const { server, open } = await useApp();

const openPicker = (page) => page.getByRole('button', { name: /^Audience/ }).click();

test('acceptance check 3: groups of 5 and 3 people who share one make 7', async () => {
  const org = await server.addOrganization();
  const [a, b] = [await org.addGroup('Group A'), await org.addGroup('Group B')];
  const placements = [[a], [a], [a], [a], [a, b], [b], [b]];
  await Promise.all(
    placements.map((groups, index) =>
      org.addPerson(`Person ${index}`, { groupIds: groups.map(({ id }) => id) }),
    ),
  );
  const page = await open(await org.addPerson('Max Manager', { role: 'manager' }), { path: '/posts/new' });
  await openPicker(page);
  await press(page, 'Group A', 'checkbox');
  await see(page, 'Done · 5 people');
  await press(page, 'Group B', 'checkbox');
  await see(page, 'Done · 7 people');
  await assertAccessible(page);
  await screenshot(page, 'audience-picker');
  await press(page, 'Done · 7 people');
  await see(page, '7 people');
});

test('with 2,000 groups the picker keeps few rows mounted, and finds any of them', async () => {
  const org = await server.addOrganization();
  const last = await org.addGroup('Store 2000');
  await org.addPerson('Mia Member', { groupIds: [last.id] });
  const page = await open(org.admin, { path: '/more', size: 'desk' });
  // Making so many on the server is the bench's job. Here they are added to its reply.
  const filler = Array.from({ length: 1999 }, (_group, index) => ({
    ...last,
    id: crypto.randomUUID(),
    name: `Store ${index + 1}`,
  }));
  await page.route('**/groups/tree', (route) =>
    route.fulfill({ json: { success: true, data: { groups: [...filler, last] } } }),
  );
  await page.goto('/posts/new');
  await openPicker(page);
  await see(page, 'Store 1');
  assert.ok((await page.getByRole('checkbox').count()) < 60);
  await fill(page, 'Search groups', 'store 2000');
  await press(page, 'Store 2000', 'checkbox');
  await see(page, 'Done · 1 person');
  await page.keyboard.press('Escape');
  await seeNo(page, 'Done · 1 person');
});
