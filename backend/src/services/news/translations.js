import { LIMITS } from '#domain/limits.js';
import { problem } from '#domain/validation.js';
import { found, invalid } from '#core/errors.js';
import { loadManagedArticle } from '#policies/news.js';
import { updateArticle } from '#repositories/news/articles.js';
import { countReadersByLanguage } from '#repositories/news/readers.js';
import { listTexts } from '#repositories/news/texts.js';
import { announceItemChange } from '../shared/notify.js';
import { withTranslator } from '../translator/drafts.js';
import { isOriginal, isOutdated, originalOf, readableText } from './present.js';
import { getArticle } from './reading.js';
import { changeTexts, checkTranslationVersion, holdArticleFiles, sameWording } from './texts.js';

/** The article, locked unless `options` say otherwise, with its texts. */
export async function loadForTranslating(ctx, id, options) {
  const article = await loadManagedArticle(ctx, id, options);
  const texts = await listTexts(ctx, id);
  return { ...article, texts, original: originalOf(article, texts) };
}

const textIn = (article, language) => article.texts.find((text) => text.language === language);

/** Stores or, with null, removes a translation. Translators of other languages, and the author, are not disturbed. */
export async function storeTranslation(ctx, article, language, translation) {
  if (language === article.language) throw invalid({ language: problem('news:problem.sameLanguage') });
  const texts = await changeTexts(ctx, article.id, article.texts, new Map([[language, translation]]));
  await updateArticle(ctx, { ...article, ...(await holdArticleFiles(ctx, article, texts)) });
  announceItemChange(ctx, article);
}

/** For a translation of the wording as it was at `revision`. A draft can be reworded within one revision. */
export const sourceRevisionOf = (article, { revision, unchanged }) =>
  unchanged ? article.revision : Math.min(revision, article.textRevision - 1);

/** Saving is how a person vouches for a translation, also for a machine's or an outdated one. */
export async function saveTranslation(ctx, id, language, sent) {
  const article = await loadForTranslating(ctx, id);
  checkTranslationVersion(textIn(article, language), sent);
  const sourceRevision = Math.min(sent.sourceRevision ?? article.revision, article.revision);
  await storeTranslation(ctx, article, language, { ...sent, sourceRevision });
  return getArticle(ctx, id, { original: true });
}

export async function deleteTranslation(ctx, id, language) {
  const article = await loadForTranslating(ctx, id);
  found(textIn(article, language));
  await storeTranslation(ctx, article, language, null);
}

function stateOf(article, text) {
  if (!text) return 'missing';
  if (isOriginal(article, text)) return 'original';
  if (isOutdated(article, text)) return 'outdated';
  return text.machine ? 'machine' : 'translated';
}

/** A row for each of the article's texts, and one for each language of its readers that has none. */
async function coverageOf(ctx, article) {
  const rowFor = (language, text) => ({ language, state: stateOf(article, text), readers: 0 });
  const rows = new Map(article.texts.map((text) => [text.language, rowFor(text.language, text)]));
  const { defaultLanguage } = ctx.actor.organization;
  for (const { language, readers } of await countReadersByLanguage(ctx, article, defaultLanguage)) {
    const shown = readableText(article.texts, language)?.language ?? language;
    if (!rows.has(shown)) rows.set(shown, rowFor(shown));
    rows.get(shown).readers += readers;
  }
  return [...rows.values()].sort((a, b) => b.readers - a.readers || a.language.localeCompare(b.language));
}

export const getCoverage = async (ctx, id) => ({
  languages: await coverageOf(ctx, await loadForTranslating(ctx, id, {})),
});

async function planMachineDrafts(ctx, id, languages) {
  const article = await loadForTranslating(ctx, id, {});
  const needed = ({ language, state }) =>
    state === 'missing' || (state === 'outdated' && textIn(article, language).machine);
  const tags = languages ?? (await coverageOf(ctx, article)).filter(needed).map(({ language }) => language);
  return { article, tags };
}

/** A text that a person wrote or confirmed is neither replaced, nor hidden from its readers by a closer match. */
function isCoveredByPerson(article, language) {
  const byPeople = article.texts.filter((text) => !text.machine);
  return Boolean(readableText(byPeople, language));
}

async function storeMachineDraft(ctx, source, language, wording) {
  const article = await loadForTranslating(ctx, source.id);
  if (isCoveredByPerson(article, language)) return false;
  const unchanged = sameWording(article.original, source.original);
  const sourceRevision = sourceRevisionOf(article, { revision: source.revision, unchanged });
  await storeTranslation(ctx, article, language, { ...wording, sourceRevision, machine: true });
  return true;
}

/** Drafts `languages`, or all that readers miss. Each is stored as it is done, so a failure keeps the earlier ones. */
export async function draftByMachine({ runtime, transact }, id, { languages }) {
  const { article, tags } = await transact((ctx) => planMachineDrafts(ctx, id, languages), {
    readOnly: true,
  });
  const { splitForRewording } = await import('#domain/news/rewording.js');
  const { texts, rebuild } = splitForRewording(article.original.body);
  return withTranslator(runtime, article.language, async (engine) => {
    const wanted = tags.filter((tag) => !isCoveredByPerson(article, tag));
    const drafted = [];
    for (const code of new Set(wanted.map(engine.codeFor).filter(Boolean))) {
      const [title, ...words] = await engine.translate([article.original.title, ...texts], code);
      const wording = { title: [...title].slice(0, LIMITS.title).join(''), body: rebuild(words) };
      if (await transact((ctx) => storeMachineDraft(ctx, article, code, wording))) drafted.push(code);
    }
    return { drafted, unsupported: wanted.filter((tag) => !engine.codeFor(tag)) };
  });
}
