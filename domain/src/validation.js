import * as yup from 'yup';

/** A validation message: a key into `domain/locales`, worded later in the reader's language. */
export const problem = (key, values = {}) => ({ key, values });

const REQUIRED = problem('validation:required');

yup.setLocale({
  mixed: {
    default: problem('validation:invalid'),
    required: REQUIRED,
    defined: REQUIRED,
    notNull: REQUIRED,
    notType: ({ type }) => problem(type === 'number' ? 'validation:number' : 'validation:invalid'),
    oneOf: ({ values }) => problem('validation:oneOf', { values }),
  },
  string: {
    min: ({ min }) => problem('validation:minLength', { min }),
    max: ({ max }) => problem('validation:maxLength', { max }),
    email: problem('validation:email'),
    matches: problem('validation:invalid'),
  },
  number: {
    min: ({ min }) => problem('validation:min', { min }),
    max: ({ max }) => problem('validation:max', { max }),
    integer: problem('validation:integer'),
  },
  array: {
    min: ({ min }) => problem('validation:minItems', { min }),
    max: ({ max }) => problem('validation:maxItems', { max }),
  },
});

// For a PATCH: the key may be left out, but not emptied.
yup.addMethod(yup.string, 'notBlank', function notBlank() {
  return this.min(1, REQUIRED);
});

// Schemas take yup from here, so that the messages above are set before any is built.
export { yup };

/** Maps each invalid field's path (`checklist.0.text`) to its first problem. */
export function problemsByField(validationError) {
  const problems = {};
  for (const error of validationError.inner.length ? validationError.inner : [validationError]) {
    const path = (error.path ?? '').replace(/\["?([^\]"]*)"?\]/g, '.$1').replace(/^\./, '');
    problems[path] ??= error.errors[0];
  }
  return problems;
}
