import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';

import { isSocketIn } from '@/api/socket';
import { pushChannel } from '@/platform/push/channel';

import { press, renderApp, restartApp, world } from './support/app';
import { device } from './support/device';

jest.mock('expo-notifications', () => {
  const subscription = () => ({ remove() {} });
  return {
    AndroidImportance: { HIGH: 6 },
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    getPermissionsAsync: jest.fn(),
    getDevicePushTokenAsync: jest.fn(),
    getLastNotificationResponse: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
    addNotificationReceivedListener: subscription,
    addNotificationResponseReceivedListener: subscription,
  };
});

const BANNER = 'Notifications are off. Badges still show what is new.';

afterEach(() => (pushChannel.permission = 'granted'));

/** Someone with two jobs, and a way for each one's admin to write to them. */
async function withTwoJobs() {
  const [shop, clinic] = [await world.addOrganization('Shop'), await world.addOrganization('Clinic')];
  const mia = await shop.addPerson('Mia Member');
  await clinic.addPerson('Mia Member', { email: mia.email });
  async function writeIn({ admin }, text) {
    const { id } = await admin.post('/conversations', { memberIds: [mia.id] });
    await admin.post(`/conversations/${id}/messages`, { text });
    return id;
  }
  return { shop, clinic, mia, writeIn };
}

test('a notification follows the preferences of its organization, and a tap opens its item there', async () => {
  const { shop, clinic, mia, writeIn } = await withTwoJobs();
  await renderApp(mia, 'NotificationSettings');
  await waitFor(() => expect(screen.getAllByLabelText('Chat')).toHaveLength(2));
  fireEvent(screen.getAllByLabelText('Chat')[0], 'valueChange', false);
  await waitFor(async () => expect((await mia.get('/notification-preferences')).chat).toBe(false));
  await waitFor(() => expect(isSocketIn(shop.id)).toBe(true));

  await writeIn(shop, 'Muted');
  const subject = { orgId: clinic.id, kind: 'conversation', id: await writeIn(clinic, 'Ward 3 needs you') };
  await waitFor(() => expect(pushChannel.badge).toBe(2));
  expect(pushChannel.shown).toEqual([{ title: 'Clinic', body: 'New message', subject }]);

  await act(() => pushChannel.fire({ ...subject, opened: true }));
  await screen.findByText('In Clinic');
  await screen.findByText('Ward 3 needs you');
  await waitFor(() => expect(pushChannel.badge).toBe(1));
});

test("signing out takes a person's notifications and badge off a shared phone", async () => {
  const { shop, clinic, mia, writeIn } = await withTwoJobs();
  await renderApp(mia, 'More');
  await waitFor(() => expect(isSocketIn(shop.id)).toBe(true));
  await writeIn(clinic, 'Ward 3 needs you');
  await waitFor(() => expect([pushChannel.shown.length, pushChannel.badge]).toEqual([1, 1]));

  await press('Sign out');
  await screen.findByText('Welcome back');
  await waitFor(() => expect([pushChannel.shown.length, pushChannel.badge]).toEqual([0, 0]));
});

test('the background refresh tells once of what came while the app was closed', async () => {
  const { clinic, mia, writeIn } = await withTwoJobs();
  await renderApp(mia);
  screen.unmount();
  await writeIn(clinic, 'Ward 3 needs you');

  expect([await device.refreshInBackground(), await device.refreshInBackground()]).toEqual([
    'success',
    'success',
  ]);
  const subject = { orgId: clinic.id, kind: 'conversation' };
  expect(pushChannel.shown).toEqual([{ title: 'Clinic', body: 'New message', subject }]);
  expect(pushChannel.badge).toBe(1);
});

test('with notifications denied, the banner shows once and the badges keep working', async () => {
  const { shop, mia, writeIn } = await withTwoJobs();
  pushChannel.permission = 'denied';
  await renderApp(mia);
  await screen.findByText(BANNER);

  await restartApp();
  await writeIn(shop, 'Hello');
  await press('Chat, 1 waiting', 'tab');
  expect(screen.queryByText(BANNER)).toBeNull();
  expect(pushChannel.shown).toEqual([]);
});

test("a phone's channel asks once, does without a token, and passes on the tap that started the app", async () => {
  const { pushChannel: channel } = jest.requireActual('@/platform/push/channel');
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied' });
  expect(await Promise.all([channel.register(), channel.register()])).toEqual([null, null]);

  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted' });
  Notifications.getDevicePushTokenAsync.mockRejectedValueOnce(new Error('No credentials in this build'));
  Notifications.getDevicePushTokenAsync.mockResolvedValueOnce({ data: 'token' });
  expect([await channel.register(), await channel.register()]).toEqual([null, 'token']);
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);

  const data = { orgId: 'org', kind: 'task', id: 'task' };
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data } } },
  });
  const handler = jest.fn();
  channel.onReceive(handler);
  expect(handler.mock.calls).toEqual([[{ ...data, opened: true }]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
