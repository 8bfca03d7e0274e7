import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { apiFor } from '@/api/client';
import { useScope } from '@/api/scope';
import { isOnServer } from '@/api/server';

const KEPT_MS = 10 * 60_000;

/** An `<img>` sends no headers, so the picture is fetched once and shared by all who show it. */
export function useImageSource(url) {
  const { userId, orgId } = useScope();
  const { data: blob } = useQuery({
    queryKey: [userId, orgId, 'picture', url],
    queryFn: () => apiFor(orgId).get(url, { responseType: 'blob' }),
    enabled: Boolean(url) && isOnServer(url),
    staleTime: 'static',
    gcTime: KEPT_MS,
    meta: { persist: false },
  });
  const [source, setSource] = useState();
  useEffect(() => {
    const uri = blob && URL.createObjectURL(blob);
    // eslint-disable-next-line react-hooks/set-state-in-effect -- the address must live exactly as long as the effect
    setSource(uri && { uri });
    return () => URL.revokeObjectURL(uri);
  }, [blob]);
  return source;
}
