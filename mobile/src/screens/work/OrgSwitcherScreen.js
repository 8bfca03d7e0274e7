import { useTranslation } from 'react-i18next';

import { switchOrganization } from '@/api/openItem';
import { OrganizationList } from '@/components/OrganizationList';
import { Sheet } from '@/components/Sheet';
import { useMembership } from '@/hooks/useSession';

export default function OrgSwitcherScreen({ navigation }) {
  const { t } = useTranslation('work');
  const active = useMembership();
  const close = () => navigation.goBack();
  return (
    <Sheet visible onClose={close} title={t('organizations')}>
      <OrganizationList
        onChoose={(orgId) => (orgId === active.orgId ? close() : switchOrganization(orgId))}
      />
    </Sheet>
  );
}
