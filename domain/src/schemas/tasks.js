import { LIMITS } from '../limits.js';
import { COMPLETIONS, FREQUENCIES, TASK_LIMITS } from '../tasks.js';
import { problem, yup } from '../validation.js';
import {
  attachments,
  audience,
  choice,
  clientId,
  id,
  ids,
  instant,
  isCalendarDay,
  languageTag,
  listOf,
  text,
} from './common.js';
import { byLanguage } from './translations.js';

const TIME_OF_DAY = /^([01]\d|2[0-3]):[0-5]\d$/;
const wrong = (key) => problem(`tasks:problems.${key}`);

const isDay = (day) => /^\d{4}-\d\d-\d\d$/.test(day) && isCalendarDay(day) && day < '9999';
const isWallClock = (time) =>
  time[10] === 'T' && isDay(time.slice(0, 10)) && TIME_OF_DAY.test(time.slice(11));

const shaped = (name, check) => text(40).test(name, wrong(name), (value) => value == null || check(value));
const timeOfDay = () => shaped('timeOfDay', (time) => TIME_OF_DAY.test(time));
const between = (min, max) => yup.number().integer().min(min).max(max);

const itemId = () => text(LIMITS.clientId).min(1);
const checkedIds = () => listOf(itemId().required(), TASK_LIMITS.checklist);

const checklist = listOf(
  yup
    .object({
      id: itemId(),
      text: text(TASK_LIMITS.checklistText).required(),
      required: yup.boolean().default(false),
    })
    .required(),
  TASK_LIMITS.checklist,
).test('ids', wrong('repeatedId'), (items) => {
  const given = (items ?? []).map((item) => item?.id).filter(Boolean);
  return new Set(given).size === given.length;
});

/** Whatever is left blank is shown in the original language. `machine` marks a draft that nobody has checked. */
const translation = {
  machine: yup.boolean(),
  title: text(LIMITS.title).required(),
  description: text(TASK_LIMITS.description),
  checklist: listOf(
    yup.object({ id: itemId().required(), text: text(TASK_LIMITS.checklistText) }).required(),
    TASK_LIMITS.checklist,
  ),
};

/** Runs leave at `time` in the organization's zone, and are due at `dueTime` in each recipient's. */
const repeat = yup
  .object({
    frequency: choice(FREQUENCIES).required(),
    weekdays: listOf(between(1, 7).required(), 7).when('frequency', {
      is: 'weekly',
      then: (days) => days.required(wrong('weekdays')).min(1, wrong('weekdays')),
    }),
    monthDay: between(1, 31).when('frequency', { is: 'monthly', then: (day) => day.required() }),
    time: timeOfDay().required(),
    dueAfterDays: between(0, TASK_LIMITS.days).default(0),
    dueTime: timeOfDay()
      .nullable()
      .test(
        'after',
        wrong('dueBeforeRun'),
        (due, { parent }) => !due || parent.dueAfterDays > 0 || due > parent.time,
      ),
    until: shaped('day', isDay).nullable(),
  })
  .nullable()
  .default(undefined);

export const taskChangesSchema = yup.object({
  title: text(LIMITS.title).notBlank(),
  description: text(TASK_LIMITS.description).nullable(),
  language: languageTag(),
  translations: byLanguage(yup.object(translation)),
  checklist,
  attachments: attachments(),
  formId: id().nullable(),
  audience: audience(),
  coOwnerIds: ids(LIMITS.coOwners),
  completion: choice(COMPLETIONS),
  dueAt: instant().nullable(),
  dueLocal: shaped('wallClock', isWallClock)
    .nullable()
    .test('one', wrong('oneDeadline'), (local, { parent }) => !(local && parent.dueAt)),
  autoAdd: yup.boolean(),
  remindBeforeMinutes: between(5, TASK_LIMITS.days * 24 * 60).nullable(),
  sendAt: instant().nullable(),
  repeat,
  status: choice(['draft', 'sent']),
});

export const newTaskSchema = taskChangesSchema.shape({
  title: text(LIMITS.title).required(),
  status: choice(['draft', 'sent']).default('sent'),
  clientId: clientId(),
});

export const ticksSchema = yup.object({ checkedIds: checkedIds().required() });

export const completionSchema = yup.object({
  checkedIds: checkedIds(),
  locationId: id().nullable(),
  deviceAt: instant(),
  clientId: clientId(),
});

export const reopeningSchema = yup.object({ reason: text(TASK_LIMITS.reason), locationId: id().nullable() });

export const reminderSchema = yup.object({ groupId: id().nullable() });
