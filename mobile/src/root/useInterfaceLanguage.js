import { useEffect, useRef, useState } from 'react';
import { useSelector } from 'react-redux';

import { refreshEverything } from '@/api/cache/refresh';
import { useMembership, useUser } from '@/hooks/useSession';
import { deviceLanguages, setLanguage } from '@/i18n';
import { reportError } from '@/platform/crashReports';
import { useSignal } from '@/utils/signal';
import { visitorLanguage } from '@/utils/visitorLanguage';

/** Follows the person's language, else the organization's; before sign-in, the visitor's. True once loaded. */
export function useInterfaceLanguage() {
  const user = useUser();
  const anyLanguage = useSelector((state) => state.session.memberships?.[0]?.defaultLanguage);
  const organizationLanguage = useMembership()?.defaultLanguage ?? anyLanguage;
  const ownLanguage = user?.language;
  const chosenLanguage = useSignal(visitorLanguage);
  const [isLoaded, setLoaded] = useState(false);

  useEffect(() => {
    const preferences = [ownLanguage, organizationLanguage].filter(Boolean);
    setLanguage(...(preferences.length ? preferences : [chosenLanguage, ...deviceLanguages()]))
      .catch(reportError)
      .then(() => setLoaded(true));
  }, [ownLanguage, organizationLanguage, chosenLanguage]);

  // The server picks each item's translation by the reader's language.
  const previous = useRef(user);
  useEffect(() => {
    if (user && previous.current?.id === user.id && previous.current.language !== user.language) {
      refreshEverything();
    }
    previous.current = user;
  }, [user]);

  return isLoaded;
}
