import { topicOf } from '#domain/notifications.js';
import { currentUserId } from '@/redux/store';

import { queryClient } from '../cache/queryClient';
import { recordQuery, useOrgMutation, useOrgQuery } from '../resource';

const PREFERENCES = { kind: 'notificationPreferences', path: '/notification-preferences' };

export const useNotificationPreferences = (orgId) => useOrgQuery({ ...PREFERENCES, orgId });

export const useChangeNotificationPreferences = (orgId) =>
  useOrgMutation({
    orgId,
    request: (api, changes) => api.patch(PREFERENCES.path, changes),
    optimistic: (cache, changes) => cache.update(PREFERENCES.kind, (before) => ({ ...before, ...changes })),
    refresh: [PREFERENCES.kind],
  });

/** Whether the person wants to be told of this kind of item in that organization. */
export async function wantsNotice({ orgId, kind }) {
  const topic = topicOf(kind);
  if (!topic) return false;
  const preferences = await queryClient.fetchQuery(recordQuery(currentUserId(), orgId, PREFERENCES));
  return preferences[topic];
}
