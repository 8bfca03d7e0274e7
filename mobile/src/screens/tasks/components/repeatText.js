import { formatDate, formatTime } from '@/i18n/format';

// This month began on a Monday.
const SOME_MONTH = '2024-01';
const NO_DATE = { day: undefined, month: undefined, year: undefined };

/** 1 is Monday. */
export const weekdayName = (day) => formatDate(`${SOME_MONTH}-0${day}`, { ...NO_DATE, weekday: 'short' });

export const timeOfDay = (time) => (time ? formatTime(`${SOME_MONTH}-01T${time}`) : '');

export const daysLater = (t, count) =>
  count ? t('tasks:repeat.daysLater', { count }) : t('tasks:repeat.sameDay');

export const describeRepeat = (t, { frequency, weekdays = [], monthDay, time }) =>
  t(`tasks:repeat.${frequency}`, {
    days: [...weekdays].sort().map(weekdayName),
    day: monthDay,
    time: timeOfDay(time),
  });
