import { FIELD_TYPES, fixedAnswersOf, FORM_LIMITS, FORM_STATUSES, isChoice } from '../forms/fields.js';
import { LIMITS } from '../limits.js';
import { problem, yup } from '../validation.js';
import {
  audience,
  choice,
  clientId,
  counter,
  id,
  ids,
  instant,
  languageTag,
  listOf,
  text,
} from './common.js';
import { byLanguage } from './translations.js';

const { minOptions, maxOptions } = FORM_LIMITS;
const OPTION_COUNT = problem('forms:problems.optionCount', { min: minOptions, max: maxOptions });

const firstRepeat = (values) => values.findIndex((value, index) => value && values.indexOf(value) < index);

/** A test's failure at `index` of the list that it looks at, or true if `index` is -1. */
const failAt = (test, index, part, key) =>
  index < 0 ||
  test.createError({ path: `${test.path}[${index}]${part}`, message: problem(`forms:problems.${key}`) });

// An id is a key of the answers, so it may not be one that every object has.
const fieldId = () =>
  text(64)
    .matches(/^[\w-]+$/)
    .test('free', problem('validation:invalid'), (value) => !(value in {}) && value !== 'prototype');

const options = listOf(text(FORM_LIMITS.option).required(), maxOptions)
  .required(OPTION_COUNT)
  .min(minOptions, OPTION_COUNT)
  .max(maxOptions, OPTION_COUNT)
  .test('distinct', (values, test) => failAt(test, firstRepeat(values), '', 'optionRepeated'));

/** `schema` for the types that `applies` to. Other types lose the key. */
const onlyFor = (applies, schema) =>
  schema.when('type', ([type]) => (applies({ type }) ? schema : yup.mixed().nullable().strip()));

const isNumber = ({ type }) => type === 'number';
const bound = yup.number().min(-1e15).max(1e15).nullable();

const fieldSchema = yup.object({
  id: fieldId(),
  type: choice(FIELD_TYPES).required(),
  label: text(FORM_LIMITS.label).required(),
  help: text(FORM_LIMITS.help).nullable(),
  required: yup.boolean().default(false),
  options: onlyFor(isChoice, options),
  min: onlyFor(isNumber, bound),
  max: onlyFor(
    isNumber,
    bound.test(
      'order',
      problem('forms:problems.maxBelowMin'),
      (max, { parent: { min } }) => max == null || min == null || !(max < min),
    ),
  ),
  showIf: yup
    .object({ fieldId: fieldId().required(), equals: yup.mixed().required() })
    .nullable()
    .default(undefined),
  translations: byLanguage(
    yup.object({
      label: text(FORM_LIMITS.label),
      help: text(FORM_LIMITS.help),
      options: listOf(text(FORM_LIMITS.option).defined(), maxOptions),
    }),
  ),
});

function conditionFails(field, index, fields) {
  if (!field?.showIf) return false;
  const source = fields.slice(0, index).find((earlier) => earlier?.id === field.showIf.fieldId);
  const answers = source && fixedAnswersOf(source);
  return !(Array.isArray(answers) && answers.includes(field.showIf.equals));
}

const fields = listOf(fieldSchema.required(), FORM_LIMITS.fields)
  .max(FORM_LIMITS.fields, problem('forms:problems.tooManyFields', { max: FORM_LIMITS.fields }))
  .test('ids', (all, test) =>
    failAt(test, firstRepeat((all ?? []).map((one) => one?.id)), '.id', 'idRepeated'),
  )
  .test('conditions', (all, test) =>
    failAt(test, (all ?? []).findIndex(conditionFails), '.showIf', 'condition'),
  );

export const formChangesSchema = yup.object({
  title: text(LIMITS.title).notBlank(),
  description: text(FORM_LIMITS.description),
  language: languageTag(),
  // `machine` marks a language that holds drafts which nobody has checked.
  translations: byLanguage(
    yup.object({
      title: text(LIMITS.title),
      description: text(FORM_LIMITS.description),
      machine: yup.boolean(),
    }),
  ),
  fields,
  status: choice(FORM_STATUSES),
  audience: audience(),
  coOwnerIds: ids(LIMITS.coOwners),
});

export const newFormSchema = formChangesSchema.shape({
  title: text(LIMITS.title).required(),
  status: choice(['draft', 'published']).default('draft'),
  clientId: clientId(),
});

/** The answers are checked against their version of the form: see forms/answers.js. */
export const responseSchema = yup.object({
  formVersion: counter().min(1),
  answers: yup
    .mixed((value) => typeof value === 'object' && !Array.isArray(value))
    .default({})
    .meta({ jsonSchema: { type: 'object' } }),
  taskId: id().nullable(),
  filledAt: instant(),
  clientId: clientId(),
});
