import Globe from 'lucide-react-native/icons/globe';
import { useTranslation } from 'react-i18next';
import { Banner } from '../Banner';

/** Says that partners will read this, and from which partner groups. */
export function ExternalNotice({ reach }) {
  const { t } = useTranslation('audience');
  if (!reach?.partnerCount) return null;
  const groups = reach.partnerGroups.map(({ name }) => name);
  return (
    <Banner
      tone="warning"
      icon={Globe}
      message={groups.length ? t('partnersFrom', { groups }) : t('partnersRead')}
    />
  );
}
