import { screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { linkGroups } from '#testing/links.js';
import { PASSWORD } from '#testing/world.js';

import { setLanguage } from '@/i18n';
import { formatDateTime } from '@/i18n/format';

import { fill, press, renderApp, renderSignedOut, setOnline, world } from './support/app';

let org;
beforeEach(async () => {
  org = await world.addOrganization();
});
afterEach(() => setLanguage('en'));

const signIn = ({ email }, headers) =>
  world.stranger.post('/auth/sign-in', { email, password: PASSWORD }, headers);

test('a member exports their data, ends another sign-in, and deletes their account', async () => {
  const mia = await org.addPerson('Mia Member');
  const tablet = world.actAs(await signIn(mia, { 'user-agent': 'okhttp/4' }));
  await renderApp(mia, 'Privacy');

  await press(/^Export my data/);
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const archive = new File(shareAsync.mock.calls[0][0]);
  expect(archive.name).toBe('crewline-my-data.zip');
  expect(Buffer.from(archive.bytesSync()).toString()).toContain(mia.email);

  await screen.findByText('Android');
  await press('Sign out');
  await waitFor(() => expect(tablet.get('/me')).rejects.toMatchObject({ status: 401 }));

  await press('Delete my account');
  await fill('Current password', 'not my password');
  await setOnline(false);
  await screen.findByText('You are offline. Deleting your account needs a connection.');
  await setOnline(true);
  expect(screen.queryByText(/^You are offline/)).toBeNull();
  await press('Delete for good');
  await screen.findByText('That is not your current password.');
  await fill('Current password', PASSWORD);
  await press('Delete for good');
  await screen.findByText('Your account has been deleted.');
  await expect(signIn(mia)).rejects.toMatchObject({ status: 401 });
});

test('someone with no membership left signs in, exports their data and deletes their account', async () => {
  const mia = await org.addPerson('Mia Member');
  await org.admin.patch(`/members/${mia.id}`, { status: 'deactivated' });
  await renderSignedOut();
  await fill('E-mail address', mia.email);
  await fill('Password', PASSWORD);
  await press('Sign in');
  await press('Export or delete my data');
  await screen.findByText('This device');

  shareAsync.mockClear();
  await press(/^Export my data/);
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  expect(Buffer.from(new File(shareAsync.mock.calls[0][0]).bytesSync()).toString()).toContain(mia.email);

  await press('Delete my account');
  await fill('Current password', PASSWORD);
  await press('Delete for good');
  await screen.findByText('Your account has been deleted.');
  await expect(signIn(mia)).rejects.toMatchObject({ status: 401 });
});

test('an admin narrows the audit log to one area', async () => {
  await org.addGroup('Store 12');
  await renderApp(org.admin, 'AuditLog');
  await screen.findByText('Organization created');
  await press('Groups', 'tab');
  await waitFor(() => expect(screen.queryByText('Organization created')).not.toBeOnTheScreen());
  await screen.findByText('Store 12');
});

test('the audit log names a linked organization, and a reopened task only to those who read it', async () => {
  const guest = await world.addOrganization('Sparkle');
  await linkGroups(
    org,
    await org.addGroup('Cleaning', { kind: 'partner' }),
    guest,
    await guest.addGroup('Crew'),
  );
  const mia = await org.addPerson('Mia Member');
  const max = await org.addPerson('Max Manager', { role: 'manager' });
  for (const author of [org.admin, max]) {
    const { id } = await author.post('/tasks', {
      title: `By ${author.name}`,
      audience: { userIds: [mia.id] },
    });
    await mia.post(`/tasks/${id}/done`, {});
    await author.post(`/tasks/${id}/assignments/${mia.id}/reopen`, {});
  }
  await renderApp(org.admin, 'AuditLog');

  await screen.findByText('By Ada Admin');
  expect(screen.getAllByText('Mia Member')).toHaveLength(2);
  expect(screen.getByText('Deleted, or not visible to you')).toBeOnTheScreen();
  expect(screen.queryByText('By Max Manager')).toBeNull();
  expect(screen.getAllByText('Sparkle')).toHaveLength(2);
});

test("in Arabic, an entry's date stands apart from a name in Latin letters", async () => {
  await org.admin.patch('/me', { language: 'ar' });
  const [{ createdAt }] = (await org.admin.get('/audit')).items;
  await renderApp(org.admin, 'AuditLog');
  await screen.findByText('سجل التدقيق');
  await screen.findByText(formatDateTime(createdAt));
});
