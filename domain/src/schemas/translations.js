import { canonicalLanguage } from '../languages.js';
import { LIMITS } from '../limits.js';
import { problem, yup } from '../validation.js';

const refusing = (why) => yup.mixed().test('languages', why, () => false);

/** An `entry` under each of its language tags, which are in their standard spelling: `de`, `pt-BR`. */
export function byLanguage(entry) {
  const wording = entry.required();
  return yup.lazy((sent) => {
    const tags = sent && typeof sent === 'object' ? Object.keys(sent) : [];
    if (tags.length > LIMITS.translations)
      return refusing(problem('validation:maxItems', { max: LIMITS.translations }));
    if (tags.some((tag) => canonicalLanguage(tag) !== tag)) return refusing(problem('validation:language'));
    return yup.object(Object.fromEntries(tags.map((tag) => [tag, wording]))).default(undefined);
  });
}
