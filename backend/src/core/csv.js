import { pipeline } from 'node:stream';
import { stringify } from 'csv-stringify';
import { decimalMarkOf } from '#domain/forms/decimals.js';
import { Download } from './download.js';

const NOT_IN_FILE_NAMES = /[\\/:*?"<>|\p{Control}]/gu;

/**
 * Streams `rows` (arrays, from any iterable) as a file that the reader's spreadsheet opens by double click:
 * where the language writes a decimal comma, spreadsheets expect semicolons between cells.
 */
export function csvDownload({ name, language, header, rows }) {
  const decimalMark = decimalMarkOf(language);
  const csv = stringify({
    bom: true,
    header: true,
    columns: header,
    delimiter: decimalMark === ',' ? ';' : ',',
    record_delimiter: 'windows',
    quoted_match: /[\r\n]/,
    escape_formulas: true,
    cast: {
      date: (time) => time.toISOString(),
      number: (value) => ({
        value: String(value).replace('.', decimalMark),
        escape_formulas: false,
      }),
    },
  });
  // A failure destroys `csv`, which is how the reply learns of it.
  const body = pipeline(rows, csv, () => {});
  return new Download({
    name: `${name.replace(NOT_IN_FILE_NAMES, ' ')}.csv`,
    mime: 'text/csv; charset=utf-8',
    body,
  });
}
