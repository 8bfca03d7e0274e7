import { useTranslation } from 'react-i18next';

import { useHasSeveralOrganizations, useMembership } from './useSession';

/** A subtitle for a screen that My work or a notification can open, so that someone in several knows where they are. */
export function useOrganizationLine() {
  const { t } = useTranslation();
  const { orgName } = useMembership();
  return useHasSeveralOrganizations() ? t('postingIn', { name: orgName }) : undefined;
}
