import { importFolder } from './modules.js';

const catalogue = await importFolder(new URL('../../../domain/src/errors/', import.meta.url));

/** The HTTP status of every error code. Each code's wording is `errors:<CODE>` in backend/locales. */
export const ERROR_STATUS = Object.assign({}, ...catalogue.map((file) => file.default));

/** A "no" with a reason that can be shown. `fields` maps input paths to problems; `values` fill in the wording. */
export class Refusal extends Error {
  constructor(code, { values, fields, details } = {}) {
    super(code);
    if (!ERROR_STATUS[code]) throw new TypeError(`${code} is not in the error catalogue`);
    Object.assign(this, { code, status: ERROR_STATUS[code], values, fields, details });
  }
}

export const invalid = (fields) => new Refusal('INVALID_INPUT', { fields });
export const forbidden = () => new Refusal('FORBIDDEN');
export const notFound = () => new Refusal('NOT_FOUND');

/** The record, or the one 404 that missing, forbidden and another organization's records share. */
export function found(record) {
  if (!record) throw notFound();
  return record;
}
