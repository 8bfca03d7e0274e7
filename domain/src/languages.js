export const INTERFACE_LANGUAGES = ['en', 'de', 'fr', 'es', 'pt', 'pl', 'tr', 'ar'];

const RIGHT_TO_LEFT_SCRIPTS = ['Arab', 'Hebr', 'Thaa', 'Syrc', 'Nkoo', 'Adlm', 'Rohg'];
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
const MAX_TAG_LENGTH = 35;
const MAX_REMEMBERED_TAGS = 1000;

/** The tag in its standard spelling, or null if it is not a BCP-47 tag. */
export function canonicalLanguage(tag) {
  if (tag.length > MAX_TAG_LENGTH || !/^[a-z]{2,3}(-|$)/i.test(tag)) return null;
  try {
    return Intl.getCanonicalLocales(tag)[0];
  } catch {
    return null;
  }
}

// Maximizing a locale is slow, and runs for each item of a list.
const writtenForms = new Map();

/** Language and script, which together decide whether someone can read a text: `zh-TW` gives `zh-Hant`. */
function writtenForm(tag) {
  if (!writtenForms.has(tag)) {
    if (writtenForms.size >= MAX_REMEMBERED_TAGS) writtenForms.clear();
    const { language, script } = new Intl.Locale(tag).maximize();
    writtenForms.set(tag, `${language}-${script}`);
  }
  return writtenForms.get(tag);
}

/** The exact tag, else the most general one of the same language and script, else null. */
export function matchLanguage(wanted, available) {
  if (available.includes(wanted)) return wanted;
  const readable = available.filter((tag) => writtenForm(tag) === writtenForm(wanted));
  return readable.sort((a, b) => a.length - b.length || (a < b ? -1 : 1))[0] ?? null;
}

/** The language in which a reader gets content that has an original `language` and `translations`. */
export const shownLanguage = (readerLanguage, { language, translations }) =>
  matchLanguage(readerLanguage, [language, ...Object.keys(translations ?? {})]) ?? language;

/** The first of the preferences that the interface has, else English. */
export const interfaceLanguage = (...preferences) =>
  preferences
    .filter(Boolean)
    .map((tag) => matchLanguage(tag, INTERFACE_LANGUAGES))
    .find(Boolean) ?? 'en';

export const isRightToLeft = (tag) => RIGHT_TO_LEFT_SCRIPTS.includes(writtenForm(tag).split('-')[1]);

export const hasRightToLeftLetter = (text) => RIGHT_TO_LEFT_LETTER.test(text);

/** A name that is safe inside a sentence in `language`: it is isolated wherever two directions could meet. */
export const nameWithin = (language, name) =>
  isRightToLeft(language) || hasRightToLeftLetter(name) ? `\u2068${name}\u2069` : name;
