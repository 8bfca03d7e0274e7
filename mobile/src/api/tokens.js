import i18next from 'i18next';
import { jwtDecode } from 'jwt-decode';

import {
  eraseCredentials,
  readCredentials,
  SESSION_HEADERS,
  withCredentialsLock,
  writeCredentials,
} from '@/platform/vault';
import { userChanged } from '@/redux/sessionSlice';
import { store } from '@/redux/store';
import { createEmitter } from '@/utils/emitter';

import { ApiError } from './errors';
import { send } from './http';
import { serverUrl } from './server';

const RENEW_EARLY_MS = 60_000;

/** Fires after each change of the access token. */
export const tokenChanged = createEmitter();
/** Fires with the server's reason when it refuses a refresh. */
export const refreshRefused = createEmitter();

let credentials = null;
let refreshing = null;

const notSignedIn = () =>
  new ApiError({ message: i18next.t('auth:signedOut'), status: 401, code: 'SESSION_ENDED', retryable: true });

function hold(next) {
  credentials = next;
  tokenChanged.emit();
}

export const heldAccessToken = () => credentials?.accessToken;

export const timeUntilRenewal = () => (credentials?.renewAt ?? 0) - Date.now();

export async function keepTokens({ accessToken, refreshToken }) {
  const { sub: userId, iat, exp } = jwtDecode(accessToken);
  // Counted from now, because the device's clock may be far from the server's.
  const lifetime = (exp - iat) * 1000;
  const renewAt = Date.now() + Math.max(lifetime - RENEW_EARLY_MS, lifetime / 2);
  const next = { serverUrl: serverUrl(), userId, accessToken, refreshToken, renewAt };
  await writeCredentials(next);
  hold(next);
}

/** Whether this device holds that person's sign-in, for the server that is chosen. */
export async function restoreTokens(userId) {
  const stored = await readCredentials();
  const isTheirs = Boolean(stored) && !stored.signedOut && stored.userId === userId;
  hold(isTheirs && stored.serverUrl === serverUrl() ? stored : null);
  return Boolean(credentials);
}

const presentRefreshToken = (path, { serverUrl: server, refreshToken }) =>
  send({ method: 'post', path, server, data: { refreshToken }, headers: SESSION_HEADERS });

async function exchangeRefreshToken() {
  const presented = credentials;
  if (!presented) throw notSignedIn();
  const session = await presentRefreshToken('/auth/refresh', presented).catch((error) => {
    if (credentials === presented && (error.needsSignIn || !error.retryable))
      refreshRefused.emit(error.message);
    throw error;
  });
  // They signed out meanwhile, or another tab put someone else's sign-in in the cookie.
  if (credentials !== presented || session.user.id !== presented.userId) throw notSignedIn();
  await keepTokens(session);
  store.dispatch(userChanged(session.user));
}

/** However many callers need a refresh, one is in flight. */
export function refreshTokens() {
  refreshing ??= withCredentialsLock(exchangeRefreshToken).finally(() => (refreshing = null));
  return refreshing;
}

/** A live access token of that person. `rejected` is one that the server has just turned down. */
export async function accessTokenOf(userId, rejected) {
  const isTheirs = () => Boolean(credentials) && credentials.userId === userId;
  if (isTheirs() && (timeUntilRenewal() <= 0 || credentials.accessToken === rejected)) await refreshTokens();
  if (!isTheirs()) throw notSignedIn();
  return credentials.accessToken;
}

/** Ends the use of the tokens at once. The server hears of it from `revokeDroppedTokens`. */
export async function dropTokens() {
  const dropped = credentials;
  hold(null);
  if (dropped) await writeCredentials({ ...dropped, accessToken: undefined, signedOut: true });
}

/** Tells the server of a sign-out, which may have been made offline. */
export const revokeDroppedTokens = () =>
  withCredentialsLock(async () => {
    const stored = await readCredentials();
    if (!stored?.signedOut) return;
    const isSettled = await presentRefreshToken('/auth/sign-out', stored).then(
      () => true,
      (error) => error.needsSignIn || !error.retryable,
    );
    if (isSettled && !credentials) await eraseCredentials();
  });
