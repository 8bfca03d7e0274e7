import { nameWithin } from '#domain/languages.js';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

let locale = 'en';
const formatters = new Map();

export function setFormatLocale(tag) {
  locale = tag;
  formatters.clear();
}

export const formatLocale = () => locale;

// Making a formatter costs far more than using one, and lists use one for every row.
function intl(kind, options = {}) {
  const key = kind + JSON.stringify(options);
  if (!formatters.has(key)) formatters.set(key, new Intl[kind](locale, options));
  return formatters.get(key);
}

export const formatNumber = (value, options) => intl('NumberFormat', options).format(value);

/** A share between 0 and 1. */
export const formatPercent = (share) => formatNumber(share, { style: 'percent' });

const formatInstant = (value, options) => intl('DateTimeFormat', options).format(new Date(value));
const dayParts = (value) => ({
  day: 'numeric',
  month: 'short',
  year: new Date(value).getFullYear() === new Date().getFullYear() ? undefined : 'numeric',
});
const TIME_PARTS = { hour: 'numeric', minute: '2-digit' };

/** An instant's day, or a calendar day such as `2027-03-28`, which is the same in every zone. */
export function formatDate(value, options) {
  const moment = /^\d{4}-\d\d-\d\d$/.test(value) ? `${value}T12:00` : value;
  return formatInstant(moment, { ...dayParts(moment), ...options });
}

export const formatTime = (value, options) => formatInstant(value, { ...TIME_PARTS, ...options });

export const formatDateTime = (value, options) =>
  formatInstant(value, { ...dayParts(value), ...TIME_PARTS, ...options });

const startOfDay = (value) => new Date(value).setHours(0, 0, 0, 0);

/** "5 min. ago", "in 3 hr.", "tomorrow"; from a week away, the date. */
export function formatRelative(value, now = Date.now()) {
  const distance = new Date(value) - now;
  const relative = intl('RelativeTimeFormat', { numeric: 'auto', style: 'short' });
  if (Math.abs(distance) < MINUTE) return relative.format(0, 'second');
  if (Math.abs(distance) < HOUR) return relative.format(Math.trunc(distance / MINUTE), 'minute');
  if (Math.abs(distance) < DAY) return relative.format(Math.trunc(distance / HOUR), 'hour');
  const days = Math.round((startOfDay(value) - startOfDay(now)) / DAY);
  return Math.abs(days) < 7 ? relative.format(days, 'day') : formatDate(value);
}

export const formatName = (name) => nameWithin(locale, name);

export const formatList = (names) => intl('ListFormat').format(names.map(formatName));

/** A language's name in the interface's language: `pl` is "Polish" or "Polnisch". */
export const languageName = (tag) =>
  intl('DisplayNames', { type: 'language' }).of(new Intl.Locale(tag).baseName);

/** Every value that goes into a catalogue's sentence passes through here. */
export function formatValue(value) {
  if (typeof value === 'number') return formatNumber(value, { maximumFractionDigits: 10 });
  if (typeof value === 'string') return formatName(value);
  return Array.isArray(value) ? formatList(value.map(String)) : value;
}
