import { QueryCache, QueryClient } from '@tanstack/react-query';

import { backoffDelay } from '@/utils/backoff';

const DAY_MS = 24 * 60 * 60_000;

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    onError(error, query) {
      // What the server no longer shows to this person must not live on in the cache.
      if (error.isGone) query.setState({ data: undefined });
    },
  }),
  defaultOptions: {
    queries: {
      // The socket says when something changes, so going back to a screen needs no request.
      staleTime: 60_000,
      gcTime: 14 * DAY_MS,
      retry: (failures, error) => Boolean(error.retryable) && failures < 2,
      retryDelay: backoffDelay,
    },
    // Offline, a change fails at once and offers a retry. What must wait goes through the outbox.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});
