import { FIELD_TYPES, FORM_STATUSES } from '#domain/forms/fields.js';
import { choice, counter, id, pageQuery } from '#domain/schemas/common.js';
import { yup } from '#domain/validation.js';
import {
  arrayOf,
  boolean,
  dictionary,
  integer,
  item,
  number,
  oneOf,
  person,
  record,
  string,
  time,
  uuid,
} from './shapes.js';

export const formsQuery = pageQuery({
  view: choice(['open', 'owned', 'attachable']),
  status: choice(FORM_STATUSES),
});
export const formQuery = yup.object({ original: yup.boolean() });

const selection = {
  taskId: id(),
  version: counter().min(1),
};
export const selectionQuery = yup.object(selection);
export const responsesQuery = pageQuery(selection);

const fixedAnswer = yup.mixed().defined();

const field = record({
  id: string,
  type: oneOf(FIELD_TYPES),
  label: string,
  required: boolean,
  help: string.optional(),
  options: arrayOf(string).optional(),
  optionLabels: arrayOf(string).optional(),
  min: number.optional(),
  max: number.optional(),
  showIf: record({ fieldId: string, equals: fixedAnswer }).optional(),
  translations: dictionary.optional(),
});

const heading = {
  version: integer,
  title: string,
  description: string,
  language: string,
  shownLanguage: string,
  machineTranslated: boolean,
};

/** One version in the reader's language, as a task or a response carries it. */
export const pinnedForm = record({ id: uuid, ...heading, fields: arrayOf(field) });

export const formListing = item({
  ...heading,
  status: oneOf(FORM_STATUSES),
  fieldCount: integer,
  inAudience: boolean,
  updatedAt: time,
  respondedAt: time.nullable(),
  inTasks: boolean.optional(),
  responseCount: integer.optional(),
});

export const form = formListing.shape({ fields: arrayOf(field), translations: dictionary.optional() });

/** Someone who reads a form only through a task gets that task's version, and nothing else about the form. */
export const readableForm = record({
  ...Object.fromEntries(Object.entries(form.fields).map(([key, shape]) => [key, shape.optional()])),
  ...pinnedForm.fields,
});

export const response = record({
  id: uuid,
  formId: uuid,
  formVersion: integer,
  taskId: uuid.nullable(),
  userId: uuid,
  person,
  locations: arrayOf(string),
  answers: dictionary,
  submittedAt: time,
  filledAt: time.nullable(),
});

export const responseAsAsked = response.shape({ form: pinnedForm });

export const summary = record({
  title: string,
  total: integer,
  visible: integer,
  versions: arrayOf(record({ version: integer, count: integer })),
  fields: arrayOf(field),
  tallies: arrayOf(
    record({
      fieldId: string,
      answered: integer,
      counts: arrayOf(record({ value: fixedAnswer, count: integer })),
    }),
  ),
});
