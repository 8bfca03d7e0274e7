import { setImmediate as yieldToOthers } from 'node:timers/promises';
import { LIMITS } from '#domain/limits.js';
import { ROLES } from '#domain/roles.js';
import { choice, email, languageTag, listOf, text } from '#domain/schemas/common.js';
import { GROUP_LIMITS } from '#domain/schemas/members.js';
import { HEADER_WITHIN_ROWS, headingKey, STAFF_LIST_HEADINGS, STAFF_LIST_LIMITS } from '#domain/staffList.js';
import { problem, problemsByField, yup } from '#domain/validation.js';
import { readSpreadsheet } from '#adapters/spreadsheets/index.js';
import { Refusal } from '#core/errors.js';

const ROWS_PER_TURN = 200;
// A spreadsheet writes "?" for a letter that its code page lacks, and "Ã¼" for a "ü" that it read in the wrong one.
const GARBLED = /\?|[ÃÄÅ][\u0080-\u00BF]|\p{Cc}/u;

const name = () =>
  text(LIMITS.name)
    .test('lines', problem('imports:lineBreak'), (value) => !/[\r\n]/.test(value))
    .test(
      'garbled',
      ({ value }) => problem('imports:garbled', { value }),
      (value) => !GARBLED.test(value),
    );

const rowSchema = yup.object({
  email: email().required(),
  displayName: name().nullable(),
  role: choice(ROLES).nullable(),
  groups: listOf(name(), GROUP_LIMITS.perPerson),
  language: languageTag().nullable(),
});

export const tooLarge = () =>
  new Refusal('IMPORT_TOO_LARGE', {
    values: { rows: STAFF_LIST_LIMITS.rows, megabytes: STAFF_LIST_LIMITS.bytes / 2 ** 20 },
  });

const unreadable = (key, values) =>
  new Refusal('IMPORT_UNREADABLE', { fields: { file: problem(`imports:${key}`, values) } });

async function readCells(bytes, encoding) {
  const { rows, fault, row } = await readSpreadsheet(bytes, {
    encoding,
    headings: Object.keys(STAFF_LIST_HEADINGS),
  });
  if (fault === 'encoding') throw new Refusal('IMPORT_ENCODING', { values: { row, encoding } });
  if (fault) throw fault === 'tooLarge' ? tooLarge() : unreadable(fault, { row });
  return rows;
}

const fieldOf = (cell) =>
  Object.hasOwn(STAFF_LIST_HEADINGS, headingKey(cell)) ? STAFF_LIST_HEADINGS[headingKey(cell)] : null;

function findHeader(rows) {
  const known = (cells) =>
    cells.some((cell) => fieldOf(cell) === 'email') ? cells.filter(fieldOf).length : 0;
  const counts = rows.slice(0, HEADER_WITHIN_ROWS).map(known);
  if (!counts.some(Boolean)) throw unreadable('noHeader', { rows: HEADER_WITHIN_ROWS });
  const index = counts.indexOf(Math.max(...counts));
  const fields = rows[index].map(fieldOf);
  const twice = fields.findIndex((field, column) => field && fields.indexOf(field) < column);
  if (twice >= 0) throw unreadable('twoColumns', { heading: rows[index][twice] });
  return { index, fields, ignoredColumns: rows[index].filter((cell) => cell.trim() && !fieldOf(cell)) };
}

const tidy = (cell = '') =>
  cell
    .normalize('NFC')
    .replace(/[\u200B\uFEFF]/g, '')
    .replace(/[^\S\r\n]+/g, ' ')
    .trim();

function readRow(cells, fields) {
  if (cells.slice(fields.length).some(tidy)) return { problems: { '': problem('imports:extraCells') } };
  const cell = (field) => tidy(cells[fields.indexOf(field)]);
  const typed = {
    email: cell('email'),
    displayName: cell('displayName') || null,
    role: cell('role').toLowerCase() || null,
    groups: [...new Set(cell('groups').split('|').map(tidy).filter(Boolean))],
    language: cell('language').replaceAll('_', '-') || null,
  };
  try {
    return { person: rowSchema.validateSync(typed, { abortEarly: false }) };
  } catch (error) {
    return { problems: problemsByField(error) };
  }
}

/** The people in a staff list, each with their `row` as a spreadsheet numbers it, and the problems of the other rows. */
export async function readStaffList(bytes, encoding) {
  const rows = await readCells(bytes, encoding);
  const { index, fields, ignoredColumns } = findHeader(rows);
  const filled = rows
    .map((cells, at) => ({ cells, row: at + 1 }))
    .slice(index + 1)
    .filter(({ cells }) => cells.some((cell) => cell.trim()));
  if (filled.length > STAFF_LIST_LIMITS.rows) throw tooLarge();

  const people = new Map();
  const problems = [];
  for (const { cells, row } of filled) {
    if (row % ROWS_PER_TURN === 0) await yieldToOthers();
    const { person, problems: found = {} } = readRow(cells, fields);
    const twin = people.get(person?.email);
    if (person && !twin) people.set(person.email, { ...person, row });
    if (twin && JSON.stringify(twin) !== JSON.stringify({ ...person, row: twin.row })) {
      found.email = problem('imports:repeated', { row: twin.row });
    }
    for (const [path, why] of Object.entries(found))
      problems.push({ row, column: path.split('.')[0] || null, why });
  }
  return { people: [...people.values()], problems, ignoredColumns };
}
