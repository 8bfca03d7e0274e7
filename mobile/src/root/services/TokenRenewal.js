import { useEffect, useSyncExternalStore } from 'react';

import { heldAccessToken, refreshTokens, timeUntilRenewal, tokenChanged } from '@/api/tokens';
import { useOnline } from '@/hooks/useOnline';

/** Renews the access token before it ends, because the socket and images hold it without making requests. */
export default function TokenRenewal() {
  const token = useSyncExternalStore(tokenChanged.subscribe, heldAccessToken);
  const online = useOnline();

  useEffect(() => {
    if (!token || !online) return undefined;
    // After a failure, the next request or reconnection renews it.
    const timer = setTimeout(() => refreshTokens().catch(() => {}), Math.max(timeUntilRenewal(), 0));
    return () => clearTimeout(timer);
  }, [token, online]);

  return null;
}
