import { screen, waitFor } from '@testing-library/react-native';

import { fill, goTo, press, renderApp, restartApp, setOnline, world } from './support/app';

async function talkingPair() {
  const org = await world.addOrganization();
  const [mia, ben] = [await org.addPerson('Mia Member'), await org.addPerson('Ben Baker')];
  const { id } = await ben.post('/conversations', { memberIds: [mia.id] });
  const path = `/conversations/${id}/messages`;
  const storedTexts = async () => (await ben.get(path)).items.map(({ text }) => text).reverse();
  return { org, mia, ben, id, path, storedTexts };
}

async function send(text) {
  await fill('Message', text);
  await press('Send');
}

test('queued messages and a draft survive a restart, and leave once and in order', async () => {
  const { mia, id, storedTexts } = await talkingPair();
  await renderApp(mia, 'Conversation', { id });
  await screen.findByText('No messages yet. Say hello.');
  await setOnline(false);
  await send('First');
  await send('Second');
  await fill('Message', 'Half a thou');

  await restartApp();
  await goTo('Conversation', { id });
  await waitFor(() => expect(screen.getAllByText('Pending')).toHaveLength(2));
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Half a thou');
  expect(await storedTexts()).toEqual([]);

  await setOnline(true);
  await waitFor(() => expect(screen.queryAllByText('Pending').length).toBe(0));
  expect(await storedTexts()).toEqual(['First', 'Second']);
  expect(screen.getAllByText(/^(First|Second)$/)).toHaveLength(2);
});

test('a message that arrives while the history is loading is kept, and marked as read', async () => {
  const { org, mia, ben, id, path } = await talkingPair();
  const socket = await ben.connect();
  await ben.post(path, { text: 'Earlier' });
  await renderApp(mia, 'Chat');
  await screen.findByText('Earlier');
  await org.disturb({ mode: 'delay', ms: 300, method: 'GET', path, times: 1 });
  await goTo('Conversation', { id });
  await ben.post(path, { text: 'Meanwhile' });

  await socket.next('read', ({ seq }) => seq === 2);
  await screen.findByText('Meanwhile');
  await ben.delete(`${path}/${(await ben.get(path)).items[0].id}`);
  await screen.findByText('Message deleted');
});

test('a refused message shows the reason, and does not hold up the next', async () => {
  const { mia, id, storedTexts } = await talkingPair();
  await renderApp(mia, 'Conversation', { id });
  await send('Unstorable \0');
  await send('Fine');
  await screen.findByLabelText('Sent');
  expect(screen.getByText('Not sent')).toBeOnTheScreen();
  expect(screen.getByText(/^Please check your entry. This contains a character/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(await storedTexts()).toEqual(['Fine']);
});

test('a conversation says that a partner reads it, and closes when the partner leaves', async () => {
  const org = await world.addOrganization();
  const groupIds = [(await org.addGroup('Cleaners', { kind: 'partner' })).id];
  const partner = await org.addPerson('Pat Partner', { role: 'partner', groupIds });
  await renderApp(await org.addPerson('Mia Member', { groupIds }), 'NewChat');
  await screen.findByText('Ada Admin');
  await fill('Search people', 'pat');
  await waitFor(() => expect(screen.queryByText('Ada Admin')).not.toBeOnTheScreen());
  await press(/Pat Partner/, 'checkbox');
  await press('Start chat');
  await screen.findByText('An external partner reads this chat.');

  await org.admin.patch(`/members/${partner.id}`, { groupIds: [] });
  await screen.findByText('Nobody else is in this conversation any more.');
  expect(screen.queryByLabelText('Message')).toBeNull();
});
