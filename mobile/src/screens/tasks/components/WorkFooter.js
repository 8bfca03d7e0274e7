import Check from 'lucide-react-native/icons/check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { OfflineBanner } from '@/components/OfflineBanner';
import { confirmDiscard } from '@/hooks/useDiscardGuard';

/** How the person's own work stands. It takes the place of the button, where their eyes are. */
function Outcome({ state, work: { unsent, canWork, discardRefused } }) {
  const { t } = useTranslation('tasks');
  if (unsent.refusal) {
    const onPress = async () => (await confirmDiscard()) && discardRefused();
    return (
      <Banner
        tone="danger"
        message={t('work.refused', { reason: unsent.refusal.message })}
        action={!canWork && { label: t('common:discard.confirm'), onPress }}
      />
    );
  }
  if (state === 'waiting') return <Banner tone="warning" icon={CloudUpload} message={t('work.waiting')} />;
  return <Banner tone="success" message={t('work.finished')} />;
}

/** Whether the footer has anything to show. */
export const hasWorkFooter = ({ assignment }, { canWork, unsent }) =>
  Boolean(canWork || unsent.refusal || unsent.completion || assignment?.doneAt);

export function WorkFooter({ task: { assignment }, work, state }) {
  const { t } = useTranslation('tasks');
  if (!work.canWork) return <Outcome state={state} work={work} />;
  return (
    <>
      <OfflineBanner message={t('work.offline')} />
      {work.unsent.refusal && <Outcome state={state} work={work} />}
      <Button
        size="large"
        icon={Check}
        label={t(assignment.counted ? 'work.markDone' : 'work.stopFollowing')}
        onPress={work.markDone}
      />
    </>
  );
}
