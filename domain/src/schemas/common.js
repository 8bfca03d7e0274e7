import { ID_PATTERN } from '../ids.js';
import { canonicalLanguage } from '../languages.js';
import { DEFAULT_PAGE_SIZE, LIMITS } from '../limits.js';
import { normalizeEmail } from '../text.js';
import { problem, yup } from '../validation.js';

const INSTANT_PATTERN = /^(\d{4}-\d\d-\d\d)T\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)$/;
// PostgreSQL cannot store a NUL or half of a surrogate pair.
const UNSTORABLE = /\0|\p{Surrogate}/u;

const whenText = (change) => (value) => (typeof value === 'string' ? change(value) : value);
const holds = (check) => (value) => value == null || check(value);

/** A string that was sent as one: yup alone would take a number or a boolean for text. */
const string = () => yup.string().transform((_cast, sent) => sent);

/** Text exactly as typed, such as a password or markdown. */
export const verbatim = (max) =>
  string()
    .max(max)
    .test(
      'storable',
      problem('validation:characters'),
      holds((value) => !UNSTORABLE.test(value)),
    );

/** Text without the space around it, so that blank counts as missing. */
export const text = (max) => verbatim(max).transform(whenText((value) => value.trim()));

export const choice = (values) => string().oneOf(values);

/** A version or sequence number, which must fit an integer column. */
export const counter = () =>
  yup
    .number()
    .integer()
    .min(0)
    .max(2 ** 31 - 1);

export const id = () =>
  string()
    .transform(whenText((value) => value.toLowerCase()))
    .matches(ID_PATTERN);

/** An array of at most `max` entries. A longer one is refused without a look at what it holds. */
export const listOf = (entry, max) =>
  yup
    .array(entry)
    .transform((value) => (Array.isArray(value) && value.length > max + 1 ? value.slice(0, max + 1) : value))
    .max(max);

export const ids = (max) =>
  listOf(id().required(), max).transform((value) =>
    Array.isArray(value) && value.length <= max ? [...new Set(value)] : value,
  );

export const email = () => text(LIMITS.email).transform(whenText(normalizeEmail)).email();

export const languageTag = () =>
  string()
    .transform(whenText((tag) => canonicalLanguage(tag.trim()) ?? tag))
    .test('language', problem('validation:language'), holds(canonicalLanguage));

function isTimeZone(name) {
  try {
    return /^[A-Za-z]/.test(name) && Boolean(new Intl.DateTimeFormat('en', { timeZone: name }));
  } catch {
    return false;
  }
}

export const timeZone = () => text(64).test('timeZone', problem('validation:timeZone'), holds(isTimeZone));

/** Whether `2027-02-28` names a day that exists. Date would roll 30 February over into March. */
export const isCalendarDay = (day) =>
  day >= '1000' && new Date(`${day}T00:00Z`).toJSON()?.slice(0, 10) === day;

function isInstant(value) {
  const day = INSTANT_PATTERN.exec(value)?.[1];
  return Boolean(day) && isCalendarDay(day) && new Date(value).getUTCFullYear() <= 9999;
}

/** An ISO 8601 time with its offset, cast to UTC and milliseconds: PostgreSQL rounds and refuses other spellings. */
export const instant = () =>
  string()
    .transform(whenText((time) => (isInstant(time) ? new Date(time).toJSON() : time)))
    .test('instant', problem('validation:instant'), holds(isInstant));

export const clientId = () => text(LIMITS.clientId).min(1);

export const audience = () =>
  yup
    .object({
      allOrg: yup.boolean().default(false),
      groupIds: ids(LIMITS.audienceGroups).default([]),
      userIds: ids(LIMITS.audiencePeople).default([]),
    })
    .default(undefined);

/** A reference to an upload. The server takes name, type and size from its own record. */
export const attachment = () => yup.object({ url: text(500).required() }).default(undefined);

export const attachments = () => listOf(attachment().required(), LIMITS.attachments);

export const pageQuery = (filters = {}) =>
  yup.object({
    limit: yup.number().integer().min(1).max(LIMITS.pageSize).default(DEFAULT_PAGE_SIZE),
    cursor: text(2000),
    ...filters,
  });

export const searchText = () => text(LIMITS.search);
