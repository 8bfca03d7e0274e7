import { shownLanguage } from '../languages.js';

function wordField({ translations, ...field }, language) {
  const words = translations?.[language] ?? {};
  return {
    ...field,
    label: words.label || field.label,
    ...(field.help && { help: words.help || field.help }),
    ...(field.options && {
      optionLabels: field.options.map((option, index) => words.options?.[index] || option),
    }),
  };
}

/** The form's own wording for a reader, and the language that it is in. */
export function wordHeading(form, readerLanguage) {
  const language = shownLanguage(readerLanguage, form);
  const words = form.translations?.[language] ?? {};
  return {
    title: words.title || form.title,
    description: words.description || form.description,
    language: form.language,
    shownLanguage: language,
    machineTranslated: Boolean(words.machine),
  };
}

/**
 * A version of a form as a reader gets it; what a translation leaves out stays in the original. `options` keep their
 * original text, because that is what an answer holds, and `optionLabels` are what is shown for them.
 */
export function wordForm(form, readerLanguage) {
  const heading = wordHeading(form, readerLanguage);
  return { ...heading, fields: form.fields.map((field) => wordField(field, heading.shownLanguage)) };
}

/** What is shown for an answer to a worded choice field. */
export const optionLabel = (field, option) => field.optionLabels?.[field.options.indexOf(option)] ?? option;
