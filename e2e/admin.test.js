import assert from 'node:assert/strict';
import { fileURLToPath } from 'node:url';
import { newAddress, PASSWORD } from '#testing/world.js';
import { assertAccessible, fill, press, screenshot, see, test, useApp } from './support/index.js';

const { server, open } = await useApp();

/** Presses the button whose name starts so: rows and cards go on to tell more. */
const pressRow = (page, start, role = 'button') =>
  page.getByRole(role, { name: new RegExp(`^${start}`) }).click();

async function check(page, name) {
  await assertAccessible(page);
  await screenshot(page, `admin-${name}`);
}

test('acceptance check 1: an invited address gets mail, accepts, and appears as active', async () => {
  const { admin } = await server.addOrganization('Nordmarkt');
  const email = newAddress('Noor');
  const page = await open(admin, { path: '/more' });
  await see(page, 'Administration');
  await check(page, 'more');
  await press(page, 'Members');
  await press(page, 'Invite');
  await fill(page, 'E-mail address', 'noor@');
  await press(page, 'Send invite');
  await see(page, 'Enter an e-mail address, such as name@example.com.');
  await check(page, 'invite');
  await fill(page, 'E-mail address', email);
  await press(page, 'Send invite');
  const row = page.getByRole('button').filter({ hasText: email });
  await row.getByText('Invited').waitFor();
  await check(page, 'members');

  const invitee = await open(null, { path: (await server.nextMail(email)).link });
  await fill(invitee, 'Your name', 'Noor Haddad');
  await fill(invitee, 'Password', PASSWORD);
  await press(invitee, 'Accept invitation');
  await invitee.getByRole('button', { name: 'Switch organization: Nordmarkt' }).waitFor();

  await row.filter({ hasText: 'Noor Haddad' }).getByText('Active', { exact: true }).waitFor();
});

test('at a desk, an admin makes a group, moves it, puts a member in it and deactivates them', async () => {
  const org = await server.addOrganization('Harbour Hotels');
  const north = await org.addGroup('North', { kind: 'region', timeZone: 'Europe/Oslo' });
  const mia = await org.addPerson('Mia Member');
  const page = await open(org.admin, { path: '/admin/groups', size: 'desk' });
  await press(page, 'New group');
  await fill(page, 'Name', 'Store 12');
  await press(page, 'Create group');
  await pressRow(page, 'Store 12');
  await pressRow(page, 'Part of');
  await press(page, 'North', 'radio');
  await see(page, 'Inherited: Europe/Oslo');
  await check(page, 'group');
  await press(page, 'Save');
  await page.getByRole('button', { name: 'Groups in North' }).waitFor();
  await check(page, 'groups');
  const store = (await org.admin.get('/groups')).items.find(({ name }) => name === 'Store 12');
  assert.equal(store.parentId, north.id);

  await press(page, 'Members');
  await fill(page, 'Search by name or e-mail', 'mia');
  await pressRow(page, 'Mia Member');
  await press(page, 'Manager', 'radio');
  await pressRow(page, 'Groups:');
  await press(page, 'Store 12', 'checkbox');
  await press(page, 'Done');
  await check(page, 'member');
  await press(page, 'Save');
  await see(page, 'Manager · Store 12');

  await pressRow(page, 'Mia Member');
  await press(page, 'Deactivate');
  await see(page, 'Deactivate Mia Member?');
  await check(page, 'deactivate');
  await page.getByRole('dialog').getByRole('button', { name: 'Deactivate' }).click();
  await see(page, 'Reactivate');
  assert.equal((await org.admin.get(`/members/${mia.id}`)).status, 'deactivated');
});

test('a new admin follows the first steps, and adds several groups and people without starting over', async () => {
  const org = await server.addOrganization();
  const page = await open(org.admin);
  await press(page, 'Add your locations and teams');
  await fill(page, 'Name', 'North');
  await press(page, 'Region', 'radio');
  await press(page, 'Create and add another');
  await see(page, 'Created: North');
  await fill(page, 'Name', 'South');
  await press(page, 'Create group');
  await see(page, 'Created: South');
  const { items: groups } = await org.admin.get('/groups');
  assert.deepEqual(
    groups.map(({ kind }) => kind),
    ['region', 'region'],
  );
  await page.getByRole('button', { name: 'Add your locations and teams Done' }).waitFor();

  await press(page, 'Invite your people');
  await fill(page, 'E-mail address', 'pat@example.test');
  await press(page, 'Partner', 'radio');
  await see(page, 'There is no partner group yet.');
  await press(page, 'New group');
  await fill(page, 'Name', 'Cleaners');
  await press(page, 'Create group');
  await pressRow(page, 'Groups:');
  await press(page, 'Cleaners', 'checkbox');
  await press(page, 'Done');
  await press(page, 'Send invite');
  await see(page, 'Invite sent to pat@example.test');

  const mia = await org.addPerson('Mia Member');
  await page.goto(`/admin/groups/${groups[0].id}`);
  await press(page, 'Add or remove people');
  await press(page, 'Mia Member', 'checkbox');
  await check(page, 'group-people');
  await press(page, 'Done');
  await see(page, '1 person');
  assert.deepEqual((await org.admin.get(`/members/${mia.id}`)).groupIds, [groups[0].id]);
});

test("addresses survive a reload, and the browser's back button asks before typed text is lost", async () => {
  const { admin } = await server.addOrganization();
  const page = await open(admin, { path: '/more' });
  await press(page, 'Members');
  await page.waitForURL('**/admin/members');
  await page.reload();
  await press(page, 'Invite');
  await fill(page, 'E-mail address', 'half@typed');
  await page.evaluate(() => history.back());
  await press(page, 'Keep editing');
  assert.equal(await page.getByLabel('E-mail address', { exact: true }).inputValue(), 'half@typed');
  await page.waitForURL('**/admin/invite');
  await page.getByRole('button', { name: 'Back' }).click();
  await press(page, 'Discard');
  await page.waitForURL('**/admin/members');
  await page.getByRole('button', { name: 'Back' }).click();
  await see(page, 'Administration');
});

test('choosing Arabic mirrors the app at once, and a profile takes a photo', async () => {
  const { admin } = await server.addOrganization();
  const page = await open(admin, { path: '/more/profile', size: 'desk' });
  await press(page, 'Change photo');
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('dialog').getByRole('button').last().click(),
  ]);
  await chooser.setFiles(fileURLToPath(new URL('../mobile/assets/icon.png', import.meta.url)));
  await page.locator('img[src^="blob:"]').first().waitFor();
  await check(page, 'profile');

  const railPosition = async () => (await page.getByRole('tab').first().boundingBox()).x;
  assert.ok((await railPosition()) < 100);
  await pressRow(page, 'Language');
  await fill(page, 'Search', 'العربية');
  await press(page, 'العربية', 'radio');
  await see(page, 'الإعدادات');
  assert.ok((await railPosition()) > 1100);
  assert.deepEqual(await page.evaluate(() => [document.documentElement.lang, document.dir]), ['ar', 'rtl']);
  await check(page, 'arabic');
});
