import { megabytes } from '../files.js';
import { LIMITS } from '../limits.js';
import { isCalendarDay, listOf, text } from '../schemas/common.js';
import { problem, yup } from '../validation.js';
import { FORM_LIMITS, shownFields } from './fields.js';

const NOT_AN_OPTION = problem('forms:problems.notAnOption');
const YES_NO = new Map([
  ['yes', true],
  ['no', false],
]);

const asSent = (_cast, sent) => sent;

const option = ({ options }) =>
  text(FORM_LIMITS.option).test('option', NOT_AN_OPTION, (value) => options.includes(value));

function number({ min, max }) {
  const any = yup.number().transform(asSent).test('finite', problem('validation:number'), Number.isFinite);
  const fromMin = min == null ? any : any.min(min);
  return max == null ? fromMin : fromMin.max(max);
}

/** An attachment or its `url`. In the app it is a file on the device, until the outbox has sent it. */
const file = () =>
  yup
    .mixed()
    .transform((value) => (typeof value === 'string' ? { url: value } : value))
    .test(
      'file',
      problem('files:notPicture'),
      (value) => typeof (value.url ?? value.keptKey ?? value.uri) === 'string',
    )
    .test(
      'size',
      problem('forms:problems.photoTooLarge', { megabytes: megabytes(LIMITS.photoBytes) }),
      (value) => !(value.sizeBytes > LIMITS.photoBytes),
    );

const RULES = {
  shortText: () => text(FORM_LIMITS.shortText),
  longText: () => text(FORM_LIMITS.longText),
  number,
  singleChoice: option,
  // In the order of the options, each once.
  multipleChoice: (field) =>
    listOf(option(field).required(NOT_AN_OPTION), FORM_LIMITS.maxOptions).transform((chosen) =>
      Array.isArray(chosen) && chosen.every((value) => field.options.includes(value))
        ? field.options.filter((value) => chosen.includes(value))
        : chosen,
    ),
  date: () => text(40).test('day', problem('forms:problems.date'), isCalendarDay),
  photo: file,
  signature: file,
  yesNo: () => yup.boolean().transform((_cast, sent) => YES_NO.get(sent) ?? sent),
};

/** `0` and "no" are answers; blank text and an empty list are not. */
export const isBlank = (value) =>
  value == null || (typeof value === 'string' ? value.trim() === '' : Array.isArray(value) && !value.length);

/** `{ value }` as it is stored, `{ problem }`, or neither for a question that was rightly left out. */
export function checkAnswer(field, sent) {
  if (isBlank(sent)) return field.required ? { problem: problem('validation:required') } : {};
  try {
    return { value: RULES[field.type](field).validateSync(sent) };
  } catch (error) {
    return { problem: error.errors?.[0] ?? problem('validation:invalid') };
  }
}

/** The `answers` to store and the `problems`, both by field id. Answers to hidden or unknown fields are dropped. */
export function checkAnswers(fields, sent) {
  const checked = new Map(fields.map((field) => [field.id, checkAnswer(field, sent[field.id])]));
  const answers = {};
  const problems = {};
  for (const { id } of shownFields(fields, (field) => checked.get(field.id).value)) {
    const { value, problem: why } = checked.get(id);
    if (why) problems[id] = why;
    else if (value !== undefined) answers[id] = value;
  }
  return { answers, problems };
}
