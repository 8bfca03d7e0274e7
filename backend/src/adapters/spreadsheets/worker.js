import { promisify } from 'node:util';
import { parentPort, workerData } from 'node:worker_threads';
import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { parse } from 'csv-parse/sync';
import { fileTypeFromBuffer } from 'file-type';
import { headingKey, HEADER_WITHIN_ROWS } from '#domain/staffList.js';

const MAX_UNPACKED_BYTES = 512 * 2 ** 20;
const SEPARATORS = [',', ';', '\t', '|'];
const CSV_OPTIONS = {
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  record_delimiter: ['\r\n', '\n', '\r'],
};

const { encoding, headings } = workerData;
const bytes = Buffer.from(workerData.bytes.buffer, workerData.bytes.byteOffset, workerData.bytes.length);

const countHeadings = (row) => row.filter((cell) => headings.includes(headingKey(cell))).length;
const fit = (rows) => Math.max(0, ...rows.slice(0, HEADER_WITHIN_ROWS).map(countHeadings));
const bestOf = (candidates, rowsOf) =>
  candidates.reduce((best, next) => (fit(rowsOf(next)) > fit(rowsOf(best)) ? next : best));

function readCsv() {
  const text = legacyHookDecode(bytes, encoding);
  const garbled = text.search(/\uFFFD|\0/);
  if (garbled >= 0) return { fault: 'encoding', row: text.slice(0, garbled).split(/\r\n|\n|\r/).length };
  const top = (delimiter) =>
    parse(text, { ...CSV_OPTIONS, delimiter, to: HEADER_WITHIN_ROWS, skip_records_with_error: true });
  try {
    return { rows: parse(text, { ...CSV_OPTIONS, delimiter: bestOf(SEPARATORS, top) }) };
  } catch (error) {
    return { fault: 'quotes', row: error.records + 1 };
  }
}

async function unpackedSize() {
  const { fromBuffer } = await import('yauzl');
  const archive = await promisify(fromBuffer)(bytes, {});
  let size = 0;
  archive.on('entry', (entry) => (size += entry.uncompressedSize));
  await new Promise((resolve, reject) => archive.on('end', resolve).on('error', reject));
  return size;
}

async function readXlsx() {
  const { default: readSheets } = await import('read-excel-file/node');
  try {
    if ((await unpackedSize()) > MAX_UNPACKED_BYTES) return { fault: 'tooLarge' };
    const sheets = (await readSheets(bytes)).map(({ data }) =>
      data.map((row) => row.map((cell) => String(cell ?? ''))),
    );
    return { rows: bestOf(sheets, (rows) => rows) };
  } catch {
    return { fault: 'unreadable' };
  }
}

const READERS = {
  xlsx: readXlsx,
  zip: readXlsx,
  cfb: () => ({ fault: 'format' }),
  ods: () => ({ fault: 'format' }),
  pdf: () => ({ fault: 'format' }),
};

const type = await fileTypeFromBuffer(bytes).catch(() => null);
parentPort.postMessage(await (READERS[type?.ext] ?? readCsv)());
