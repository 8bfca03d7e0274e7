import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { linkGroups } from '#testing/links.js';

import { fill, goTo, press, renderApp, restartApp, world } from './support/app';

let host, cleaning, guest, crew, cleo;
beforeEach(async () => {
  [host, guest] = await Promise.all(['Shop', 'Cleaners'].map((name) => world.addOrganization(name)));
  [cleaning, crew] = await Promise.all([
    host.addGroup('Cleaning', { kind: 'partner' }),
    guest.addGroup('Crew'),
  ]);
  cleo = await guest.addPerson('Cleo', { groupIds: [crew.id] });
});

const worksForHost = async () =>
  (await cleo.get('/me/memberships')).items.some(({ orgId }) => orgId === host.id);

/** The dialog's button comes after the control of the same name that opened it. */
async function answer(question, name) {
  await screen.findByText(question);
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
}

test('a host offers a group with approval, approves and blocks a person, adds a contact and ends the link', async () => {
  await renderApp(host.admin, 'Links');
  await press(/^Offer a partner group/);
  await fill('Name of the new group', 'Night cleaning');
  fireEvent(screen.getByLabelText('Approve each new person'), 'valueChange', true);
  await host.disturb({ mode: 'refuse', method: 'POST', path: '/links', times: 1 });
  await press('Make a code');
  await screen.findByText('Your role does not allow this.');
  await press('Make a code');
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await press('Share the code');
  const [{ message: code }] = share.mock.lastCall;
  await guest.admin.post('/links/accept', { code, groupId: crew.id });
  await press('Done');

  await press(/^Cleaners/);
  await screen.findByText('Cleo');
  expect(await worksForHost()).toBe(false);
  await press(/^Approve .?Cleo/);
  await waitFor(async () => expect(await worksForHost()).toBe(true));

  await press(/^With access/, 'tab');
  await press(/^Block .?Cleo/);
  await answer(/^Block .+\?$/, 'Block');
  await waitFor(async () => expect(await worksForHost()).toBe(false));

  const connie = await host.addPerson('Connie Contact');
  await press(/^Add contacts/);
  await press('Connie Contact', 'checkbox');
  await waitFor(async () => expect((await host.admin.get(`/members/${connie.id}`)).groupIds).toHaveLength(1));
  await press('Done');

  await press('End the link');
  await answer('End this link?', 'End the link');
  await screen.findByText('Ended');
});

test("a contractor's admin keeps a wrong code to correct it, sees who offers, and links a group", async () => {
  const { code } = await host.admin.post('/links', { groupId: cleaning.id });
  await renderApp(guest.admin, 'AcceptOffer');
  await fill('Link code', `${code}X`);
  await press('Continue');
  await screen.findAllByRole('alert');
  expect(screen.getByLabelText('Link code')).toHaveDisplayValue(`${code}X`);

  await fill('Link code', code.toLowerCase());
  await press('Continue');
  await screen.findByText(/become partners of .?Shop/);
  await press(/^Your group/);
  await press(/^Crew/, 'radio');
  await press('Link the group');
  await screen.findByText(/^Linked with/);
  expect(await worksForHost()).toBe(true);
  await goTo('Group', { id: crew.id });
  await screen.findByText(/^This group works for .?Shop/);
});

test('the review shows where a partner comes from, what they can read and whom they can find', async () => {
  await linkGroups(host, cleaning, guest, crew);
  await host.addPerson('Connie Contact', { groupIds: [cleaning.id] });
  await host.addPerson('Stella Staff');
  await host.admin.post('/tasks', { title: 'Mop', audience: { groupIds: [cleaning.id] } });
  await host.admin.post('/tasks', { title: 'Count', audience: { allOrg: true } });
  await renderApp(host.admin, 'Partners');
  await press(/Cleo/);
  await screen.findByText('Connie Contact');
  expect(screen.getByText(/^Through the link with .?Cleaners/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Tasks: 1')).toBeOnTheScreen();
  expect(screen.queryByText('Stella Staff')).toBeNull();
});

test('a copy that one organization cannot take yet waits on the device, and arrives once', async () => {
  const morgan = await host.addPerson('Morgan', { role: 'manager' });
  await guest.addPerson('Morgan', { role: 'manager', email: morgan.email });
  await guest.disturb({ mode: 'refuse', method: 'POST', path: '/tasks', times: 1 });
  await renderApp(morgan, 'TaskComposer');
  await fill('Title', 'Fire drill');
  await press(/^Audience/);
  await press(/^Whole organization/, 'checkbox');
  await press('Done · 2 people');
  await press('Cleaners', 'checkbox');
  await press(/^Audience in/);
  await press('Crew', 'checkbox');
  await press('Done · 1 person');
  await press('Send 2 copies');
  await screen.findByText('Refused');

  await restartApp();
  await goTo('MyWork');
  await press('Open');
  await screen.findByText(/^Audience in/);
  await press('Try again');
  await screen.findByText('0 of 3 done');
  expect((await cleo.get('/tasks?state=open')).items).toMatchObject([{ title: 'Fire drill' }]);
});

test("changing a partner's access leads back to their review, which shows the change", async () => {
  await host.addGroup('Repairs', { kind: 'partner' });
  const pat = await host.addPerson('Pat Partner', { role: 'partner', groupIds: [cleaning.id] });
  await renderApp(host.admin, 'Partner', { id: pat.id });
  await press('Change access');
  await press(/^Groups:/);
  await press(/^Repairs/, 'checkbox');
  await press(/^Done/);
  await press('Save');
  expect(await screen.findByText(/Cleaning.* and .*Repairs/)).toBeOnTheScreen();
});
