import { topicOf } from '#domain/notifications.js';
import { setLanguage } from '@/i18n';
import { pushChannel } from '@/platform/push/channel';
import { storageOf } from '@/platform/storage';
import { currentSession, storeRestored } from '@/redux/store';

import { apiFor } from '../client';
import { fetchMemberships } from '../memberships';
import { heldAccessToken, restoreTokens } from '../tokens';
import { showNotice } from './notices';

const LAST_COUNTS = 'notifications/lastCounts';
const COUNTED_KINDS = ['article', 'task', 'conversation'];

/** Puts the total on the app's icon, and keeps the counts for the background refresh to compare with. */
export async function noteUnread(userId, memberships) {
  const counts = Object.fromEntries(memberships.map(({ orgId, unread }) => [orgId, unread]));
  await storageOf(userId).write(LAST_COUNTS, counts);
  await pushChannel.setBadge(memberships.reduce((sum, { unreadCount }) => sum + unreadCount, 0));
}

/** Tells of each count that has grown since the app last looked. It runs with no screen and no socket. */
export async function noticeGrownCounts() {
  await storeRestored;
  const { user } = currentSession();
  if (!user || !(heldAccessToken() || (await restoreTokens(user.id)))) return;
  const memberships = await fetchMemberships(apiFor(null));
  const before = (await storageOf(user.id).read(LAST_COUNTS)) ?? {};
  const active = memberships.find(({ orgId }) => orgId === currentSession().activeOrgId) ?? memberships[0];
  await setLanguage(user.language, active?.defaultLanguage);
  for (const { orgId, unread } of memberships) {
    const hasGrown = (kind) => unread[topicOf(kind)] > (before[orgId]?.[topicOf(kind)] ?? 0);
    for (const kind of COUNTED_KINDS.filter(hasGrown)) await showNotice({ orgId, kind });
  }
  await noteUnread(user.id, memberships);
}
