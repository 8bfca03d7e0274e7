import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Repeat from 'lucide-react-native/icons/repeat';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { isPerLocation } from '#domain/tasks.js';

import { IconText } from '@/components/IconText';
import { formatDate, formatDateTime } from '@/i18n/format';

import { daysLater, describeRepeat, timeOfDay } from './repeatText';

const WITH_WEEKDAY = { weekday: 'short' };

function Deadline({ task, assignment }) {
  const { t } = useTranslation('tasks');
  if (assignment?.doneAt) {
    return (
      <IconText icon={CircleCheck}>{t('facts.doneAt', { when: formatDateTime(assignment.doneAt) })}</IconText>
    );
  }
  const instant = assignment?.dueAt ?? task.dueAt;
  if (!instant && !task.dueLocal) return null;
  const when = formatDateTime(instant ?? task.dueLocal, WITH_WEEKDAY);
  return (
    <IconText icon={Clock} tone={assignment?.state === 'overdue' ? 'danger' : 'muted'}>
      {t(instant ? 'facts.due' : 'facts.dueLocal', { when })}
    </IconText>
  );
}

function Series({ repeat }) {
  const { t } = useTranslation('tasks');
  const { dueAfterDays, dueTime, until } = repeat;
  return (
    <>
      <IconText icon={Repeat}>{describeRepeat(t, repeat)}</IconText>
      {dueTime && (
        <IconText icon={Clock}>
          {t('facts.runDue', { day: daysLater(t, dueAfterDays), time: timeOfDay(dueTime) })}
        </IconText>
      )}
      {until && <IconText icon={CalendarX}>{t('facts.until', { day: formatDate(until) })}</IconText>}
    </>
  );
}

/** When a task is due or goes out, and who completes it. Without `assignment`, as its sender set it. */
export function TaskFacts({ task, assignment }) {
  const { t } = useTranslation('tasks');
  return (
    <>
      <Deadline task={task} assignment={assignment} />
      {task.repeat && <Series repeat={task.repeat} />}
      {task.nextRunAt && task.status === 'scheduled' && (
        <IconText icon={CalendarClock}>
          {t('facts.sends', { when: formatDateTime(task.nextRunAt, WITH_WEEKDAY) })}
        </IconText>
      )}
      {isPerLocation(task) && <IconText icon={Store}>{t('completion.onePerLocation')}</IconText>}
    </>
  );
}
