import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Signature from 'lucide-react-native/icons/signature';
import { useTranslation } from 'react-i18next';
import { queueAcknowledgement } from '@/api/news';
import { discardEntry } from '@/api/outbox';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useOnline } from '@/hooks/useOnline';
import { formatDateTime } from '@/i18n/format';
import { haptics } from '@/platform/haptics';
import { hideToast } from '@/utils/toast';

export const needsAcknowledgementFooter = ({ state }) => Boolean(state) && state !== 'given';

export function AcknowledgementFooter({ article, language, acknowledgement: { state, entry } }) {
  const { t } = useTranslation('news');
  const online = useOnline();
  const isWaiting = state === 'waiting';
  if (isWaiting && (!online || entry.failures > 0))
    return <Banner tone="warning" icon={CloudUpload} message={t('ack.waiting')} />;

  const refusal = state === 'refused' && t('ack.refused', { reason: entry.error.message });
  if (refusal && !article.awaitsAck)
    return <Banner tone="danger" message={refusal} onDismiss={() => discardEntry(entry.id)} />;

  function acknowledge() {
    // The refusal's toast would otherwise stand above the new confirmation.
    if (refusal) hideToast();
    // The outbox itself says so if it cannot store the entry.
    queueAcknowledgement(article, language).then(haptics.tick, () => {});
  }

  return (
    <>
      {refusal && <Banner tone="danger" message={refusal} />}
      {!refusal && article.acknowledgedBefore && <Banner tone="warning" message={t('ack.again')} />}
      <Button size="large" icon={Signature} label={t('ack.confirm')} busy={isWaiting} onPress={acknowledge} />
      <Text variant="caption" className="text-center">
        {t('ack.recorded')}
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
