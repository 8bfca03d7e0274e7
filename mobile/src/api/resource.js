import {
  infiniteQueryOptions,
  keepPreviousData,
  queryOptions,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import { queryKeyOf } from './cache/keys';
import './cache/withdrawals';
import { apiFor } from './client';
import { useScope } from './scope';

export { useOrgMutation } from './mutation';

const SEARCH_KEPT_MS = 60_000;

function sharedOptions(userId, orgId, { kind, id, path, params, persist = !params?.q, ...options }) {
  return {
    queryKey: queryKeyOf(userId, orgId, { kind, id, path, params }),
    meta: { persist },
    ...(!persist && { gcTime: SEARCH_KEPT_MS }),
    ...options,
  };
}

/** react-query's options for one record, for `useQueries` and prefetching. `request` replaces the GET. */
export const recordQuery = (userId, orgId, { request, ...resource }) =>
  queryOptions({
    queryFn: ({ signal }) =>
      request
        ? request(apiFor(orgId), { signal })
        : apiFor(orgId).get(resource.path, { params: resource.params, signal }),
    ...sharedOptions(userId, orgId, resource),
  });

/** The same for a list that is read by cursor. */
export const listQuery = (userId, orgId, resource) =>
  infiniteQueryOptions({
    queryFn: ({ signal, pageParam: cursor }) =>
      apiFor(orgId).get(resource.path, {
        params: { ...resource.params, cursor: cursor ?? undefined },
        signal,
      }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    ...sharedOptions(userId, orgId, resource),
  });

/** `keepPrevious` leaves the last result up while a new search loads, but never another organization's. */
const placeholderOptions = (keepPrevious, orgId) =>
  keepPrevious && {
    placeholderData: (data, query) => (query?.queryKey[1] === orgId ? keepPreviousData(data) : undefined),
  };

/** One record: `{ kind, id?, path, params?, orgId? }`, and any of react-query's options. */
export function useOrgQuery({ orgId: chosenOrgId, keepPrevious, ...resource }) {
  const { userId, orgId } = useScope(chosenOrgId);
  return useQuery({ ...placeholderOptions(keepPrevious, orgId), ...recordQuery(userId, orgId, resource) });
}

/** A list: react-query's infinite result, with the `items` of all pages and `loadMore()`. */
export function useOrgList({ orgId: chosenOrgId, keepPrevious, ...resource }) {
  const { userId, orgId } = useScope(chosenOrgId);
  const list = useInfiniteQuery({
    ...placeholderOptions(keepPrevious, orgId),
    ...listQuery(userId, orgId, resource),
  });
  const { data, hasNextPage, fetchNextPage } = list;
  const items = useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]);
  const loadMore = useCallback(() => {
    if (hasNextPage) fetchNextPage({ cancelRefetch: false });
  }, [hasNextPage, fetchNextPage]);
  // Spreading would read every field, and react-query draws a screen again when any that it has read changes.
  return Object.setPrototypeOf({ items, loadMore }, list);
}
