import { useNavigation } from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { settingsBannerIsUp } from '@/api/notifications/device';
import { pushChannel } from '@/platform/push/channel';
import { useSignal } from '@/utils/signal';
import { Banner } from './Banner';

const dismiss = () => settingsBannerIsUp.set(false);

/** Shown once after notifications were denied. A page cannot open the browser's settings, so there it explains. */
export function NotificationsOffBanner() {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  if (!useSignal(settingsBannerIsUp)) return null;

  function openSettings() {
    dismiss();
    if (pushChannel.openSettings) pushChannel.openSettings();
    else navigation.navigate('NotificationSettings');
  }

  const action = { label: t('settings'), onPress: openSettings };
  return (
    <Banner icon={BellOff} message={t('banner')} action={action} onDismiss={dismiss} className="mx-4 mb-2" />
  );
}
