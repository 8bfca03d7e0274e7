import { createEmitter } from '@/utils/emitter';

const KEY = 'crewline.credentials';

/** Asks the server to keep the refresh token in an HttpOnly cookie, out of any script's reach. */
export const SESSION_HEADERS = { 'X-Refresh-Cookie': '1' };

export const readCredentials = async () => JSON.parse(localStorage.getItem(KEY));

// Only whose cookie it is gets stored: the access token stays in memory.
export const writeCredentials = async ({ serverUrl, userId, signedOut }) =>
  localStorage.setItem(KEY, JSON.stringify({ serverUrl, userId, signedOut }));

export const eraseCredentials = async () => localStorage.removeItem(KEY);

/** Runs `work` while no other tab is using the cookie. Browsers have no locks on plain HTTP. */
export const withCredentialsLock = (work) => (navigator.locks ? navigator.locks.request(KEY, work) : work());

/** Fires just before this tab reloads because another has signed in or out. */
export const signInChangedElsewhere = createEmitter();

const signedInUser = (json) => {
  const credentials = JSON.parse(json);
  return credentials?.signedOut ? undefined : credentials?.userId;
};

// Tabs share the cookie, so a sign-in or sign-out in one of them holds for all.
window.addEventListener('storage', async ({ key, oldValue, newValue }) => {
  if (key !== KEY || signedInUser(oldValue) === signedInUser(newValue)) return;
  await signInChangedElsewhere.emit();
  window.location.reload();
});
