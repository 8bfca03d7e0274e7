import { useCallback, useEffect, useState } from 'react';

import { forgetAddress, launchUrl, watchLinks } from '@/platform/links';
import { parseAccountLink } from '@/utils/accountLinks';

/** The set-up, invite, sign-in or reset link being followed: null without one, undefined until known. */
export function useAccountLink() {
  const [link, setLink] = useState(undefined);

  useEffect(() => {
    launchUrl().then((url) => setLink((opened) => opened ?? parseAccountLink(url)));
    return watchLinks((url) => setLink((opened) => parseAccountLink(url) ?? opened));
  }, []);

  const close = useCallback(() => {
    forgetAddress();
    setLink(null);
  }, []);

  return [link, close];
}
