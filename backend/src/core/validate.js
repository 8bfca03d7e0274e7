import { problem, problemsByField, yup } from '#domain/validation.js';
import { invalid } from './errors.js';

/** The input as its schema casts it, without unknown keys. Throws a refusal that names each bad field. */
export function validate(schema, input, context) {
  try {
    return schema.validateSync(input ?? {}, { abortEarly: false, stripUnknown: true, context });
  } catch (error) {
    // yup throws a plain TypeError on keys such as "toString".
    const fields = yup.ValidationError.isError(error) ? problemsByField(error) : {};
    const { '': whole, ...named } = fields;
    throw invalid(Object.keys(named).length ? named : { body: whole ?? problem('validation:invalid') });
  }
}
