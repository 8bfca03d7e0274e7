import { EMPTY_AUDIENCE, isEmptyAudience } from '#domain/audiences.js';
import { audience, instant } from '#domain/schemas/common.js';
import { taskChangesSchema } from '#domain/schemas/tasks.js';
import { problem } from '#domain/validation.js';

import { isUnwritten, writtenItems } from './taskTranslations';

// A composer's values are a task's input, plus `timing` (now, later or repeat) and `isLocal` for the deadline.
// What those two switch off is kept, in case they are switched back.

const WEEKLY = {
  frequency: 'weekly',
  weekdays: [1],
  monthDay: 1,
  time: '07:00',
  dueAfterDays: 0,
  dueTime: '18:00',
  until: null,
};

export const blankValues = (language) => ({
  status: 'sent',
  title: '',
  description: '',
  language,
  translations: {},
  checklist: [],
  attachments: [],
  formId: null,
  audience: EMPTY_AUDIENCE,
  coOwnerIds: [],
  completion: 'everyone',
  isLocal: false,
  dueAt: null,
  dueLocal: null,
  autoAdd: false,
  remindBeforeMinutes: 60,
  timing: 'now',
  sendAt: null,
  repeat: WEEKLY,
});

export function valuesOf(task) {
  const source = { ...task, ...task.original };
  const stored = Object.keys(blankValues()).map((key) => [key, source[key]]);
  const waits = task.sendAt && !task.sentAt;
  return {
    ...Object.fromEntries(stored),
    status: 'sent',
    isLocal: Boolean(task.dueLocal),
    timing: task.repeat ? 'repeat' : waits ? 'later' : 'now',
    repeat: { ...WEEKLY, ...task.repeat },
  };
}

/** A new task like this one, by `authorId` and without its dates. */
export const copiedValues = (task, authorId) => ({
  ...valuesOf(task),
  timing: task.repeat ? 'repeat' : 'now',
  dueAt: null,
  dueLocal: null,
  sendAt: null,
  coOwnerIds: task.coOwners.map(({ userId }) => userId).filter((id) => id !== authorId),
});

export function toInput({ timing, isLocal, ...values }) {
  const checklist = writtenItems(values.checklist);
  const isListed = (item) => checklist.some(({ id }) => id === item.id);
  const translations = Object.entries(values.translations)
    .filter(([tag, wording]) => tag !== values.language && !isUnwritten(values, wording))
    .map(([tag, wording]) => [tag, { ...wording, checklist: wording.checklist?.filter(isListed) }]);
  const repeats = timing === 'repeat';
  return {
    ...values,
    timing,
    checklist,
    translations: Object.fromEntries(translations),
    dueAt: repeats || isLocal ? null : values.dueAt,
    dueLocal: repeats || !isLocal ? null : values.dueLocal,
    sendAt: timing === 'later' ? values.sendAt : null,
    repeat: repeats ? values.repeat : null,
  };
}

// The server would send it at once, which is not what "Schedule" promises.
const isAhead = (time) => !time || new Date(time) > Date.now();

/** A draft may lack these; a task that is to go out may not. */
export const sendableSchema = taskChangesSchema.shape({
  audience: audience().test(
    'chosen',
    problem('validation:audienceEmpty'),
    (value) => !isEmptyAudience(value),
  ),
  sendAt: instant().when('timing', ([timing], time) =>
    timing === 'later'
      ? time.required().test('future', problem('tasks:composer.pastSending'), isAhead)
      : time.nullable(),
  ),
});
