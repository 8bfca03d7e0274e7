import Globe from 'lucide-react-native/icons/globe';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';

/** Says when partners will read what this person writes in or under a post. */
export function PartnersNotice({ post }) {
  const { t } = useTranslation('audience');
  return post.partnersRead ? <Banner tone="warning" icon={Globe} message={t('partnersRead')} /> : null;
}
