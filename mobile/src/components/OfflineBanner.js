import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useOnline } from '@/hooks/useOnline';
import { Banner } from './Banner';

export function OfflineBanner({ message, className }) {
  const { t } = useTranslation();
  if (useOnline()) return null;
  return (
    <Banner tone="warning" icon={WifiOff} message={message ?? t('offlineBanner')} className={className} />
  );
}
