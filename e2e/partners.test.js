import assert from 'node:assert/strict';
import { linkGroups } from '#testing/links.js';
import { fill, press, screenshot, see, seeNo, test, useApp } from './support/index.js';

const { server, open } = await useApp();
const visit = (page, path) => page.goto(server.url + path);

test('a contractor is linked to two clients, works for both, and loses both at once', async () => {
  const [shop, rival, cleaners] = await Promise.all(
    ['Shop', 'Rival', 'Cleaners'].map((name) => server.addOrganization(name)),
  );
  const crew = await cleaners.addGroup('Crew');
  const cleo = await cleaners.addPerson('Cleo', { groupIds: [crew.id] });
  const [atShop, atRival] = await Promise.all(
    [shop, rival].map((org) => org.addGroup('Cleaning', { kind: 'partner' })),
  );
  await linkGroups(rival, atRival, cleaners, crew);

  const host = await open(shop.admin, { size: 'desk' });
  await visit(host, '/admin/links/offer');
  await host.getByRole('button', { name: /^Partner group/ }).click();
  await host.getByRole('radio', { name: /^Cleaning/ }).click();
  await press(host, 'Make a code');
  const code = await host.getByText(/^(\w{5}-){3}\w{5}$/).textContent();

  const guest = await open(cleaners.admin);
  await visit(guest, '/admin/links/accept');
  await fill(guest, 'Link code', code);
  await press(guest, 'Continue');
  await guest.getByRole('button', { name: /^Your group/ }).click();
  await guest.getByRole('radio', { name: /^Crew/ }).click();
  await screenshot(guest, 'link-accept');
  await press(guest, 'Link the group');
  await see(guest, /Linked with/);

  await shop.admin.post('/tasks', { title: 'Mop aisle 4', audience: { groupIds: [atShop.id] } });
  await rival.admin.post('/tasks', { title: 'Wipe the tills', audience: { groupIds: [atRival.id] } });
  await visit(host, `/admin/partners/${cleo.id}`);
  await see(host, /Through the link with .?Cleaners/);
  await screenshot(host, 'access-review');
  await visit(host, `/admin/links/${(await shop.admin.get('/links')).items[0].id}`);
  await see(host, /Cleo/);
  await screenshot(host, 'link');

  const cleaner = await open(cleo);
  await cleaner.getByRole('button', { name: /^My work/ }).click();
  await see(cleaner, 'Mop aisle 4');
  await see(cleaner, 'Wipe the tills');
  await cleaners.admin.patch(`/members/${cleo.id}`, { groupIds: [] });
  await seeNo(cleaner, 'Mop aisle 4');
  await seeNo(cleaner, 'Wipe the tills');
});

test('an admin imports a staff list in a Windows code page, and finds it in the audit log', async () => {
  const org = await server.addOrganization();
  const page = await open(org.admin);
  await visit(page, '/admin/import');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, 'Choose a file')]);
  const buffer = Buffer.from('E-Mail;Name;Groups\r\nzoe@example.test;Zoë Müller;Store 12\r\n', 'latin1');
  await chooser.setFiles({ name: 'staff.csv', mimeType: 'text/csv', buffer });
  await page.getByRole('button', { name: /^Encoding/ }).click();
  await page.getByRole('radio', { name: /^Western European \(Windows/ }).click();
  await see(page, 'Zoë Müller');
  await screenshot(page, 'import');
  await press(page, 'Import');
  assert.ok((await server.nextMail('zoe@example.test')).token);
  await visit(page, '/admin/audit');
  await see(page, 'Staff list imported');
  await screenshot(page, 'audit');
});

test('a member exports their data and deletes their account', async () => {
  const org = await server.addOrganization();
  const mia = await org.addPerson('Mia');
  const page = await open(mia);
  await visit(page, '/more/privacy');
  await see(page, 'This device');
  await screenshot(page, 'privacy');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: /^Export my data/ }).click(),
  ]);
  assert.equal(download.suggestedFilename(), 'crewline-my-data.zip');
  await press(page, 'Delete my account');
  await fill(page, 'Current password', mia.password);
  await press(page, 'Delete for good');
  await page.getByRole('button', { name: 'Sign in', exact: true }).waitFor();
  assert.equal((await org.admin.get(`/members/${mia.id}`)).email, null);
});
