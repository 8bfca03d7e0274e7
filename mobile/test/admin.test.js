import { fireEvent, screen } from '@testing-library/react-native';
import { newAddress, PASSWORD } from '#testing/world.js';

import { setLanguage } from '@/i18n';

import { fill, goTo, press, renderApp, setOnline, world } from './support/app';

let org;
beforeEach(async () => {
  org = await world.addOrganization('Nordmarkt');
});
afterEach(() => setLanguage('en'));

/** Presses the dialog's button, which has the same name as the row that opened it. */
const answer = async (label) => {
  const buttons = await screen.findAllByRole('button', { name: label });
  fireEvent.press(buttons.at(-1));
};

test('an admin invites a partner to a partner group, mails it again and revokes it', async () => {
  const cleaners = await org.addGroup('CleanCo', { kind: 'partner' });
  await org.addGroup('Store 12');
  const email = newAddress('Pat');
  await renderApp(org.admin, 'Members');
  await press('Invite');
  await fill('E-mail address', email);
  await press(/^Groups/);
  await press('Store 12', 'checkbox');
  await press('CleanCo', 'checkbox');
  await press('Done');
  await press('Partner', 'radio');
  await press('Send invite');
  await world.nextMail(email);
  const invited = () => org.admin.get('/members?status=invited').then(({ items }) => items);
  expect(await invited()).toMatchObject([{ email, role: 'partner', groupIds: [cleaners.id] }]);

  await press(/Invited/);
  await press(/^Send again/);
  await world.nextMail(email);
  await press(/Invited/);
  await press('Revoke invite');
  await press('Revoke invite');
  await screen.findByText('The invite is revoked.');
  expect(await invited()).toEqual([]);
});

test('an admin deactivates a manager, takes over their items and reactivates them', async () => {
  const max = await org.addPerson('Max Manager', { role: 'manager' });
  await max.post('/tasks', { title: 'Check the fridge', audience: { allOrg: true } });
  await renderApp(org.admin, 'Member', { id: max.id });
  await press('Deactivate');
  await screen.findByText('Deactivate Max Manager?');
  await answer('Deactivate');
  await press('Take over their items');
  await press('Confirm');
  await screen.findByText('Items taken over: 1');
  await press('Reactivate');
  await screen.findByText('Active');
});

test('an admin makes a member a manager', async () => {
  const mia = await org.addPerson('Mia Member');
  await renderApp(org.admin, 'Member', { id: mia.id });
  await press('Manager', 'radio');
  await press('Save');
  await screen.findByText('Saved');
  expect((await mia.get('/me/memberships')).items).toMatchObject([{ role: 'manager' }]);
});

test("the last admin's own demotion is refused with the reason, and leaving then asks first", async () => {
  await renderApp(org.admin, 'Member', { id: org.admin.id });
  await press('Manager', 'radio');
  await press('Save');
  await screen.findByText('An organization needs an admin. Make someone else an admin first.');
  await press('Back');
  await press('Keep editing');
  expect(screen.getByRole('radio', { name: 'Manager' })).toBeChecked();
});

test('a group is not offered its own groups as a parent, and can be archived and restored', async () => {
  const north = await org.addGroup('North', { kind: 'region' });
  const store = await org.addGroup('Store 12', { parentId: north.id });
  await org.addGroup('Germany', { kind: 'region' });
  await renderApp(org.admin, 'Group', { id: north.id });
  await press(/^Part of/);
  await screen.findByRole('radio', { name: 'Germany' });
  expect(screen.getAllByRole('radio')).toHaveLength(2);
  await press('Close');

  await goTo('Group', { id: store.id });
  await press('Archive');
  await screen.findByText('Archive Store 12?');
  await answer('Archive');
  await press('Restore');
  await screen.findByRole('button', { name: 'Archive' });
});

test("the organization's settings reach the More tab, and the operator makes another organization", async () => {
  const olga = await org.addPerson('Olga Operator', { role: 'admin', isOperator: true, language: 'en' });
  await renderApp(olga, 'OrganizationSettings');
  await press('By name', 'radio');
  await press(/^Time zone/);
  await fill('Search', 'warsaw');
  await press('Europe/Warsaw', 'radio');
  await press(/^Default language/);
  await fill('Search', 'polish');
  await press(/Polish/, 'radio');
  await press('Save');
  await screen.findByText('Saved');
  await screen.findByText('Authors and managers see who has read an article.');
  expect(await olga.get('/organization')).toMatchObject({
    timeZone: 'Europe/Warsaw',
    readTracking: 'named',
    defaultLanguage: 'pl',
  });

  const email = newAddress('First');
  await press('New organization');
  await fill('Name', 'City Clinic');
  await fill("First admin's e-mail address", email);
  await press('Create organization');
  expect((await world.nextMail(email)).subject).toContain('City Clinic');
});

test('a list offers a retry when it fails, and says so when it is offline', async () => {
  await renderApp(org.admin, 'More');
  await setOnline(false);
  await press('Audit log');
  await screen.findByText(/not saved on the device yet/);
  await setOnline(true);
  await screen.findByText('Organization created');

  await org.disturb({ mode: 'fail', path: '/members' });
  await goTo('Members');
  await screen.findByRole('button', { name: 'Try again' });
  await org.calm();
  await press('Try again');
  await screen.findByText(org.admin.email);
});

test('a member has no admin screens, and changes password and language', async () => {
  const mia = await org.addPerson('Mia Member');
  await renderApp(mia, 'Members');
  await screen.findByText('Your role cannot open this page.');
  await press('Back');
  await press('Change password');
  await fill('Current password', PASSWORD);
  await fill('New password', 'another-password-2');
  await press('Save');
  await screen.findByText('Your password is changed.');
  expect(screen.queryByText('Administration')).toBeNull();

  await press(/^Language/);
  await press('German', 'radio');
  await screen.findByText('Abmelden');
});
