import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { interfaceLanguage, matchLanguage } from '#domain/languages.js';
import english from './catalogues/en';
import { announceLanguage } from './document';
import { formatValue, setFormatLocale } from './format';

// English stands in for whatever is missing, so it is always there. On the web each other language is a chunk.
const CATALOGUES = {
  en: async () => ({ default: [] }),
  de: () => import('./catalogues/de'),
  fr: () => import('./catalogues/fr'),
  es: () => import('./catalogues/es'),
  pt: () => import('./catalogues/pt'),
  pl: () => import('./catalogues/pl'),
  tr: () => import('./catalogues/tr'),
  ar: () => import('./catalogues/ar'),
};

function addCatalogues(language, folders) {
  for (const folder of folders) {
    for (const file of folder.keys()) {
      const namespace = /([^/]+)\.json$/.exec(file)[1];
      i18next.addResourceBundle(language, namespace, folder(file), true);
    }
  }
}

const deviceLanguages = () => getLocales().map((locale) => locale.languageTag);

/** Dates and numbers follow a region where one is known: English on a British phone writes 28/03. */
const regionalForm = (language, preferences) =>
  [...preferences, ...deviceLanguages()].find(
    (tag) => tag?.includes('-') && matchLanguage(tag, [language]),
  ) ?? language;

setFormatLocale(regionalForm('en', []));
i18next
  .use(initReactI18next)
  .use({ type: 'formatter', init() {}, format: formatValue })
  .init({
    lng: 'en',
    fallbackLng: 'en',
    defaultNS: 'common',
    resources: {},
    initAsync: false,
    interpolation: { escapeValue: false, alwaysFormat: true },
    react: { useSuspense: false },
  });
addCatalogues('en', english);

let wanted;

/** Shows the interface in the first of the preferences that it has, else in English. */
export async function setLanguage(...preferences) {
  const language = interfaceLanguage(...preferences);
  wanted = language;
  addCatalogues(language, (await CATALOGUES[language]()).default);
  if (wanted !== language) return;
  setFormatLocale(regionalForm(language, preferences));
  announceLanguage(language);
  await i18next.changeLanguage(language);
}

export { deviceLanguages };
export default i18next;
