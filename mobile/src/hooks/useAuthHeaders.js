import { useMemo, useSyncExternalStore } from 'react';

import { credentialHeaders } from '@/api/client';
import { useScope } from '@/api/scope';
import { isOnServer } from '@/api/server';
import { heldAccessToken, tokenChanged } from '@/api/tokens';

/** Headers with which an image or a viewer can fetch `url`. None for another host, or before a token is held. */
export function useAuthHeaders(url) {
  const { orgId } = useScope();
  const token = useSyncExternalStore(tokenChanged.subscribe, heldAccessToken);
  return useMemo(
    () => (token && url && isOnServer(url) ? credentialHeaders(token, orgId) : undefined),
    [token, orgId, url],
  );
}
