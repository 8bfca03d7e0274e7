export const FIELD_TYPES = [
  'shortText',
  'longText',
  'number',
  'singleChoice',
  'multipleChoice',
  'date',
  'photo',
  'signature',
  'yesNo',
];

export const FORM_STATUSES = ['draft', 'published', 'archived'];

export const FORM_LIMITS = {
  fields: 100,
  minOptions: 2,
  maxOptions: 50,
  label: 500,
  help: 1000,
  option: 200,
  description: 2000,
  shortText: 500,
  longText: 10_000,
};

export const isChoice = ({ type }) => type === 'singleChoice' || type === 'multipleChoice';

export const isFileField = ({ type }) => type === 'photo' || type === 'signature';

/** The fixed answers of a field, if it has such. They can be counted, and other fields can depend on them. */
export const fixedAnswersOf = (field) =>
  field.type === 'yesNo' ? [true, false] : isChoice(field) ? (field.options ?? []) : null;

/** The fields that are asked. `answerOf(field)` is called only for those that are, so a hidden answer shows nothing. */
export function shownFields(fields, answerOf) {
  const shown = new Map();
  for (const field of fields) {
    const source = shown.get(field.showIf?.fieldId);
    if (!field.showIf || (source && [answerOf(source)].flat().includes(field.showIf.equals))) {
      shown.set(field.id, field);
    }
  }
  return [...shown.values()];
}
