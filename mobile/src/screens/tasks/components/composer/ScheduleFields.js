import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FREQUENCIES } from '#domain/tasks.js';

import { ChipChoiceField } from '@/components/fields/ChipChoiceField';
import { DateField } from '@/components/fields/DateField';
import { SelectField } from '@/components/fields/SelectField';
import { useMembership } from '@/hooks/useSession';
import { formatDateTime, formatNumber } from '@/i18n/format';

import { daysLater, describeRepeat, weekdayName } from '../repeatText';
import { FoldedFields } from './FoldedFields';

const countTo = (last) => Array.from({ length: last }, (_, index) => index + 1);
const DAYS_TO_FINISH = [0, 1, 2, 3, 4, 5, 6, 7, 14, 28];

const optionsOf = (values, labelOf) => values.map((value) => ({ value, label: labelOf(value) }));

function RepeatFields({ control, frequency }) {
  const { t } = useTranslation('tasks');
  const { timeZone } = useMembership();
  const field = (name) => ({ control, name: `repeat.${name}`, label: t(`repeat.labels.${name}`) });
  return (
    <>
      <ChipChoiceField
        {...field('frequency')}
        options={optionsOf(FREQUENCIES, (value) => t(`repeat.labels.${value}`))}
      />
      {frequency === 'weekly' && (
        <ChipChoiceField {...field('weekdays')} multiple options={optionsOf(countTo(7), weekdayName)} />
      )}
      {frequency === 'monthly' && (
        <SelectField
          {...field('monthDay')}
          hint={t('repeat.monthDayHint')}
          options={optionsOf(countTo(31), (day) => formatNumber(day))}
        />
      )}
      <DateField {...field('time')} mode="time" hint={t('repeat.timeHint', { zone: timeZone })} />
      <SelectField
        {...field('dueAfterDays')}
        options={optionsOf(DAYS_TO_FINISH, (count) => daysLater(t, count))}
      />
      <DateField {...field('dueTime')} mode="time" hint={t('composer.localHint')} clearable />
      <DateField {...field('until')} clearable />
    </>
  );
}

/** Whether a task goes out now, later or again and again. */
export function ScheduleFields({ control }) {
  const { t } = useTranslation('tasks');
  const [timing, sendAt, repeat] = useWatch({ control, name: ['timing', 'sendAt', 'repeat'] });
  const summary =
    timing === 'repeat'
      ? describeRepeat(t, repeat)
      : timing === 'later' && sendAt
        ? formatDateTime(sendAt)
        : t(`timing.${timing}`);
  return (
    <FoldedFields
      control={control}
      names={['sendAt', 'repeat']}
      icon={CalendarClock}
      title={t('timing.label')}
      summary={summary}
    >
      <ChipChoiceField
        control={control}
        name="timing"
        options={optionsOf(['now', 'later', 'repeat'], (value) => t(`timing.${value}`))}
      />
      {timing === 'later' && (
        <DateField control={control} name="sendAt" mode="instant" label={t('repeat.labels.time')} />
      )}
      {timing === 'repeat' && <RepeatFields control={control} frequency={repeat.frequency} />}
    </FoldedFields>
  );
}
