import { useTranslation } from 'react-i18next';

import { useMembership, useMemberships } from './useSession';

/** A subtitle for a screen that My work or a notification can open, so that someone in several knows where they are. */
export function useOrganizationLine() {
  const { t } = useTranslation();
  const { orgName } = useMembership();
  return useMemberships().length > 1 ? t('postingIn', { name: orgName }) : undefined;
}
