import { reloadAppAsync } from 'expo';
import { useEffect, useState } from 'react';
import { reportError } from '@/platform/crashReports';
import { useOnline } from './useOnline';

const loaded = new Map();

/** Fetches a module ahead of need, so that `useLazyCode` has it in its first render. */
export async function loadCode(load) {
  loaded.set(load, await load());
}

/**
 * The module that `load` imports, as `{ data, error, refetch }`. React.lazy would remember a failed download for
 * good; this tries again once back online. `refetch` reloads the app, since an upgrade takes the old files away.
 */
export function useLazyCode(load) {
  const online = useOnline();
  const [outcome, setOutcome] = useState(null);
  const data = loaded.get(load);

  useEffect(() => {
    if (data) return;
    loadCode(load).then(
      () => setOutcome({}),
      (error) => {
        if (online) reportError(error);
        setOutcome({ error });
      },
    );
  }, [load, data, online]);

  return { data, error: outcome?.error, refetch: () => reloadAppAsync() };
}
