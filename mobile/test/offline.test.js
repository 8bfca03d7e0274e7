import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import { signIn } from '@/api/auth';
import { readDraft, writeDraft } from '@/api/drafts';
import { enqueue } from '@/api/outbox';
import { allEntries } from '@/api/outbox/entries';
import { endSession } from '@/api/session';
import { currentUserId } from '@/redux/store';
import { currentQuestion } from '@/utils/confirm';

import { goTo, press, renderApp, restartApp, setOnline, world } from './support/app';
import { device } from './support/device';

const makeGroup = (name) => ({ type: 'request', path: '/groups', body: { name, kind: 'team' } });
const queueGroups = (names, work) =>
  act(() => enqueue({ label: names.join(), steps: names.map(makeGroup), ...work }));
const outboxEmpties = () => waitFor(() => expect(allEntries()).toEqual([]));
const stored = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

let org;
let ada;

// Ids grow with time, so this is the order of arrival.
async function groupNames() {
  const { items } = await org.admin.get('/groups');
  return items.sort((a, b) => a.id.localeCompare(b.id)).map(({ name }) => name);
}

beforeEach(async () => {
  org = await world.addOrganization();
  ada = await org.addPerson('Ada Second', { role: 'admin' });
  await renderApp(ada, 'MyWork');
});

test('work queued offline outlasts a restart and lost replies, and arrives once and in order', async () => {
  await setOnline(false);
  await queueGroups(['C', 'A'], { lane: 'one' });
  await queueGroups(['B'], { lane: 'one' });
  await restartApp();
  await goTo('MyWork');
  expect(await screen.findAllByText('Waiting for a connection')).toHaveLength(2);
  expect(await groupNames()).toEqual([]);

  await org.disturb({ mode: 'loseReply', method: 'POST', path: '/groups', times: 2 });
  await setOnline(true);
  await outboxEmpties();
  expect(await groupNames()).toEqual(['C', 'A', 'B']);
  expect(await stored()).not.toContain('outbox/');
});

test('a failing server is tried again, and holds up its own lane', async () => {
  await org.disturb({ mode: 'fail', method: 'POST', path: '/groups' });
  await queueGroups(['First'], { lane: 'one' });
  await queueGroups(['Second'], { lane: 'one' });
  await screen.findByText('Something went wrong on the server. Please try again.');
  expect(allEntries()[1].failures).toBe(0);
  await org.calm();
  await outboxEmpties();
  expect(await groupNames()).toEqual(['First', 'Second']);
});

test('a refusal is shown and kept without blocking the lane, and can be retried or discarded', async () => {
  await org.disturb({ mode: 'refuse', method: 'POST', path: '/groups', times: 1 });
  await queueGroups(['Refused'], { lane: 'one' });
  await queueGroups(['Behind it'], { lane: 'one' });
  await screen.findByText('Not sent: Your role does not allow this.');
  await waitFor(async () => expect(await groupNames()).toEqual(['Behind it']));
  await press('Try again');
  await outboxEmpties();
  expect(await groupNames()).toEqual(['Behind it', 'Refused']);

  await queueGroups(['Refused']);
  await screen.findByText('There is already a group with this name in the same place.');
  await press('Discard');
  await screen.findByText('Discard this?');
  await act(async () => currentQuestion.get().answer(true));
  await outboxEmpties();
});

test('a fault on the device gets a second try, and is shown if it lasts', async () => {
  await setOnline(false);
  await queueGroups(['Broken off']);
  const write = AsyncStorage.setItem.getMockImplementation();
  AsyncStorage.setItem.mockImplementation(async (key, value) => {
    if (!key.includes('outbox/')) return write(key, value);
    AsyncStorage.setItem.mockImplementation(write);
    throw new Error('Broken off');
  });
  await setOnline(true);
  await outboxEmpties();
  expect(AsyncStorage.setItem.getMockImplementation()).toBe(write);
  expect(await groupNames()).toEqual(['Broken off']);

  await queueGroups([], { steps: [{ type: 'request', method: 'unknown', path: '/groups' }] });
  await screen.findByText('Not sent: Something went wrong.');
});

test('a newer entry replaces a waiting one, and the same id is queued once', async () => {
  await setOnline(false);
  await queueGroups(['Old'], { replaces: 'ticks' });
  await queueGroups(['New'], { replaces: 'ticks', id: 'tap' });
  await queueGroups(['Second tap'], { id: 'tap' });
  await setOnline(true);
  await outboxEmpties();
  expect(await groupNames()).toEqual(['New']);
});

test("a forced sign-out keeps unsent work for that person's return, and from everyone else", async () => {
  await org.disturb({ mode: 'fail', method: 'POST', path: '/groups' });
  await queueGroups(['Kept']);
  writeDraft({ userId: ada.id, orgId: org.id }, 'post', 'Half a thought');
  await world.stranger.post('/auth/sign-out', { refreshToken: ada.session.refreshToken });
  await screen.findByText('Your sign-in has ended. Please sign in again.');
  await org.calm();

  await act(() => signIn({ email: org.admin.email, password: org.admin.password }));
  expect(allEntries()).toEqual([]);
  expect(readDraft(org.id, 'post')).toBeUndefined();
  await act(endSession);
  expect(await groupNames()).toEqual([]);

  await act(() => signIn({ email: ada.email, password: ada.password }));
  expect(readDraft(org.id, 'post')).toBe('Half a thought');
  await waitFor(async () => expect(await groupNames()).toEqual(['Kept']));
});

test('signing out warns of unsent work, leaves nothing behind, and ends the sign-in on the server', async () => {
  await setOnline(false);
  await queueGroups(['Never sent']);
  await goTo('More');
  await press('Sign out');
  await screen.findByText(/1 draft or item has not been sent/);
  await press('Stay signed in');
  expect(currentUserId()).toBe(ada.id);

  await press('Sign out');
  await press('Delete and sign out');
  await screen.findByText('Welcome back');
  await waitFor(async () => expect(await stored()).not.toContain(ada.id));
  await setOnline(true);
  await waitFor(() => expect(device.secrets.has('crewline.credentials')).toBe(false));
  await expect(ada.get('/me')).rejects.toMatchObject({ status: 401 });
});
