import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconText } from '@/components/IconText';
import { formatDateTime } from '@/i18n/format';

const WEEK_MS = 7 * 24 * 3_600_000;

/** When access ends. In its last week it stands out, as the admins' mail does. */
export function EndDate({ time }) {
  const { t } = useTranslation('partners');
  const [now] = useState(Date.now);
  const isSoon = Date.parse(time) - now < WEEK_MS;
  return (
    <IconText icon={CalendarClock} tone={isSoon ? 'warning' : 'muted'}>
      {time ? t(isSoon ? 'endsSoon' : 'endsOn', { time: formatDateTime(time) }) : t('review.noEnd')}
    </IconText>
  );
}
