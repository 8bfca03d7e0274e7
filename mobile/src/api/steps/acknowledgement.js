import { currentUserId } from '@/redux/store';

import { cacheOf } from '../cache/edits';

/** `{ type: 'acknowledgement', articleId, seen }` */
export async function run({ articleId, seen }, { api, entry }) {
  await api.post(`/news/${articleId}/ack`, seen);
  if (entry.userId !== currentUserId()) return;
  // The saved copy must not ask again, even if the connection is gone before it is refetched.
  cacheOf(entry.orgId).patch('article', articleId, { awaitsAck: false, acknowledgedAt: new Date().toJSON() });
}
