import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { useRemind } from '@/api/news';
import { Button } from '@/components/Button';
import { showToast } from '@/utils/toast';

/** Reminds those who are `unread` or `pending`. */
export function RemindButton({ id, state, ...button }) {
  const { t } = useTranslation('news');
  const remind = useRemind(id);
  const onSuccess = () => showToast({ tone: 'success', message: t('remind.sent') });
  return (
    <Button
      icon={BellRing}
      label={t(`remind.${state}`)}
      busy={remind.isPending}
      onPress={() => remind.mutate(state, { onSuccess })}
      {...button}
    />
  );
}
