import { isBlank } from '#domain/forms/answers.js';
import { parseDecimal, writeDecimal } from '#domain/forms/decimals.js';
import { isChoice } from '#domain/forms/fields.js';
import { formatLocale } from '@/i18n/format';
import { newId } from '@/platform/ids';

// The builder's values differ from a form in three ways. A field's id is its `key`, since useFieldArray takes `id`.
// Bounds are text. An option is `{ key, text, translations }`, so that a condition or translation follows its renaming.

const mapValues = (object = {}, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value)]));

export const newOption = (text = '', translations = {}) => ({ key: newId(), text, translations });

export const newField = (type) => ({
  key: newId(),
  type,
  label: '',
  help: '',
  required: false,
  min: '',
  max: '',
  options: [newOption(), newOption()],
  showIf: null,
  translations: {},
});

export const copyOfField = (field) => ({ ...JSON.parse(JSON.stringify(field)), key: newId() });

function editableFields(fields) {
  const edited = [];
  for (const { id, options, min, max, showIf, translations = {}, ...field } of fields) {
    const source = edited.find(({ key }) => key === showIf?.fieldId);
    const equals =
      source &&
      (isChoice(source) ? source.options.find(({ text }) => text === showIf.equals).key : showIf.equals);
    const optionAt = (text, index) =>
      newOption(
        text,
        mapValues(translations, (words) => words.options?.[index] ?? ''),
      );
    edited.push({
      ...newField(),
      ...field,
      key: id,
      ...mapValues({ min, max }, (bound) => (bound == null ? '' : writeDecimal(bound, formatLocale()))),
      ...(options && { options: options.map(optionAt) }),
      showIf: source ? { fieldId: source.key, equals } : null,
      translations: mapValues(translations, ({ label = '', help = '' }) => ({ label, help })),
    });
  }
  return edited;
}

export const toValues = ({
  title = '',
  description = '',
  language,
  translations = {},
  fields = [],
  ...form
}) => ({
  title,
  description,
  language,
  languages: Object.keys(translations),
  translations,
  fields: editableFields(fields),
  audience: form.audience,
  coOwnerIds: form.coOwnerIds ?? [],
});

export const translatedInto = ({ languages, language }) => languages.filter((tag) => tag !== language);

const inEach = (tags, wordsIn) => Object.fromEntries(tags.map((tag) => [tag, wordsIn(tag)]));

function conditionOf({ fieldId, equals }, fields) {
  const source = fields.find(({ key }) => key === fieldId);
  const option = source && isChoice(source) && source.options.find(({ key }) => key === equals);
  return { fieldId, equals: option ? option.text.trim() : equals };
}

function toField({ key, type, label, help, required, min, max, options, showIf, translations }, values) {
  const chosen = isChoice({ type }) ? options : undefined;
  return {
    id: key,
    type,
    label,
    help,
    required,
    ...mapValues({ min, max }, (text) => (isBlank(text) ? undefined : parseDecimal(text, formatLocale()))),
    options: chosen?.map(({ text }) => text),
    showIf: showIf && conditionOf(showIf, values.fields),
    translations: inEach(translatedInto(values), (tag) => ({
      label: translations[tag]?.label ?? '',
      help: translations[tag]?.help ?? '',
      options: chosen?.map((option) => option.translations[tag] ?? ''),
    })),
  };
}

export const toForm = (values) => ({
  ...values,
  translations: inEach(translatedInto(values), (tag) => ({
    title: '',
    description: '',
    ...values.translations[tag],
  })),
  fields: values.fields.map((field) => toField(field, values)),
});

/** Each text that can be translated into `tag`: its `original`, the `name` of its input, and the `field` that has it. */
export function translatableTexts({ title, description, fields }, tag) {
  const ofField = (field, index) =>
    [
      { original: field.label, name: `translations.${tag}.label` },
      { original: field.help, name: `translations.${tag}.help` },
      ...(isChoice(field) ? field.options : []).map(({ text }, option) => ({
        original: text,
        name: `options.${option}.translations.${tag}`,
      })),
    ].map(({ original, name }) => ({ original, name: `fields.${index}.${name}`, field: field.key }));
  return [
    { original: title, name: `translations.${tag}.title` },
    { original: description, name: `translations.${tag}.description` },
    ...fields.flatMap(ofField),
  ].filter(({ original }) => !isBlank(original));
}
