import i18next from 'i18next';

import { membershipsLoaded } from '@/redux/sessionSlice';
import { currentSession, currentUserId, store } from '@/redux/store';
import { createEmitter } from '@/utils/emitter';
import { showToast } from '@/utils/toast';

import { saveCache } from './cache/persistence';
import { queryClient } from './cache/queryClient';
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

/** Forgets what was read in an organization, apart from what is on screen. */
export async function dropHiddenData(orgId) {
  const userId = currentUserId();
  queryClient.removeQueries({ queryKey: [userId, orgId], predicate: (query) => !query.getObserversCount() });
  await Promise.all([saveCache(), cacheDropped.emit({ userId, orgId })]);
}

/** What is on screen goes too, and loads again under the new access. */
function dropOrganizationCache(orgId) {
  queryClient.resetQueries({ queryKey: [currentUserId(), orgId] });
  return dropHiddenData(orgId);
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
    if (!now && memberships.length)
      showToast({ message: i18next.t('work:accessEnded', { name: old.orgName }) });
  }
  // With the last membership gone, the server refuses the refresh, and its reason is shown at sign-in.
  if (before.length && !memberships.length) await refreshTokens();
  return null;
}

/** Keeps the store's memberships and their unread counts fresh. The data itself lives in the store. */
export const membershipsQuery = (userId) =>
  recordQuery(userId, null, { kind: 'membership', path: '/me/memberships', request: syncMemberships });
