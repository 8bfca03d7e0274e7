import assert from 'node:assert/strict';
import { linkGroups } from '#testing/links.js';
import { assertAccessible, fill, press, screenshot, see, seeNo, test, useApp } from './support/index.js';

const { server, open } = await useApp();
const visit = (page, path) => page.goto(server.url + path);

const pageText = (page) => page.evaluate(() => document.body.textContent);

/** The two admins link the crew through their screens, passing the code between them. */
async function linkOnScreen(host, guest) {
  await visit(host, '/admin/links/offer');
  await press(host, /^Partner group/);
  await press(host, /^Cleaning/, 'radio');
  await press(host, 'Make a code');
  await press(host, 'Copy the code');
  const code = await host.evaluate(() => navigator.clipboard.readText());
  await assertAccessible(host);

  await visit(guest, '/admin/links/accept');
  await fill(guest, 'Link code', code);
  await press(guest, 'Continue');
  await press(guest, /^Your group/);
  await press(guest, /^Crew/, 'radio');
  await screenshot(guest, 'link-accept');
  await press(guest, 'Link the group');
  await see(guest, /Linked with/);
}

/** A client with a partner group, a member of its own, and a rival contractor's worker. */
async function addClient(name) {
  const client = await server.addOrganization(name);
  const [cleaning, security] = await Promise.all(
    ['Cleaning', 'Security'].map((group) => client.addGroup(group, { kind: 'partner' })),
  );
  await client.addPerson('Stella Staff');
  await client.addPerson('Rita Rival', { role: 'partner', groupIds: [security.id] });
  return { ...client, cleaning, security };
}

async function giveWork({ admin, name, cleaning, security }) {
  const audience = { groupIds: [cleaning.id] };
  await admin.post('/news', { title: `Keys at ${name}`, status: 'published', audience });
  await admin.post('/news', { title: 'Staff only', status: 'published', audience: { allOrg: true } });
  await admin.post('/tasks', { title: 'Guards only', audience: { groupIds: [security.id] } });
  return admin.post('/tasks', { title: `Mop at ${name}`, audience });
}

test('a contractor works for three clients, two of them competitors, and one removal ends access at all', async () => {
  const clients = await Promise.all(['Northwind', 'Southwind', 'Riverside Clinic'].map(addClient));
  const [northwind, ...others] = clients;
  const cleaners = await server.addOrganization('Brightway');
  const crew = await cleaners.addGroup('Crew');
  const cleo = await cleaners.addPerson('Cleo', { groupIds: [crew.id] });
  const [host, guest] = await Promise.all([
    open(northwind.admin, { size: 'desk', permissions: ['notifications', 'clipboard-read'] }),
    open(cleaners.admin),
  ]);
  await linkOnScreen(host, guest);
  for (const client of others) await linkGroups(client, client.cleaning, cleaners, crew);
  const [task] = await Promise.all(clients.map(giveWork));

  // Each client's work in one list, and within a client nothing of its staff or of other contractors.
  const cleaner = await open(cleo, { path: '/my-work' });
  for (const { name } of clients)
    await Promise.all([`Mop at ${name}`, `Keys at ${name}`].map((title) => see(cleaner, title)));
  assert.doesNotMatch(await pageText(cleaner), /Staff only|Guards only/);
  await press(cleaner, /^Mop at Northwind/);
  await press(cleaner, 'Mark done');
  await visit(host, `/tasks/${task.id}/progress`);
  await see(host, '1/1');
  await visit(cleaner, '/chat/new');
  await see(cleaner, /has not added a contact/);

  // No client learns of another.
  for (const [path, sign] of [
    ['/admin/links', 'Brightway'],
    [`/admin/partners/${cleo.id}`, /Through the link with .?Brightway/],
  ]) {
    await visit(host, path);
    await see(host, sign);
    assert.doesNotMatch(await pageText(host), /Southwind|Riverside/);
    await assertAccessible(host);
  }
  await screenshot(host, 'access-review');

  await visit(cleaner, '/my-work');
  await see(cleaner, 'Keys at Southwind');
  await visit(guest, `/admin/members/${cleo.id}`);
  await press(guest, /^Remove .?Crew/);
  await press(guest, 'Save');
  await see(guest, 'Saved');
  for (const { id } of clients) await assert.rejects(cleo.inOrg(id).get('/tasks'), { status: 403 });
  await see(cleaner, /^Your access to .* has ended/);
  await cleaner.getByRole('button', { name: /^Switch organization: .?Brightway/ }).waitFor();
  await cleaner.waitForFunction(
    () => !/(Mop|Keys) at/.test(document.body.textContent + JSON.stringify(localStorage)),
  );
  await seeNo(host, /Through the link with/);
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
