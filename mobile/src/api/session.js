import { storageOf } from '@/platform/storage';
import { SESSION_HEADERS, signInChangedElsewhere, withCredentialsLock } from '@/platform/vault';
import { membershipsLoaded, signedIn, signedOut } from '@/redux/sessionSlice';
import { currentUserId, saveStoreNow, store, storeRestored } from '@/redux/store';
import { createEmitter } from '@/utils/emitter';
import { hideToast } from '@/utils/toast';

import { closeCache, eraseCache, openCache } from './cache/persistence';
import { apiFor, credentialHeaders } from './client';
import { closeDrafts, countDrafts, openDrafts } from './drafts';
import { send } from './http';
import { cacheDropped, fetchMemberships } from './memberships';
import { isUnsentWork } from './outbox';
import { allEntries, loadEntries } from './outbox/entries';
import { releaseSteps } from './outbox/stepTypes';
import { dropTokens, keepTokens, refreshRefused, restoreTokens, revokeDroppedTokens } from './tokens';

const FAREWELL_MS = 2000;

/** Fires with the person's API just before they sign out, for a last call such as removing a push token. */
export const signingOut = createEmitter();

const openLocalData = (userId) => Promise.all([openCache(userId), openDrafts(userId), loadEntries(userId)]);

/** Signs out and deletes what was read from the server. Unsent work stays, for that person's return. */
export async function endSession(reason) {
  const userId = currentUserId();
  if (!userId) return;
  const tokensDropped = dropTokens();
  store.dispatch(signedOut(reason));
  closeCache();
  closeDrafts();
  // Its retry action would run as the next person.
  hideToast();
  await Promise.allSettled([tokensDropped, eraseCache(userId), cacheDropped.emit({ userId })]);
  revokeDroppedTokens();
}

refreshRefused.subscribe(endSession);

// On its way out, this tab would save again what the other one has just deleted.
signInChangedElsewhere.subscribe(() => {
  closeCache();
  closeDrafts();
  return eraseCache(currentUserId());
});

/** Picks up where the app was closed. It asks the server nothing, so it works offline. */
export async function restoreSession() {
  await storeRestored;
  const userId = currentUserId();
  await ((await restoreTokens(userId)) ? openLocalData(userId) : endSession());
}

/** Makes a call that answers with a session, and becomes that person, in `orgId` if the reply names one. */
export const startSession = (path, data) =>
  withCredentialsLock(async () => {
    const session = await send({ method: 'post', path, data, headers: SESSION_HEADERS });
    const headers = credentialHeaders(session.accessToken);
    const get = (route, config) => send({ path: route, headers, ...config });
    // With the memberships at hand, the next screen is the right one. Without, they are asked for again.
    const memberships = await fetchMemberships({ get }).catch(() => null);
    await endSession();
    await openLocalData(session.user.id);
    await keepTokens(session);
    store.dispatch(signedIn({ user: session.user, activeOrgId: session.orgId ?? null }));
    if (memberships) store.dispatch(membershipsLoaded(memberships));
    await saveStoreNow();
  });

/** How many queued items and drafts signing out would delete. */
export const countUnsent = () => allEntries().filter(isUnsentWork).length + countDrafts();

/** Leaves nothing of the person on the device. Ask first if `countUnsent()` is not zero. */
export async function signOut() {
  const userId = currentUserId();
  let timer;
  await Promise.race([
    signingOut.emit(apiFor(null)).catch(() => {}),
    new Promise((resolve) => (timer = setTimeout(resolve, FAREWELL_MS))),
  ]);
  clearTimeout(timer);
  const unsent = allEntries();
  await endSession();
  await Promise.all([storageOf(userId).removeAll(), ...unsent.map(releaseSteps)]);
}
