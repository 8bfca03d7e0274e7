import assert from 'node:assert/strict';
import { newAddress, PASSWORD } from '#testing/world.js';
import { assertAccessible, fill, press, screenshot, see, test, useApp } from './support/index.js';

const { server, open } = await useApp();

const seeOrganization = (page, name) =>
  page.getByRole('button', { name: `Switch organization: ${name}` }).waitFor();

async function check(page, name) {
  await assertAccessible(page);
  await screenshot(page, `auth-${name}`);
}

test('the set-up link makes the first organization, and the sign-in outlasts a reload', async () => {
  const page = await open(null, { path: server.setupLink });
  await fill(page, 'Organization name', 'Nordmarkt');
  await fill(page, 'Your name', 'Olga Operator');
  await fill(page, 'E-mail address', 'olga@');
  await fill(page, 'Password', PASSWORD);
  await press(page, 'Create organization');
  await see(page, 'Enter an e-mail address, such as name@example.com.');
  await check(page, 'setup');
  await fill(page, 'E-mail address', 'olga@example.test');
  await press(page, 'Create organization');
  await seeOrganization(page, 'Nordmarkt');
  assert.doesNotMatch(page.url(), /token/);

  await page.reload();
  await seeOrganization(page, 'Nordmarkt');
  const [cookie] = await page.context().cookies();
  assert.equal(cookie.httpOnly, true);
  const readable = await page.evaluate(() => JSON.stringify(localStorage) + document.cookie);
  assert.ok(!readable.includes(cookie.value) && !readable.includes('eyJ'));
});

test('a magic link is spent by the tap, not by opening it', async () => {
  const org = await server.addOrganization('Harbour Hotel');
  const mia = await org.addPerson('Mia Member');
  const page = await open(null);
  await fill(page, 'E-mail address', mia.email);
  await check(page, 'sign-in');
  await press(page, 'E-mail me a sign-in link');
  await press(page, 'Send sign-in link');
  await see(page, 'Check your e-mail');
  await check(page, 'link-sent');

  const { link } = await server.nextMail(mia.email);
  const scanner = await open(null, { path: link });
  await see(scanner, 'Ready to sign in');
  await page.goto(link);
  await press(page, 'Sign in');
  await seeOrganization(page, 'Harbour Hotel');

  await press(scanner, 'Sign in');
  await see(scanner, 'This link no longer works');
  await check(scanner, 'link-dead');
});

test('one person accepts an invitation as a new account and another as an existing one', async () => {
  const [shop, clinic] = await Promise.all([
    server.addOrganization('Corner Shop'),
    server.addOrganization('City Clinic'),
  ]);
  const email = newAddress('Noor');
  await shop.admin.post('/invites', { email, role: 'member' });
  const page = await open(null, { path: (await server.nextMail(email)).link });
  await see(page, 'Join Corner Shop');
  await fill(page, 'Your name', 'Noor Haddad');
  await fill(page, 'Password', PASSWORD);
  await check(page, 'invite');
  await press(page, 'Accept invitation');
  await seeOrganization(page, 'Corner Shop');

  await clinic.admin.post('/invites', { email, role: 'manager' });
  await page.goto((await server.nextMail(email)).link);
  await see(page, /already has an account/);
  await fill(page, 'Password', 'not-her-password');
  await press(page, 'Accept invitation');
  await see(page, /password is wrong|not your current password/);
  await check(page, 'invite-existing');
  await fill(page, 'Password', PASSWORD);
  await press(page, 'Accept invitation');
  await seeOrganization(page, 'City Clinic');

  await press(page, 'Switch organization: City Clinic');
  await see(page, 'Your organizations');
  await check(page, 'switcher');
  await press(page, /^Corner Shop/);
  await seeOrganization(page, 'Corner Shop');
});

test('an invitation opens in its own language, and the account keeps the one chosen there', async () => {
  const org = await server.addOrganization('Nordmarkt');
  const email = newAddress('Layla');
  await org.admin.post('/invites', { email, role: 'member', language: 'de' });
  const page = await open(null, { path: (await server.nextMail(email)).link });
  await press(page, 'Sprache: Deutsch');
  await press(page, 'العربية', 'radio');
  await page.getByRole('button', { name: 'اللغة: العربية' }).waitFor();
  await page.getByRole('textbox').first().fill('ليلى حداد');
  await page.getByRole('textbox').last().fill(PASSWORD);
  await page.keyboard.press('Enter');
  await see(page, 'المزيد');
  const { user } = await server.stranger.post('/auth/sign-in', { email, password: PASSWORD });
  assert.equal(user.language, 'ar');
});
