import { currentUserId } from '@/redux/store';

import { partsOf } from './keys';
import { queryClient } from './queryClient';

const QUIET_MS = 1000;
// Polls are posts, and share their queries.
const CACHED_AS = { poll: 'post' };
const COUNTED_IN_BADGES = ['task', 'article', 'conversation'];

function isTouchedBy(query, { orgId, kind, id }) {
  const key = partsOf(query.queryKey);
  if (key.kind === 'membership') return kind === 'membership' || COUNTED_IN_BADGES.includes(kind);
  if (key.orgId !== orgId || key.kind !== (CACHED_AS[kind] ?? kind)) return false;
  return !id || !key.id || key.id === id;
}

const firstLoadsUnderWay = (filter) =>
  queryClient
    .getQueryCache()
    .findAll({ ...filter, fetchStatus: 'fetching' })
    .filter((query) => query.state.data === undefined);

/** Resolves once what is on screen has something to show, or has failed. */
export const firstLoadsSettled = () => Promise.allSettled(firstLoadsUnderWay().map(({ promise }) => promise));

async function refreshWhere(predicate) {
  const filter = { queryKey: [currentUserId()], predicate };
  // A first load that is under way may have been answered before the change, and is not restarted by itself.
  const firstLoads = firstLoadsUnderWay(filter);
  await Promise.all([
    queryClient.invalidateQueries(filter),
    ...firstLoads.map(async ({ promise, queryKey }) => {
      await Promise.allSettled([promise]);
      await queryClient.invalidateQueries({ queryKey, exact: true });
    }),
  ]);
}

/** Refetches what is on screen and marks the rest stale. A change is `{ orgId, kind, id? }`. */
export const refreshNow = (changes) =>
  refreshWhere((query) => changes.some((change) => isTouchedBy(query, change)));

const waiting = new Map();
let isResting = false;

async function refreshWaiting() {
  isResting = waiting.size > 0;
  if (!isResting) return;
  const changes = [...waiting.values()];
  waiting.clear();
  await refreshNow(changes);
  setTimeout(refreshWaiting, QUIET_MS);
}

/** Like `refreshNow` for the first change; those that follow it closely share one refetch. */
export function refreshSoon({ orgId, kind, id }) {
  waiting.set(`${orgId}/${kind}/${id}`, { orgId, kind, id });
  if (!isResting) refreshWaiting();
}

/** After a gap in the socket, anything may have changed. */
export const refreshEverything = () => refreshWhere(() => true);
