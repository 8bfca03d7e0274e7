import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';

import { locationIdOf } from '@/api/taskWork';
import { Banner } from '@/components/Banner';
import { formatDateTime } from '@/i18n/format';
import { personName } from '@/i18n/people';

/** Someone who goes on to their next location sees that the answers so far are safe. */
function SavedAnswers({ locations, entries }) {
  const { t } = useTranslation('tasks');
  const names = locations
    .filter(({ id, doneAt }) => !doneAt && entries.some((entry) => locationIdOf(entry) === id))
    .map(({ name }) => name);
  if (!names.length) return null;
  return <Banner tone="success" icon={CloudUpload} message={t('work.savedFor', { locations: names })} />;
}

/** What has happened to a task that its reader must know before starting on it. */
export function TaskNotices({ task, work }) {
  const { t } = useTranslation('tasks');
  const { assignment, status, locations } = task;
  const isOpen = status === 'sent' && assignment && !assignment.doneAt;
  const evidence = work.mayAddEvidence &&
    !work.canWork && { label: t('work.addAnswer'), onPress: work.addEvidence };
  return (
    <>
      {status === 'closed' && !task.repeat && !work.unsent.refusal && (
        <Banner tone="muted" icon={Lock} message={t('work.closed')} />
      )}
      {isOpen && assignment.reopenedAt && (
        <Banner
          tone="warning"
          icon={RotateCcw}
          message={t(assignment.reopenReason ? 'work.reopenedBecause' : 'work.reopened', {
            reason: assignment.reopenReason,
          })}
        />
      )}
      {isOpen && !assignment.counted && <Banner tone="muted" icon={Eye} message={t('work.following')} />}
      {work.canWork && <SavedAnswers locations={locations} entries={work.unsent.onTheirWay} />}
      {locations
        .filter(({ doneAt }) => doneAt)
        .map(({ id, name, doneBy, doneAt }) => (
          <Banner
            key={id}
            tone="success"
            message={t('work.doneFor', {
              name: personName(doneBy),
              location: name,
              when: formatDateTime(doneAt),
            })}
            action={evidence}
          />
        ))}
    </>
  );
}
