import { hashKey, useMutation } from '@tanstack/react-query';
import { useCallback, useState } from 'react';

import { newId } from '@/platform/ids';

import { cacheOf } from './cache/edits';
import { refreshNow } from './cache/refresh';
import { apiFor } from './client';
import { showFailure } from './failures';
import { useScope } from './scope';

/**
 * A change on the server: react-query's mutation, from
 * - `request(api, input)`, which makes the call;
 * - `optimistic(cache, input)`, which shows the result at once, and is undone on failure;
 * - `onSuccess(result, input, cache)`;
 * - `refresh`, the kinds to refetch afterwards;
 * - `quiet`, when the screen shows the error itself and wants no toast;
 * - `scope`, as in react-query: changes with the same `{ id }` reach the server one after the other.
 */
export function useOrgMutation({
  request,
  optimistic,
  onSuccess,
  refresh = [],
  quiet,
  scope,
  orgId: chosenOrgId,
}) {
  const { orgId } = useScope(chosenOrgId);
  // The same input keeps its clientId until it has succeeded, so a double tap or a retry makes one record.
  const [clientIds] = useState(() => new Map());

  const mutation = useMutation({
    scope,
    mutationFn(input) {
      const key = hashKey([input]);
      if (!clientIds.has(key)) clientIds.set(key, newId());
      return request(apiFor(orgId, clientIds.get(key)), input);
    },
    onMutate(input) {
      const cache = cacheOf(orgId, { aheadOfServer: true });
      optimistic?.(cache, input);
      return cache;
    },
    onSuccess(result, input, cache) {
      clientIds.delete(hashKey([input]));
      return onSuccess?.(result, input, cache);
    },
    onError: (_error, _input, cache) => cache?.undo(),
    onSettled(_result, _error, _input, cache) {
      cache?.resume();
      refreshNow(refresh.map((kind) => ({ orgId, kind })));
    },
  });

  const { mutateAsync: run } = mutation;
  const mutateAsync = useCallback(
    async function attempt(input, callbacks) {
      try {
        return await run(input, callbacks);
      } catch (error) {
        if (!quiet) showFailure(error, () => attempt(input, callbacks).catch(() => {}));
        throw error;
      }
    },
    [run, quiet],
  );
  const mutate = useCallback((...args) => void mutateAsync(...args).catch(() => {}), [mutateAsync]);

  return { ...mutation, mutate, mutateAsync };
}
