import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, screen } from '@testing-library/react-native';
import * as BackgroundTask from 'expo-background-task';
import * as Haptics from 'expo-haptics';
import * as SecureStore from 'expo-secure-store';
import { AppState, Linking } from 'react-native';

import { haptics } from '@/platform/haptics';
import { watchReachability } from '@/platform/network';
import { defineBackgroundRefresh } from '@/platform/push/backgroundRefresh';

import { renderApp, world } from '../support/app';
import { device } from '../support/device';

test("tokens fit the secure store's 2,048 bytes, stay on this device, and are stored nowhere else", async () => {
  const write = jest.spyOn(SecureStore, 'setItemAsync');
  const { admin } = await world.addOrganization();
  await renderApp(admin);
  const [key, value, options] = write.mock.lastCall;
  expect(key).toMatch(/^[\w.-]+$/);
  expect(value).toContain(admin.session.refreshToken);
  expect(Buffer.byteLength(value)).toBeLessThan(2048);
  expect(options).toEqual({ keychainAccessible: 'afterFirstUnlockThisDeviceOnly' });
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(
    admin.session.refreshToken,
  );
});

test('a link to an item opens it in the running app', async () => {
  const { admin } = await world.addOrganization();
  const { id } = await admin.post('/tasks', {
    title: 'Count the till',
    audience: { allOrg: true },
    status: 'sent',
  });
  const listen = jest.spyOn(Linking, 'addEventListener');
  await renderApp(admin);
  const [, onLink] = listen.mock.calls.findLast(([event]) => event === 'url');
  await act(async () => onLink({ url: `crewline://tasks/${id}` }));
  await screen.findByRole('button', { name: 'Mark done' });
});

test("reachability asks the app's own server, and again on coming back to the front", () => {
  const [configure, refresh] = [jest.spyOn(NetInfo, 'configure'), jest.spyOn(NetInfo, 'refresh')];
  const listen = jest.spyOn(AppState, 'addEventListener').mockReturnValueOnce({ remove() {} });
  const stop = watchReachability('https://crewline.example', () => {});
  expect(configure.mock.lastCall[0].reachabilityUrl).toBe('https://crewline.example/health');
  refresh.mockClear();
  for (const state of ['background', 'active']) listen.mock.lastCall[1](state);
  expect(refresh).toHaveBeenCalledTimes(1);
  stop();
});

test('a background refresh tells the system whether it worked', async () => {
  const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
  defineBackgroundRefresh(jest.fn().mockResolvedValueOnce().mockRejectedValueOnce(new Error('Offline')));
  expect([await device.refreshInBackground(), await device.refreshInBackground()]).toEqual([Success, Failed]);
});

test('haptics use the system’s patterns, and a device without a motor is no error', async () => {
  for (const buzz of [Haptics.notificationAsync, Haptics.selectionAsync])
    buzz.mockClear().mockRejectedValue(new Error('No motor'));
  expect([haptics.success(), haptics.error(), haptics.tick()]).toEqual([undefined, undefined, undefined]);
  expect(Haptics.notificationAsync.mock.calls).toEqual([['success'], ['error']]);
  expect(Haptics.selectionAsync).toHaveBeenCalledTimes(1);
});
