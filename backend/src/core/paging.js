import { id, instant, verbatim } from '#domain/schemas/common.js';
import { problem, yup } from '#domain/validation.js';
import { invalid } from './errors.js';

const KEY_TYPES = {
  id: id().required(),
  time: instant().required(),
  text: verbatim(4000).defined(),
  number: yup
    .number()
    .integer()
    .min(-(2 ** 31))
    .max(2 ** 31 - 1)
    .required(),
};

/** The sort key inside a cursor, checked against its types (`'time', 'id'`). Null on the first page. */
export function readCursor(cursor, ...types) {
  if (!cursor) return null;
  try {
    const key = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    return types.map((type, index) => KEY_TYPES[type].validateSync(key[index]));
  } catch {
    throw invalid({ cursor: problem('validation:invalid') });
  }
}

/** Makes a page of rows that were fetched with `limit + 1`, the extra one showing that more follow. */
export function toPage(rows, limit, sortKey, present = (row) => row) {
  const key = rows.length > limit && JSON.stringify(sortKey(rows[limit - 1]));
  return {
    items: rows.slice(0, limit).map((row) => present(row)),
    nextCursor: key ? Buffer.from(key).toString('base64url') : null,
  };
}

/** Walks a paged list to its end, with one page in memory at a time. */
export async function* allItems(fetchPage) {
  let cursor;
  do {
    const page = await fetchPage(cursor);
    yield* page.items;
    cursor = page.nextCursor;
  } while (cursor);
}
