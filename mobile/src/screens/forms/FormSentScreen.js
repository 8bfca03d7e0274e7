import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { useFormToFill } from '@/api/forms';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ProgressBar } from '@/components/progress/ProgressBar';
import { DetailScreen } from '@/components/screen/DetailScreen';
import { useOnline } from '@/hooks/useOnline';
import { useOutbox } from '@/hooks/useOutbox';

const LOOKS = {
  sent: { icon: CircleCheck, tone: 'success' },
  sending: { icon: CloudUpload, tone: 'accent' },
  waiting: { icon: CloudOff, tone: 'warning' },
  refused: { icon: CircleAlert, tone: 'danger' },
};

function stateOf(entry, online) {
  if (entry?.status !== 'waiting') return entry?.status ?? 'sent';
  return online && !entry.failures ? 'sending' : 'waiting';
}

/** The confirmation. It says "sent" only once the server has the response. */
export default function FormSentScreen({ route: { params }, navigation }) {
  const { t } = useTranslation('forms');
  const { id, entryId } = params;
  const [entry] = useOutbox({ id: entryId });
  const state = stateOf(entry, useOnline());
  const { data: form } = useFormToFill(id);
  const again = {
    label: t(state === 'refused' ? 'sent.correct' : 'sent.another'),
    onPress: () => navigation.replace('FormFill', { id }),
  };
  const footer = (
    <>
      {state === 'sending' && (
        <ProgressBar
          label={t('sent.sendingTitle')}
          value={entry.results.length + ((entry.progress ?? 0) % 1)}
          total={entry.steps.length}
        />
      )}
      <Button size="large" label={t('common:done')} onPress={() => navigation.goBack()} />
    </>
  );
  return (
    <DetailScreen title={form?.title} footer={footer}>
      <EmptyState
        {...LOOKS[state]}
        title={t(`sent.${state}Title`)}
        message={t(`sent.${state}`, { reason: entry?.error?.message })}
        action={again}
      />
    </DetailScreen>
  );
}
