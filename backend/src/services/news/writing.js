import { isDeepStrictEqual } from 'node:util';
import { problem } from '#domain/validation.js';
import { invalid, Refusal } from '#core/errors.js';
import { readCursor, toPage } from '#core/paging.js';
import { loadManagedArticle, withArticle } from '#policies/news.js';
import { findItemAsSaved } from '#repositories/items/items.js';
import { insertArticle, insertRevision, listRevisions, updateArticle } from '#repositories/news/articles.js';
import { listTexts } from '#repositories/news/texts.js';
import { createItem, removeItem, updateItem } from '../items/items.js';
import { createOnce } from '../shared/createOnce.js';
import { isOriginal, originalOf } from './present.js';
import { checkStatus, followSave } from './publishing.js';
import { getArticle, presentInFull } from './reading.js';
import { changeTexts, checkTranslationVersion, holdArticleFiles, sameWording } from './texts.js';

const BLANK = {
  status: 'draft',
  pinned: false,
  requiresAck: false,
  publishAt: null,
  cover: null,
  attachments: [],
  images: [],
  readTracking: 'aggregate',
  version: 0,
  revision: 1,
  textRevision: 1,
  ackRevision: 1,
};

const comparable = (key, value) => {
  if (key === 'publishAt') return value && +new Date(value);
  if (key === 'cover') return value?.url;
  return key === 'attachments' ? value.map(({ url }) => url) : value;
};

/** The sent fields that differ from the stored ones. */
const differences = (stored, sent) =>
  Object.fromEntries(
    Object.entries(sent).filter(
      ([key, value]) => !isDeepStrictEqual(comparable(key, value), comparable(key, stored[key])),
    ),
  );

/**
 * After publication each rewording and each material edit is a revision. A draft only starts a new one when a
 * translation rests on the current one, so that autosaves do not count.
 */
function revise(article, texts, { reworded, material }) {
  const translated = texts.some(
    (text) => text.language !== article.language && text.sourceRevision >= article.textRevision,
  );
  if (article.publishedAt ? !reworded && !material : !reworded || !translated) return {};
  const revision = article.revision + 1;
  return {
    revision,
    ...(reworded && { textRevision: revision }),
    ...(material && { ackRevision: revision }),
  };
}

/** The `[language, translation]` entries that differ from the stored ones. Languages that are not sent stay. */
const translationChanges = (translations = {}, texts) =>
  Object.entries(translations).filter(([language, sent]) => {
    const stored = texts.find((text) => text.language === language);
    checkTranslationVersion(stored, sent);
    return !stored || !sameWording(stored, sent);
  });

function textChanges(before, after, texts, translations) {
  const moved = before.language !== after.language;
  const changes = new Map(moved ? [[before.language, null]] : []);
  for (const [language, sent] of translations)
    changes.set(language, { ...sent, sourceRevision: after.revision });
  const sameLanguage = problem('news:problem.sameLanguage');
  if (changes.has(after.language)) throw invalid({ translations: sameLanguage });
  if (moved && texts.some((text) => text.language === after.language))
    throw invalid({ language: sameLanguage });
  if (moved || !sameWording(before, after)) {
    changes.set(after.language, { title: after.title, body: after.body, sourceRevision: after.revision });
  }
  return changes;
}

/** Stores a save by `ctx.actor`. `before` has the original's title and body, and `texts` are its stored texts. */
export async function saveArticle(ctx, before, texts, { changes, translations = [], material = false }) {
  const { audience, coOwnerIds, ...own } = changes;
  const reworded = ['title', 'body', 'language'].some((key) => key in own);
  const saved = { version: before.version + 1, editorId: ctx.actor.userId, updatedAt: ctx.now };
  const edited = { ...before, ...own, ...saved, ...revise(before, texts, { reworded, material }) };
  await checkStatus(ctx, before, { ...edited, audience: audience ?? before.audience });

  const item = await updateItem(ctx, before, { audience, coOwnerIds, live: edited.status === 'published' });
  const newTexts = await changeTexts(ctx, before.id, texts, textChanges(before, edited, texts, translations));
  const justPublished = item.publishedAt && !before.publishedAt;
  const after = {
    ...edited,
    ...{
      audience: item.audience,
      coOwnerIds: item.coOwnerIds,
      live: item.live,
      publishedAt: item.publishedAt,
    },
    ...(await holdArticleFiles(ctx, edited, newTexts)),
    ...(justPublished && {
      readTracking: ctx.actor.organization.readTracking,
      publishAt: null,
      ackRevision: edited.revision,
    }),
  };
  await updateArticle(ctx, after);
  if (justPublished || (after.publishedAt && after.revision > before.revision)) {
    const { id: articleId, revision, language, title, body, editorId } = after;
    await insertRevision(ctx, {
      articleId,
      revision,
      language,
      title,
      body,
      material,
      editorId,
      createdAt: ctx.now,
    });
  }
  await followSave(ctx, before, after);
}

export function withOriginal(article, texts) {
  const { title, body } = originalOf(article, texts);
  return { ...article, title, body };
}

export async function createArticle(ctx, { clientId, translations, audience, coOwnerIds, ...fields }) {
  const id = await createOnce(ctx, 'article', clientId, async (newId) => {
    const item = await createItem(ctx, { id: newId, kind: 'article', audience, coOwnerIds, live: false });
    const language = fields.language ?? ctx.actor.language;
    const blank = { ...item, ...BLANK, language, editorId: item.authorId, updatedAt: ctx.now };
    await insertArticle(ctx, blank);
    const changes = { body: '', ...fields };
    await saveArticle(ctx, blank, [], { changes, translations: translationChanges(translations, []) });
  });
  return getArticle(ctx, id, { original: true });
}

export async function changeArticle(
  ctx,
  id,
  { version, material, translations: sentTranslations, ...fields },
) {
  const article = await loadManagedArticle(ctx, id);
  const texts = await listTexts(ctx, id);
  const before = withOriginal(article, texts);
  const changes = differences(before, fields);
  // An original that gives way to another language is removed, so the same words as a translation are new.
  const staying = changes.language ? texts.filter((text) => !isOriginal(article, text)) : texts;
  const translations = translationChanges(sentTranslations, staying);
  const overtaken = version !== undefined && version !== article.version;
  const changed = Object.keys(changes).length > 0 || translations.length > 0;
  // A save that is repeated after its reply was lost is overtaken only by itself, and changes nothing.
  const isRepeat = !changed && article.version === version + 1 && article.editorId === ctx.actor.userId;
  if (overtaken && !isRepeat) throw new Refusal('ARTICLE_EDIT_CONFLICT');
  const asksAgain = Boolean(material && article.publishedAt && !overtaken);
  if (changed || asksAgain)
    await saveArticle(ctx, before, texts, { changes, translations, material: asksAgain });
  // A co-owner may just have stepped down, and still gets this one reply.
  const saved = await withArticle(ctx, await findItemAsSaved(ctx, 'article', id));
  return presentInFull(ctx, saved, saved.language);
}

/** What was once published is archived instead, as its acknowledgements are evidence. */
export async function deleteDraft(ctx, id) {
  const article = await loadManagedArticle(ctx, id);
  if (article.publishedAt) throw new Refusal('ARTICLE_ALREADY_PUBLISHED');
  await removeItem(ctx, article);
}

export async function listArticleRevisions(ctx, id, { cursor, limit }) {
  await loadManagedArticle(ctx, id, {});
  const rows = await listRevisions(ctx, id, { before: readCursor(cursor, 'number'), limit: limit + 1 });
  return toPage(rows, limit, ({ revision }) => [revision]);
}
