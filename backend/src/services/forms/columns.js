import { isChoice } from '#domain/forms/fields.js';
import { optionLabel } from '#domain/forms/wording.js';
import { wordingForActor } from '#core/wording.js';

/** The `header` of a spreadsheet over worded fields, and `cells(answers)` for one of its rows. */
export function columnsFor({ actor, runtime }, fields) {
  const t = wordingForActor(actor);
  const [yes, no] = [t('forms:csv.yes'), t('forms:csv.no')];

  // By the answer's own form, because a field may have had another type in an earlier version.
  function cellOf(field, answer) {
    if (typeof answer === 'boolean') return answer ? yes : no;
    if (Array.isArray(answer)) return answer.map((option) => optionLabel(field, option)).join(' | ');
    if (answer?.url) return `${answer.name} (${runtime.publicUrl}${answer.url})`;
    return isChoice(field) ? optionLabel(field, answer) : answer;
  }

  return {
    header: fields.map(({ label }) => label),
    cells: (answers) => fields.map((field) => cellOf(field, answers?.[field.id]) ?? ''),
  };
}
