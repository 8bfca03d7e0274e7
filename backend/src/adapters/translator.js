// A client for LibreTranslate's HTTP API, written from the source of its version 1.9.

const TEXTS_PER_REQUEST = 40;
const LOOKUP_TIMEOUT_MS = 5000;
const TRANSLATION_TIMEOUT_MS = 120_000;

/** `status` is the engine's, if it answered. */
export class TranslatorError extends Error {
  constructor(message, status) {
    super(message);
    this.status = status;
  }
}

/** Cuts a text into pieces that the engine's limit allows, after a sentence or a word where it can. */
function piecesOf(text, limit) {
  const pieces = [];
  let rest = text;
  while (limit > 0 && rest.length > limit) {
    const head = rest.slice(0, limit);
    const cut = head.lastIndexOf('. ') + 1 || head.lastIndexOf(' ') + 1 || limit;
    pieces.push(rest.slice(0, cut).trim());
    rest = rest.slice(cut).trimStart();
  }
  return [...pieces, rest];
}

/** Asks the engine what it can do, and returns `{ targetsBySource, translate }`. */
export async function openTranslator({ translatorUrl, translatorKey }) {
  async function call(path, body) {
    const response = await fetch(translatorUrl.replace(/\/$/, '') + path, {
      redirect: 'error',
      signal: AbortSignal.timeout(body ? TRANSLATION_TIMEOUT_MS : LOOKUP_TIMEOUT_MS),
      ...(body && {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ ...body, api_key: translatorKey ?? undefined }),
      }),
    }).catch((error) => {
      throw new TranslatorError(`${path} was not answered: ${error.cause?.code ?? error.name}`);
    });
    const reply = await response.json().catch(() => null);
    if (response.ok && reply) return reply;
    throw new TranslatorError(`${path} answered ${response.status}: ${reply?.error}`, response.status);
  }

  const [languages, { charLimit }] = await Promise.all([call('/languages'), call('/frontend/settings')]);
  if (!Array.isArray(languages)) throw new TranslatorError('/languages gave no list');
  let batchSize = TEXTS_PER_REQUEST;

  async function translateBatch(q, source, target) {
    const { translatedText: texts } = await call('/translate', { q, source, target, format: 'text' });
    if (Array.isArray(texts) && texts.length === q.length) return texts.map(String);
    throw new TranslatorError('/translate gave another number of texts than it was sent');
  }

  async function translateAll(texts, source, target) {
    const done = [];
    while (done.length < texts.length) {
      const batch = texts.slice(done.length, done.length + batchSize);
      try {
        done.push(...(await translateBatch(batch, source, target)));
      } catch (error) {
        // The engine does not publish its batch limit; it only refuses what exceeds it.
        if (error.status !== 400 || batch.length === 1) throw error;
        batchSize = Math.ceil(batch.length / 2);
      }
    }
    return done;
  }

  return {
    targetsBySource: new Map(languages.map(({ code, targets }) => [code, targets ?? []])),

    /** `source` and `target` are the engine's codes. Blank texts stay as they are. */
    async translate(texts, source, target) {
      const cut = texts.map((text) => (text.trim() ? piecesOf(text, charLimit) : []));
      const pieces = [...new Set(cut.flat())];
      const translated = await translateAll(pieces, source, target);
      const byPiece = new Map(pieces.map((piece, index) => [piece, translated[index]]));
      return cut.map((own, index) => own.map((piece) => byPiece.get(piece)).join(' ') || texts[index]);
    },
  };
}
