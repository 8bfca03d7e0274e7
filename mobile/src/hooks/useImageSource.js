import { useMemo } from 'react';

import { absoluteUrl } from '@/api/server';

import { useAuthHeaders } from './useAuthHeaders';

/** expo-image's source for a picture on the server. One that was seen before also shows offline. */
export function useImageSource(url) {
  const headers = useAuthHeaders(url);
  return useMemo(() => url && { uri: absoluteUrl(url), headers }, [url, headers]);
}
