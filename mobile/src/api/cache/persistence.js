import { persistQueryClientRestore, persistQueryClientSave } from '@tanstack/react-query-persist-client';

import { reportError } from '@/platform/crashReports';
import { storageOf } from '@/platform/storage';

import { queryClient } from './queryClient';

// Android cannot read back a stored value of more than 2 MB.
export const CACHE_BYTES = 1_500_000;
const PAGES_KEPT = 3;
const SAVE_DELAY_MS = 500;
const MAX_AGE_MS = 30 * 24 * 60 * 60_000;
const RECORD = 'cache';

const firstPages = (data) =>
  data.pages
    ? { pages: data.pages.slice(0, PAGES_KEPT), pageParams: data.pageParams.slice(0, PAGES_KEPT) }
    : data;

/** The most recently fetched queries that fit, each as a success that is due for a refetch. */
function withinLimit(queries) {
  let room = CACHE_BYTES;
  return queries
    .map(({ state, ...query }) => ({
      ...query,
      state: {
        ...state,
        data: firstPages(state.data),
        status: 'success',
        error: null,
        fetchFailureReason: null,
        isInvalidated: true,
      },
    }))
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => {
      const bytes = new TextEncoder().encode(JSON.stringify(query)).length;
      if (bytes > room) return false;
      room -= bytes;
      return true;
    });
}

function optionsFor(userId) {
  const storage = storageOf(userId);
  return {
    queryClient,
    maxAge: MAX_AGE_MS,
    persister: {
      restoreClient: () => storage.read(RECORD),
      removeClient: () => storage.remove(RECORD),
      persistClient: ({ clientState, ...rest }) =>
        storage.write(RECORD, {
          ...rest,
          clientState: { mutations: [], queries: withinLimit(clientState.queries) },
        }),
    },
    dehydrateOptions: {
      // The default would drop a query whose refetch failed, which is when its data is needed most.
      shouldDehydrateQuery: ({ queryKey, state, meta }) =>
        queryKey[0] === userId && state.data != null && meta?.persist !== false,
    },
  };
}

let owner = null;
let timer = null;

export async function saveCache() {
  clearTimeout(timer);
  timer = null;
  if (owner) await persistQueryClientSave(optionsFor(owner)).catch(reportError);
}

queryClient.getQueryCache().subscribe(({ type }) => {
  if (owner && (type === 'updated' || type === 'removed')) timer ??= setTimeout(saveCache, SAVE_DELAY_MS);
});

/** Loads that person's cache, and saves it from now on. One that cannot be read is thrown away. */
export async function openCache(userId) {
  await persistQueryClientRestore(optionsFor(userId)).catch(reportError);
  owner = userId;
}

export function closeCache() {
  owner = null;
  saveCache();
  queryClient.clear();
}

export const eraseCache = (userId) => storageOf(userId).remove(RECORD);
