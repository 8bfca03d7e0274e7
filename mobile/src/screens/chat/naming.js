import i18next from 'i18next';
import { formatList } from '@/i18n/format';
import { personName } from '@/i18n/people';

const NAMES_IN_TITLE = 3;

/** A group without a title goes by the people in it. */
export function conversationName({ title, direct, others, memberIds }) {
  if (title) return title;
  if (direct) return personName(others[0]?.person);
  if (!others.length) return i18next.t('chat:onlyYou');
  const names = others.slice(0, NAMES_IN_TITLE).map(({ person }) => personName(person));
  const rest = memberIds.length - 1 - names.length;
  return formatList(rest > 0 ? [...names, i18next.t('chat:others', { count: rest })] : names);
}

/** One line that stands for a message. */
export function summaryOf({ text, attachmentCount, deleted }) {
  if (deleted) return i18next.t('chat:deleted');
  return text.replace(/\s+/g, ' ') || i18next.t('chat:attachments', { count: attachmentCount });
}

export const isSameDay = (one, other) => new Date(one).toDateString() === new Date(other).toDateString();

export const isToday = (time) => isSameDay(time, Date.now());
