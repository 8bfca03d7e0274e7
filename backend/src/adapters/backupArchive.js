import { createReadStream, createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { pipeline as pipe } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import { OperatorError } from '#core/operatorError.js';

// An archive is gzipped JSON, one record a line: a header, the content, and an end that counts the records.
// Gzip's checksum shows damage, and neither writing nor reading holds more than one record.
const FORMAT = 'crewline-backup';
const VERSION = 1;
const NEWLINE = 0x0a;
const chunkSize = 256 * 1024;

/** Writes the records that `fill(append)` appends. The file gets its name only once it is whole and on disk. */
export async function writeArchive(path, fill) {
  const partial = `${path}.${process.pid}.partial`;
  const gzip = createGzip({ level: 1, chunkSize });
  const stored = pipeline(gzip, createWriteStream(partial, { flags: 'wx', mode: 0o600, flush: true }));
  let count = -1;

  function append(record) {
    count += 1;
    // If the file fails, a write that is waiting for room never calls back.
    return Promise.race([
      stored,
      new Promise((resolve) => gzip.write(`${JSON.stringify(record)}\n`, resolve)),
    ]);
  }

  try {
    await append({ format: FORMAT, version: VERSION, createdAt: new Date() });
    const result = await fill(append);
    await append({ end: count });
    gzip.end();
    await stored;
    await rename(partial, path);
    return result;
  } finally {
    gzip.destroy();
    await stored.catch(() => {});
    await rm(partial, { force: true });
  }
}

async function* linesOf(chunks) {
  let parts = [];
  for await (let chunk of chunks) {
    for (let end; (end = chunk.indexOf(NEWLINE)) >= 0; chunk = chunk.subarray(end + 1)) {
      yield Buffer.concat([...parts, chunk.subarray(0, end)]).toString();
      parts = [];
    }
    parts.push(chunk);
  }
}

function checkHeader(path, { format, version }) {
  if (format !== FORMAT) throw new SyntaxError('no header');
  if (version === VERSION) return;
  throw new OperatorError(
    'ARCHIVE_TOO_NEW',
    `${path} was made by a newer Crewline. Upgrade, then restore it.`,
  );
}

/** Gives the archive's records. Damage may show only at the end, so nothing is final before that. */
export async function* readArchive(path) {
  // A failure of either stream also reaches the loop below.
  const bytes = pipe(createReadStream(path), createGunzip({ chunkSize }), () => {});
  let count = -1;
  let end;
  try {
    for await (const line of linesOf(bytes)) {
      const record = { ...JSON.parse(line) };
      if (count < 0) checkHeader(path, record);
      else if ('end' in record) end = record.end;
      else yield record;
      count += 1;
    }
    if (end !== count - 1) throw new SyntaxError('records are missing');
  } catch (error) {
    if (!(error instanceof SyntaxError || error.code?.startsWith('Z_'))) throw error;
    throw new OperatorError(
      'ARCHIVE_DAMAGED',
      `${path} is damaged, or is not a Crewline backup. Nothing was restored.`,
    );
  }
}
