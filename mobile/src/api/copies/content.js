import { optionLabel } from '#domain/forms/wording.js';

import { newId } from '@/platform/ids';

// What goes to another organization carries no id of the first: no co-owner, checklist item or form field.

const renewedIds = (parts) => new Map(parts.map(({ id }) => [id, newId()]));

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value)]));

/** From a task as its owner gets it. `files` and `formId` are still those of its own organization. */
function task({ attachments, formId, original, translations, ...rest }) {
  const { language, completion, dueAt, dueLocal, autoAdd, remindBeforeMinutes, sendAt, repeat } = rest;
  const ids = renewedIds(original.checklist);
  const renew = (items = []) => items.map((item) => ({ ...item, id: ids.get(item.id) }));
  const input = {
    ...{ language, completion, dueAt, dueLocal, autoAdd, remindBeforeMinutes, sendAt, repeat, attachments },
    title: original.title,
    description: original.description,
    checklist: renew(original.checklist),
    translations: mapValues(translations, (words) => ({ ...words, checklist: renew(words.checklist) })),
  };
  return { input, files: attachments, formId };
}

function article({ original, translations, cover, attachments, images, ...rest }) {
  const { language, pinned, requiresAck, status, publishAt } = rest;
  // A copy has no earlier revision, so it could not tell its readers that a translation is out of date.
  const current = Object.fromEntries(Object.entries(translations).filter(([, text]) => !text.outdated));
  const input = {
    ...{ language, pinned, requiresAck, status, publishAt, cover, attachments },
    ...original,
    translations: mapValues(current, ({ title, body, machine }) => ({ title, body, machine })),
  };
  return { input, files: [...(cover ? [cover] : []), ...attachments, ...images] };
}

export const contentOf = (kind, item) => ({ task, article })[kind](item);

/** Only a form's owners get its translations. Anyone else copies it in the language that they read it in. */
export function copyOfForm({ title, description, shownLanguage, translations, fields }) {
  const ids = renewedIds(fields);
  const conditionOf = ({ fieldId, equals }) => ({
    fieldId: ids.get(fieldId),
    equals: optionLabel(
      fields.find(({ id }) => id === fieldId),
      equals,
    ),
  });
  return {
    title,
    description,
    language: shownLanguage,
    translations,
    fields: fields.map(({ optionLabels, ...field }) => ({
      ...field,
      id: ids.get(field.id),
      options: optionLabels ?? field.options,
      showIf: field.showIf && conditionOf(field.showIf),
    })),
  };
}
