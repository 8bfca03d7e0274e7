import { membershipsLoaded } from '@/redux/sessionSlice';
import { currentSession, currentUserId, store } from '@/redux/store';
import { createEmitter } from '@/utils/emitter';

import { saveCache } from './cache/persistence';
import { queryClient } from './cache/queryClient';
import { refreshNow } from './cache/refresh';
import { recordQuery } from './resource';
import { refreshTokens } from './tokens';

/** Fires with `{ userId, orgId? }` when copies of the server's data, such as downloads, must be deleted. */
export const cacheDropped = createEmitter();

const accessOf = (membership) => membership && [membership.role, ...[...membership.groupIds].sort()].join();

export async function fetchMemberships(api) {
  const memberships = [];
  let cursor;
  do {
    const page = await api.get('/me/memberships', { params: { limit: 100, cursor } });
    memberships.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return memberships;
}

/** Forgets what was read in an organization. What is on screen loads again, under the new access. */
export async function dropOrganizationCache(orgId) {
  const userId = currentUserId();
  queryClient.removeQueries({ queryKey: [userId, orgId], predicate: (query) => !query.getObserversCount() });
  queryClient.resetQueries({ queryKey: [userId, orgId] });
  await Promise.all([saveCache(), cacheDropped.emit({ userId, orgId })]);
}

async function syncMemberships(api) {
  const userId = currentUserId();
  const memberships = await fetchMemberships(api);
  if (userId !== currentUserId()) return null;
  const before = currentSession().memberships ?? [];
  store.dispatch(membershipsLoaded(memberships));
  for (const old of before) {
    const now = memberships.find(({ orgId }) => orgId === old.orgId);
    if (accessOf(now) !== accessOf(old)) dropOrganizationCache(old.orgId);
  }
  // With the last membership gone, the server refuses the refresh, and its reason is shown at sign-in.
  if (before.length && !memberships.length) await refreshTokens();
  return null;
}

/** Keeps the store's memberships and their unread counts fresh. The data itself lives in the store. */
export const membershipsQuery = (userId) =>
  recordQuery(userId, null, { kind: 'membership', path: '/me/memberships', request: syncMemberships });

export const refreshMemberships = () => refreshNow([{ kind: 'membership' }]);
