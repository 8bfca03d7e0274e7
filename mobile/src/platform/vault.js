import * as SecureStore from 'expo-secure-store';

import { createEmitter } from '@/utils/emitter';

const KEY = 'crewline.credentials';
// A background refresh must be able to read it while the phone is locked; a backup must not carry it.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Sent with each call that returns or ends a session. */
export const SESSION_HEADERS = {};

export const readCredentials = async () => JSON.parse(await SecureStore.getItemAsync(KEY, OPTIONS));

export const writeCredentials = (credentials) =>
  SecureStore.setItemAsync(KEY, JSON.stringify(credentials), OPTIONS);

export const eraseCredentials = () => SecureStore.deleteItemAsync(KEY, OPTIONS);

/** Never fires on a phone, which has no other tabs. */
export const signInChangedElsewhere = createEmitter();

let lastHolder = Promise.resolve();

/** Runs `work` while nothing else is using the refresh token. */
export function withCredentialsLock(work) {
  const result = lastHolder.then(work);
  lastHolder = result.catch(() => {});
  return result;
}
