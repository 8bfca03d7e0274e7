import { LIMITS } from '#domain/limits.js';
import { NEWS_LIMITS } from '#domain/schemas/news.js';
import { foldText } from '#domain/text.js';
import { problem } from '#domain/validation.js';
import { invalid, Refusal } from '#core/errors.js';
import { deleteTexts, upsertTexts } from '#repositories/news/texts.js';
import { holdFiles, referencedId } from '../files/holding.js';

const EXCERPT_LENGTH = 160;

export const sameWording = (a, b) => a.title === b.title && a.body === b.body;

function excerptOf(plainText) {
  if (plainText.length <= EXCERPT_LENGTH) return plainText;
  return `${plainText.slice(0, EXCERPT_LENGTH).replace(/( ·)?\s\S{0,20}$|\p{Surrogate}$/u, '')}…`;
}

/** Refuses a translation that was edited from another version than the stored one, unless it changes nothing. */
export function checkTranslationVersion(stored, sent) {
  const overtaken = sent.version !== undefined && sent.version !== (stored?.version ?? 0);
  if (overtaken && !(stored && sameWording(stored, sent))) throw new Refusal('TRANSLATION_EDIT_CONFLICT');
}

/**
 * Applies `changes`, a map from language to `{ title, body, sourceRevision, machine }` or to null, to an article's
 * stored `texts`. Returns the texts as they are afterwards.
 */
export async function changeTexts(ctx, id, texts, changes) {
  const { outlineOf } = await import('#domain/news/markdown.js');
  const byLanguage = new Map(texts.map((text) => [text.language, text]));
  const written = [];
  for (const [language, change] of changes) {
    const version = (byLanguage.get(language)?.version ?? 0) + 1;
    byLanguage.delete(language);
    if (!change) continue;
    const { title, body, sourceRevision, machine = false } = change;
    const { plainText, imageUrls } = outlineOf(body);
    const derived = {
      excerpt: excerptOf(plainText),
      searchText: foldText(`${title} ${plainText}`),
      imageUrls,
    };
    written.push({ language, title, body, sourceRevision, machine, version, ...derived });
    byLanguage.set(language, written.at(-1));
  }
  if (byLanguage.size > LIMITS.translations + 1) {
    throw invalid({ translations: problem('validation:maxItems', { max: LIMITS.translations }) });
  }
  const removed = [...changes.keys()].filter((language) => !changes.get(language));
  if (removed.length) await deleteTexts(ctx, id, removed);
  if (written.length) await upsertTexts(ctx, id, written);
  return [...byLanguage.values()];
}

/** Makes the article hold its cover, its attachments and the pictures in all its texts, and describes them. */
export async function holdArticleFiles(ctx, { id, cover, attachments }, texts) {
  const inline = [...new Set(texts.flatMap((text) => text.imageUrls))].map((url) => ({ url }));
  if (inline.length > NEWS_LIMITS.inlineImages) {
    throw invalid({ body: problem('news:problem.tooManyImages', { max: NEWS_LIMITS.inlineImages }) });
  }
  const references = [...(cover ? [cover] : []), ...attachments, ...inline];
  const field = attachments.length ? 'attachments' : cover ? 'cover' : 'body';
  const files = await holdFiles(ctx, { kind: 'item', id }, references, { field });
  const byId = new Map(files.map((file) => [referencedId(ctx, file.url), file]));
  const describe = (list) => [...new Set(list.map(({ url }) => byId.get(referencedId(ctx, url))))];
  const [heldCover = null] = describe(cover ? [cover] : []);
  if (heldCover && !heldCover.width) throw invalid({ cover: problem('files:notPicture') });
  return {
    cover: heldCover,
    attachments: describe(attachments),
    images: describe(inline).filter(({ width }) => width),
  };
}
