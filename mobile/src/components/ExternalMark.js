import Globe from 'lucide-react-native/icons/globe';
import { useTranslation } from 'react-i18next';
import { StatusPill } from './StatusPill';

export function ExternalMark() {
  const { t } = useTranslation();
  return <StatusPill label={t('external')} tone="warning" icon={Globe} />;
}
