import { isChoice } from '#domain/forms/fields.js';
import { optionLabel } from '#domain/forms/wording.js';
import { formatDate, formatList, formatValue } from '@/i18n/format';

const DAY = /^\d{4}-\d\d-\d\d$/;

/** An answer in words. It goes by the answer's own form, since an earlier version's field may have had another type. */
export function answerText(t, field, answer) {
  if (typeof answer === 'boolean') return t(answer ? 'common:yes' : 'common:no');
  if (typeof answer === 'number') return formatValue(answer);
  if (Array.isArray(answer)) return formatList(answer.map((option) => optionLabel(field, option)));
  if (field.type === 'date' && DAY.test(answer)) return formatDate(answer, { year: 'numeric' });
  return isChoice(field) ? optionLabel(field, answer) : answer;
}
