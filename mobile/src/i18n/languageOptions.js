import { canonicalLanguage, INTERFACE_LANGUAGES } from '#domain/languages.js';
import { formatLocale, languageName } from './format';

// Someone who cannot read the present language finds their own by its own name.
const OWN_NAMES = {
  en: 'English',
  de: 'Deutsch',
  fr: 'Français',
  es: 'Español',
  pt: 'Português',
  pl: 'Polski',
  tr: 'Türkçe',
  ar: 'العربية',
};

const OTHER_LANGUAGES =
  `af am bg bn bs ca cs da de-AT de-CH el en-GB en-US et fa fi fil ga gu he hi hr hu hy id is it ja
  ka kk ko ku lt lv mk ml ms mt nb ne nl pa ps pt-BR pt-PT ro ru si sk sl so sq sr sr-Latn sv sw ta te th ti uk ur uz vi
  zh-Hans zh-Hant`.split(/\s+/);

const optionOf = (tag) => ({
  value: tag,
  label: languageName(tag),
  description: OWN_NAMES[tag] ? `${OWN_NAMES[tag]} · ${tag}` : tag,
});

/** The interface's languages, each under its own name. */
export const ownLanguageOptions = () =>
  INTERFACE_LANGUAGES.map((tag) => ({
    value: tag,
    label: OWN_NAMES[tag],
    description:
      languageName(tag).toLowerCase() === OWN_NAMES[tag].toLowerCase() ? undefined : languageName(tag),
  }));

/** The interface's languages, then other widely used ones by name. */
export function languageOptions(first = INTERFACE_LANGUAGES.map(optionOf)) {
  const { compare } = new Intl.Collator(formatLocale());
  const others = OTHER_LANGUAGES.map(optionOf).sort((a, b) => compare(a.label, b.label));
  return [...first, ...others];
}

/** Any other language is chosen by typing its tag. */
export function languageOptionFor(typed) {
  const tag = canonicalLanguage(typed);
  return tag && optionOf(tag);
}
