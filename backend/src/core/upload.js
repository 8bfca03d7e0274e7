import { megabytes } from '#domain/files.js';
import { problem } from '#domain/validation.js';
import { invalid, Refusal } from './errors.js';

const ENVELOPE_BYTES = 64 * 1024;
const MAX_NAME_LENGTH = 255;
// Control characters, and the overrides with which "exe.pdf" could be shown for "fdp.exe".
const HIDDEN_CHARACTERS = /[\p{Cc}\p{Surrogate}\u202A-\u202E\u2066-\u2069]/gu;

export const fileTooLarge = (maxBytes) =>
  new Refusal('FILE_TOO_LARGE', { values: { megabytes: megabytes(maxBytes) } });

// A long name loses its start, so that it keeps its extension.
const cleanName = (name = '') =>
  name.slice(-MAX_NAME_LENGTH).replaceAll('%22', '"').replace(HIDDEN_CHARACTERS, '').trim() || 'file';

function malformed() {
  throw new Refusal('MALFORMED_REQUEST');
}

async function* wholeContent(stream, maxBytes) {
  stream.once('limit', () => stream.destroy());
  try {
    yield* stream;
  } catch {
    if (!stream.truncated) malformed();
  }
  if (stream.truncated) throw fileTooLarge(maxBytes);
}

/** The multipart field `file` as `{ name, content }`. Reading `content` fails once it passes `maxBytes`. */
export async function readUpload(request, maxBytes, name) {
  if (request.headers['content-length'] > maxBytes + ENVELOPE_BYTES) throw fileTooLarge(maxBytes);
  const limits = { fileSize: maxBytes, fields: 10, fieldSize: 1024 };
  const part = request.isMultipart() && (await request.file({ limits }).catch(malformed));
  if (part?.fieldname !== 'file') {
    part?.file?.resume();
    throw invalid({ file: problem('files:missing') });
  }
  return {
    name: cleanName(name ?? part.filename),
    content: wholeContent(part.file, maxBytes),
    clientId: part.fields.clientId?.value,
  };
}
