import assert from 'node:assert/strict';
import { assertAccessible, openTab, press, screenshot, see, seeNo, test, useApp } from './support/index.js';

const { server, open } = await useApp();

const BANNER = 'Notifications are off. Badges still show what is new.';

test('acceptance 12: with notifications denied, a new task shows a badge, and the banner shows once', async () => {
  const org = await server.addOrganization('Nordmarkt');
  const mia = await org.addPerson('Mia Lawson');
  const page = await open(mia, { permissions: [] });
  const seeBadge = (count) => page.getByRole('tab', { name: `Tasks, ${count} waiting` }).waitFor();
  const sendTask = (title) =>
    org.admin.post('/tasks', { title, status: 'sent', audience: { userIds: [mia.id] } });
  assert.equal(await page.evaluate(() => Notification.permission), 'denied');

  await see(page, BANNER);
  await sendTask('Check the fridge');
  await seeBadge(1);
  await assertAccessible(page);
  await screenshot(page, 'notifications-banner');

  await press(page, 'Settings');
  await see(page, /^This browser blocks notifications/);
  const saved = page.waitForResponse((reply) => reply.request().method() === 'PATCH');
  await page.getByText('Polls').click();
  await saved;
  assert.equal((await mia.get('/notification-preferences')).polls, false);
  await assertAccessible(page);
  await screenshot(page, 'notifications-settings');
  await press(page, 'Back');
  await openTab(page, 'Tasks');
  await seeNo(page, BANNER);

  await page.reload();
  await sendTask('Count the till');
  await seeBadge(2);
  assert.equal(await page.getByText(BANNER).count(), 0);
});
