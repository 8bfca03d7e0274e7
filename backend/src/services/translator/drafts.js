import { canonicalLanguage, matchLanguage } from '#domain/languages.js';
import { openTranslator, TranslatorError } from '#adapters/translator.js';
import { Refusal } from '#core/errors.js';

export const describeTranslator = ({ config }) => ({ enabled: Boolean(config.translatorUrl) });

const codeFor = (tag, codes) => matchLanguage(tag, codes.filter(canonicalLanguage));

/**
 * Lends `work` the engine for texts in `language`: `codeFor(tag)` is the engine's language that a reader of `tag`
 * can read, or null, and `translate(texts, code)` drafts into it. Never call this inside a transaction.
 */
export async function withTranslator({ config, log }, language, work) {
  if (!config.translatorUrl) throw new Refusal('TRANSLATOR_OFF');
  try {
    const { targetsBySource, translate } = await openTranslator(config);
    const source = codeFor(language, [...targetsBySource.keys()]);
    const targets = (targetsBySource.get(source) ?? []).filter((code) => code !== source);
    return await work({
      codeFor: (tag) => codeFor(tag, targets),
      translate: (texts, code) => translate(texts, source, code),
    });
  } catch (error) {
    if (!(error instanceof TranslatorError)) throw error;
    log.warn({ reason: error.message }, 'the translation engine failed');
    throw new Refusal('TRANSLATOR_UNAVAILABLE');
  }
}

export const draftTexts = (runtime, { language, targets, texts }) =>
  withTranslator(runtime, language, async (engine) => {
    const translations = {};
    const unsupported = [];
    for (const tag of new Set(targets)) {
      const code = engine.codeFor(tag);
      if (code) translations[tag] = await engine.translate(texts, code);
      else unsupported.push(tag);
    }
    return { translations, unsupported };
  });
