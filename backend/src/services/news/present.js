import { matchLanguage } from '#domain/languages.js';
import { managesItem, seesTotals } from '#policies/items.js';
import { isReaderOf, trackingOf } from '#policies/news.js';
import { presentItem } from '../items/items.js';

export const isOriginal = (article, text) => text.language === article.language;

export const isOutdated = (article, text) =>
  !isOriginal(article, text) && text.sourceRevision < article.textRevision;

/** The one of `texts` that a reader of `language` can read, or undefined. */
export function readableText(texts, language) {
  const match = matchLanguage(
    language,
    texts.map((text) => text.language),
  );
  return texts.find((text) => text.language === match);
}

export const originalOf = (article, texts) => texts.find((text) => isOriginal(article, text));

export const shownText = (article, texts, language) =>
  readableText(texts, language) ?? originalOf(article, texts);

function presentReach({ recipients, read, acknowledged }) {
  // Until a recount, newcomers' reads are added to the old number of recipients.
  return { recipients, read: Math.min(read, recipients), acknowledged: Math.min(acknowledged, recipients) };
}

/** `article` carries the actor's standing, its tally and `texts`. */
export function presentCard(actor, article, language = actor.language) {
  const { status, pinned, requiresAck, publishedAt, publishAt, updatedAt, cover, revision, tally } = article;
  const shown = shownText(article, article.texts, language);
  const isReader = isReaderOf(actor, article);
  return {
    status,
    pinned,
    requiresAck,
    publishedAt,
    publishAt,
    updatedAt,
    cover,
    revision,
    title: shown.title,
    excerpt: shown.excerpt,
    language: article.language,
    shownLanguage: shown.language,
    machineTranslated: shown.machine,
    translationOutdated: isOutdated(article, shown),
    attachmentCount: article.attachmentCount ?? article.attachments.length,
    unread: isReader && !article.readAt,
    readAt: article.readAt,
    awaitsAck: isReader && requiresAck && !article.acknowledgedAt,
    acknowledgedAt: article.acknowledgedAt,
    reach: seesTotals(actor) && tally ? presentReach(tally) : undefined,
    ...presentItem(actor, article),
  };
}

/** With every language, so that a reader can switch between them offline. */
export function presentArticle(actor, article, language = actor.language) {
  const { texts, attachments, images, smallAudience, acknowledgedBefore } = article;
  const original = originalOf(article, texts);
  const translations = texts
    .filter((text) => text !== original)
    .map((text) => {
      const { title, body, machine, sourceRevision, version } = text;
      return [
        text.language,
        { title, body, machine, sourceRevision, version, outdated: isOutdated(article, text) },
      ];
    });
  return {
    ...presentCard(actor, article, language),
    ...{ attachments, images, smallAudience, acknowledgedBefore },
    body: shownText(article, texts, language).body,
    original: { title: original.title, body: original.body },
    translations: Object.fromEntries(translations),
    readTracking: trackingOf(actor, article),
    ...(managesItem(actor, article) && { version: article.version, editor: article.editor }),
  };
}
