import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { newAddress, PASSWORD } from '#testing/world.js';

import { currentSession } from '@/redux/store';
import { linkForApp, parseAccountLink } from '@/utils/accountLinks';

import { fill, openLink, press, renderApp, renderSignedOut, serverUrl, world } from './support/app';
import { device } from './support/device';

const seeOrganization = (name) => screen.findByRole('button', { name: `Switch organization: ${name}` });

async function signInAs({ email, password }) {
  await fill('E-mail address', email);
  await fill('Password', password);
  await press('Sign in');
}

let org;
beforeAll(async () => {
  org = await world.addOrganization('Nordmarkt');
});

test('a first start asks for the server, and a sign-in puts its tokens in the secure store only', async () => {
  const mia = await org.addPerson('Mia Member');
  await renderSignedOut({ server: null });
  await fill('Server address', 'not an address');
  await press('Continue');
  await screen.findByText('Enter an address, such as crewline.example.com.');
  await fill('Server address', `${serverUrl}/some/page`);
  await press('Continue');

  await signInAs({ email: mia.email.toUpperCase(), password: 'not-the-password' });
  await screen.findByText('The e-mail address or the password is wrong.');
  await fill('Password', mia.password);
  await press('Sign in');
  await seeOrganization('Nordmarkt');

  const { accessToken, refreshToken } = JSON.parse(device.secrets.get('crewline.credentials'));
  const stored = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  await waitFor(async () => expect(await stored()).toContain(mia.id));
  expect(await stored()).not.toContain(accessToken);
  expect(await stored()).not.toContain(refreshToken);
});

test('an invitation opens a new phone: it asks about the server, then takes a name and a password', async () => {
  const email = newAddress('Noor');
  await org.admin.post('/invites', { email, role: 'manager' });
  const { link } = await world.nextMail(email);
  await renderSignedOut({ server: null, link: linkForApp(parseAccountLink(link)) });

  await screen.findByText(`Connect to ${serverUrl}?`);
  await press('Connect');
  await screen.findByText('Join Nordmarkt');
  expect(screen.getByText('Your role: Manager')).toBeOnTheScreen();
  await fill('Your name', 'Noor Haddad');
  await fill('Password', 'short');
  await press('Accept invitation');
  await waitFor(() => expect(screen.getByLabelText('Password').props['aria-invalid']).toBe(true));
  await fill('Password', PASSWORD);
  await press('Accept invitation');
  await seeOrganization('Nordmarkt');
});

test('declining a link to another server keeps the present sign-in', async () => {
  const mia = await org.addPerson('Mia Member');
  await renderApp(mia);
  await openLink('crewline://magic-link?token=abc&server=https://elsewhere.invalid');
  await screen.findByText('Connect to elsewhere.invalid?');
  await press('Cancel');
  await seeOrganization('Nordmarkt');
  expect(currentSession()).toMatchObject({ serverUrl, user: { id: mia.id } });
});

test('a forgotten password is replaced through the mailed link', async () => {
  const mia = await org.addPerson('Mia Member');
  await renderSignedOut();
  await fill('E-mail address', mia.email);
  await press('Forgot password?');
  await press('Send reset link');
  await screen.findByText('Check your e-mail');
  await openLink((await world.nextMail(mia.email)).link);
  await fill('New password', 'a brand new password');
  await press('Save and sign in');
  await seeOrganization('Nordmarkt');
});

test('someone in two organizations picks one, and switches from the header', async () => {
  const clinic = await world.addOrganization('City Clinic');
  const mia = await org.addPerson('Mia Member');
  await clinic.addPerson('Mia Member', { email: mia.email });
  await renderSignedOut();
  await signInAs(mia);
  await press(/^City Clinic/);
  await press('Switch organization: City Clinic');
  await press(/^Nordmarkt/);
  expect(screen.queryByText('City Clinic')).toBeNull();
  await seeOrganization('Nordmarkt');
});

test('deactivation signs out with the reason, and a new sign-in reaches no organization', async () => {
  const mia = await org.addPerson('Mia Member');
  await renderApp(mia);
  await org.admin.patch(`/members/${mia.id}`, { status: 'deactivated' });
  await screen.findByText(/You do not have access to this organization any more/);
  await signInAs(mia);
  await screen.findByText('You are not in any organization');
  await press('Sign out');
  await screen.findByText('Welcome back');
});
