import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanup, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { createWorld } from '#testing/world.js';

import { chooseServer } from '@/api/auth';
import { closeCache, saveCache } from '@/api/cache/persistence';
import { openScreen } from '@/api/openItem';
import { endSession } from '@/api/session';
import { keepTokens } from '@/api/tokens';
import { navigationRef } from '@/platform/navigation';
import { outboxLoaded } from '@/redux/outboxSlice';
import { signedIn } from '@/redux/sessionSlice';
import { store, storeRestored } from '@/redux/store';
import App from '@/root/App';
import '@/screens/auth/AccountLinkScreen';
import { currentQuestion } from '@/utils/confirm';
import { hideToast } from '@/utils/toast';

import { announceLink, announceNetwork, device } from './device';

export const serverUrl = process.env.TEST_SERVER_URL;

export const world = createWorld(serverUrl);

const tabsAreUp = () => waitFor(() => expect(navigationRef.isReady()).toBe(true));

/** The whole app with nobody signed in. `link` is what it was opened by; `server: null` is a first start. */
export async function renderSignedOut({ link = null, server = serverUrl } = {}) {
  await storeRestored;
  chooseServer(server);
  device.launchUrl = link;
  render(<App />);
}

/** The whole app as a person of the `world`, in their organization, on the screen of that name if one is given. */
export async function renderApp(person, screenName, params) {
  await storeRestored;
  chooseServer(serverUrl);
  await keepTokens(person.session);
  store.dispatch(signedIn({ user: await person.get('/me'), activeOrgId: person.orgId }));
  render(<App />);
  await tabsAreUp();
  if (screenName) await goTo(screenName, params);
}

export const goTo = (screenName, params) =>
  act(async () => openScreen(store.getState().session.activeOrgId, screenName, params));

/** Closes the app and opens it again, with only what the device has stored. */
export async function restartApp(whileClosed) {
  await saveCache();
  screen.unmount();
  closeCache();
  store.dispatch(outboxLoaded([]));
  await whileClosed?.();
  render(<App />);
  await tabsAreUp();
}

/** What NetInfo reports. Queries and the outbox wait while offline; to fail a request, use `disturb`. */
export const setOnline = (isOnline) => act(async () => announceNetwork(isOnline));

export const openLink = (url) => act(async () => announceLink(url));

/** Presses the control of that name, once it is there. */
export async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(control));
}

/** Types into the field with that label, once it is there. */
export const fill = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

export async function resetDevice() {
  cleanup();
  await endSession();
  currentQuestion.get()?.answer(false);
  hideToast();
  await AsyncStorage.clear();
  device.secrets.clear();
  Object.assign(device, { isConnected: true, launchUrl: null });
}
