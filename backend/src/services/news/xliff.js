import { canonicalLanguage } from '#domain/languages.js';
import { translationSchema } from '#domain/schemas/news.js';
import { problem } from '#domain/validation.js';
import { Download } from '#core/download.js';
import { invalid } from '#core/errors.js';
import { validate } from '#core/validate.js';
import { isOutdated } from './present.js';
import { loadForTranslating, sourceRevisionOf, storeTranslation } from './translations.js';

// One XLIFF 1.2 file is one language of one article: a unit for the title, and one for each block of the body.

const FILE_NAME = /^([0-9a-f-]{36})\/revision-(\d{1,9})\/(\d{1,5})-blocks$/;
// eslint-disable-next-line no-control-regex
const NOT_IN_XML = /[\x01-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]/g;

const refuse = (cause, values) => invalid({ file: problem(`news:problem.xliff.${cause}`, values) });
const blockId = (index) => `block-${index + 1}`;

async function unitsOf({ title, body }) {
  const { blocksOf } = await import('#domain/news/markdown.js');
  const blocks = blocksOf(body.replace(NOT_IN_XML, '')).map((block, index) => ({
    id: blockId(index),
    ...block,
  }));
  return [{ id: 'title', text: title.replace(NOT_IN_XML, '') }, ...blocks];
}

export async function exportXliff(ctx, id, { language }) {
  const article = await loadForTranslating(ctx, id, {});
  if (language === article.language) throw invalid({ language: problem('news:problem.sameLanguage') });
  const [{ jsToXliff12 }, units] = await Promise.all([import('xliff'), unitsOf(article.original)]);
  const toUnit = ({ text, isCode }) => ({
    // The library takes "&amp;" in a text for something that is escaped already.
    source: text.replaceAll('&amp;', '&amp;amp;'),
    additionalAttributes: { 'xml:space': 'preserve', ...(isCode && { translate: 'no' }) },
  });
  const name = `${id}/revision-${article.revision}/${units.length - 1}-blocks`;
  const xml = await jsToXliff12({
    sourceLanguage: article.language,
    targetLanguage: language,
    resources: { [name]: Object.fromEntries(units.map((unit) => [unit.id, toUnit(unit)])) },
  });
  return new Download({
    name: `${article.original.title.slice(0, 60).replace(/[^\p{L}\p{N}]+/gu, '-')}.${language}.xlf`,
    mime: 'application/xliff+xml',
    body: Buffer.from(`<?xml version="1.0" encoding="UTF-8"?>\n${xml}\n`),
  });
}

function decode(bytes) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes).replace(/\r\n?/g, '\n');
  } catch {
    throw refuse('encoding');
  }
}

async function parse(xml) {
  const { xliff12ToJs } = await import('xliff');
  if (/<xliff[^>]{0,500}\sversion=["']2/.test(xml)) throw refuse('version');
  // The XML parser does not mind a file that stops in the middle.
  if (xml.includes('<xliff') && !xml.includes('</xliff')) throw refuse('cutOff');
  try {
    return await xliff12ToJs(xml, { captureSpacesBetweenElements: true });
  } catch (error) {
    // The XML parser counts lines from 0. Any other error is about well-formed XML that is not XLIFF.
    const line = /^Line: (\d+)/m.exec(error.message)?.[1];
    throw line
      ? refuse('malformed', { line: Number(line) + 1, cause: error.message.split('\n')[0] })
      : refuse('notXliff');
  }
}

/** Translation tools wrap sentences in markers of their own. */
function textOf(value = '') {
  if (typeof value === 'string') return value;
  return Array.isArray(value) ? value.map(textOf).join('') : textOf(Object.values(value)[0].contents);
}

const ungrouped = (units) =>
  Object.entries(units).flatMap(([id, unit]) =>
    unit.groupUnits ? ungrouped(unit.groupUnits) : [[id, unit]],
  );

async function readXliff(id, bytes) {
  const { targetLanguage, resources } = await parse(decode(bytes));
  const names = Object.keys(resources);
  if (names.length > 1) throw refuse('severalFiles');
  const [name, articleId, revision, blocks] = FILE_NAME.exec(names[0]) ?? [];
  if (articleId !== id) throw refuse('otherArticle');
  const language = canonicalLanguage(targetLanguage ?? '');
  if (!language) throw refuse('language', { tag: (targetLanguage ?? '').slice(0, 40) });

  const sent = new Map(ungrouped(resources[name]));
  const ids = ['title', ...Array.from({ length: Number(blocks) }, (_, index) => blockId(index))];
  const units = ids.map((unitId) => {
    const unit = sent.get(unitId);
    const source = textOf(unit?.source);
    const target = unit?.additionalAttributes?.translate === 'no' ? source : textOf(unit?.target).trim();
    if (!target) throw refuse('untranslated', { unit: unitId });
    return { source, target };
  });
  return { language, revision: Number(revision), units };
}

const squeezed = (texts) => texts.join('').replace(/\s+/g, '');

/** A file that was exported before the last edit is taken, and marked as out of date. */
export async function importXliff({ transact }, id, readBytes) {
  await transact((ctx) => loadForTranslating(ctx, id, {}), { readOnly: true });
  const { language, revision, units } = await readXliff(id, await readBytes());
  const [title, ...blocks] = units.map(({ target }) => target);
  const wording = validate(translationSchema, {
    title: title.replace(/\s+/g, ' '),
    body: blocks.join('\n\n'),
  });

  return transact(async (ctx) => {
    const article = await loadForTranslating(ctx, id);
    const current = await unitsOf(article.original);
    const unchanged =
      squeezed(current.map(({ text }) => text)) === squeezed(units.map(({ source }) => source));
    const sourceRevision = sourceRevisionOf(article, { revision, unchanged });
    await storeTranslation(ctx, article, language, { ...wording, sourceRevision });
    return { language, outdated: isOutdated(article, { language, sourceRevision }) };
  });
}
