import { Readable } from 'node:stream';
import { stringify } from 'csv-stringify/sync';
import { decimalMarkOf } from '#domain/forms/decimals.js';
import { Download } from './download.js';

const NOT_IN_FILE_NAMES = /[\\/:*?"<>|\p{Control}]/gu;
// A chunk for each row would cost a write, and a trip through the compressor, for each.
const ROWS_PER_CHUNK = 200;

async function* chunksOf(header, rows, options) {
  yield stringify([header], { ...options, bom: true });
  let batch = [];
  for await (const row of rows) {
    if (batch.push(row) < ROWS_PER_CHUNK) continue;
    yield stringify(batch, options);
    batch = [];
  }
  if (batch.length) yield stringify(batch, options);
}

/**
 * Streams `rows` (arrays, from any iterable) as a file that the reader's spreadsheet opens by double click:
 * where the language writes a decimal comma, spreadsheets expect semicolons between cells.
 */
export function csvDownload({ name, language, header, rows }) {
  const decimalMark = decimalMarkOf(language);
  const options = {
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
  };
  const body = Readable.from(chunksOf(header, rows, options), { objectMode: false });
  return new Download({
    name: `${name.replace(NOT_IN_FILE_NAMES, ' ')}.csv`,
    mime: 'text/csv; charset=utf-8',
    body,
  });
}
