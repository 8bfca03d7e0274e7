import Signature from 'lucide-react-native/icons/signature';
import { useTranslation } from 'react-i18next';
import { useAcknowledge } from '@/api/news';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useOnline } from '@/hooks/useOnline';
import { formatDateTime } from '@/i18n/format';
import { haptics } from '@/platform/haptics';

export function AcknowledgeButton({ article, language }) {
  const { t } = useTranslation('news');
  const online = useOnline();
  const acknowledge = useAcknowledge(article.id);
  return (
    <>
      {article.acknowledgedBefore && <Banner tone="warning" message={t('ack.again')} />}
      <Button
        size="large"
        icon={Signature}
        label={t('ack.confirm')}
        disabled={!online}
        busy={acknowledge.isPending}
        onPress={() =>
          acknowledge.mutate({ revision: article.revision, language }, { onSuccess: () => haptics.success() })
        }
      />
      <Text variant="caption" className="text-center">
        {t(online ? 'ack.recorded' : 'ack.offline')}
      </Text>
    </>
  );
}

export function AcknowledgedNote({ article: { acknowledgedAt } }) {
  const { t } = useTranslation('news');
  return (
    acknowledgedAt && (
      <Banner tone="success" message={t('ack.given', { time: formatDateTime(acknowledgedAt) })} />
    )
  );
}
