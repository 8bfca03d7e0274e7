import { useMemo } from 'react';
import { useForm } from 'react-hook-form';
import { checkAnswers, isBlank } from '#domain/forms/answers.js';
import { parseDecimal } from '#domain/forms/decimals.js';

import { formatLocale } from '@/i18n/format';
import { wordProblem } from '@/i18n/validation';
import { createEmitter } from '@/utils/emitter';

/** With the type in it, a draft from an older version never fills a field that has become something else. */
export const inputNameOf = (field) => `${field.type}_${field.id}`;

function answerOf(field, entered) {
  if (isBlank(entered)) return undefined;
  if (field.type === 'number') return parseDecimal(entered, formatLocale());
  // An option that a newer version has dropped could not be unticked.
  return field.type === 'multipleChoice'
    ? entered.filter((option) => field.options.includes(option))
    : entered;
}

function resolver(values, { fields }) {
  const sent = Object.fromEntries(
    fields.map((field) => [field.id, answerOf(field, values[inputNameOf(field)])]),
  );
  const { answers, problems } = checkAnswers(fields, sent);
  const errors = fields
    .filter(({ id }) => problems[id])
    .map((field) => [inputNameOf(field), { type: 'schema', message: wordProblem(problems[field.id]) }]);
  return { values: answers, errors: Object.fromEntries(errors) };
}

/**
 * What is being entered into a form's `fields`, for FormFields to draw. `check()` resolves to the answers, or to null
 * once it has marked the problems and gone to the first.
 */
export function useAnswers(form, defaultValues) {
  const { fields } = form;
  const inputs = useForm({ defaultValues, resolver, context: { fields }, shouldFocusError: false });
  const problemFound = useMemo(() => createEmitter(), []);

  async function check() {
    let answers = null;
    await inputs.handleSubmit(
      (valid) => void (answers = valid),
      (errors) => problemFound.emit(fields.find((field) => errors[inputNameOf(field)])),
    )();
    return answers;
  }

  return { form, inputs, problemFound, check };
}
