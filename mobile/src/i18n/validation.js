import i18next from 'i18next';
import { set } from 'react-hook-form';
import { problemsByField } from '#domain/validation.js';

/** Words a `problem()` from `domain/` in the interface's language. */
export const wordProblem = (problem) =>
  typeof problem === 'string' ? problem : i18next.t(problem.key, problem.values);

/**
 * A react-hook-form resolver for a yup schema from `domain/`. `toInput` turns the form's values into
 * what the schema takes, where they differ; the submit handler gets what the schema made of that.
 */
export const schemaResolver =
  (schema, toInput = (values) => values) =>
  async (values, context) => {
    try {
      return { values: await schema.validate(toInput(values), { abortEarly: false, context }), errors: {} };
    } catch (error) {
      if (error.name !== 'ValidationError') throw error;
      const errors = {};
      // A list's own problem goes in first, and those of its entries are added to it.
      const problems = Object.entries(problemsByField(error)).sort(([a], [b]) => a.length - b.length);
      for (const [path, problem] of problems) {
        set(errors, path || 'root', { type: 'schema', message: wordProblem(problem) });
      }
      return { values: {}, errors };
    }
  };

/** Puts a refusal's worded problems beside the form's fields. Tells whether there were any. */
export function showFieldErrors(form, error) {
  const problems = Object.entries(error.fields ?? {});
  problems.forEach(([path, message], index) =>
    form.setError(path || 'root', { type: 'server', message }, { shouldFocus: index === 0 }),
  );
  return problems.length > 0;
}

/** The first message in a field's error, which may lie on a part of it, as in `audience.groupIds`. */
export function errorMessage(error) {
  if (!error || typeof error !== 'object') return undefined;
  const { message, ref, ...parts } = error;
  return typeof message === 'string' ? message : Object.values(parts).map(errorMessage).find(Boolean);
}
