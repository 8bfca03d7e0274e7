import { existsSync, readdirSync, readFileSync } from 'node:fs';
import i18next from 'i18next';
import { interfaceLanguage } from '#domain/languages.js';

const CATALOGUE_FOLDERS = ['../../locales/', '../../../domain/locales/'];

const i18n = i18next.createInstance({
  fallbackLng: 'en',
  resources: {},
  initAsync: false,
  interpolation: { escapeValue: false },
});
i18n.init();

const translators = new Map();

function loadLanguage(language) {
  const folders = CATALOGUE_FOLDERS.map((folder) => new URL(`${folder}${language}/`, import.meta.url));
  for (const folder of folders.filter(existsSync)) {
    for (const file of readdirSync(folder)) {
      const words = JSON.parse(readFileSync(new URL(file, folder), 'utf8'));
      // errors.tasks.json adds to the namespace "errors".
      i18n.addResourceBundle(language, file.split('.')[0], words, true);
    }
  }
  translators.set(language, i18n.getFixedT(language));
}

loadLanguage('en');

/** i18next's `t` for the first of the preferred languages that has a catalogue. */
export function wordingFor(...preferences) {
  const language = interfaceLanguage(...preferences);
  if (!translators.has(language)) loadLanguage(language);
  return translators.get(language);
}

/** In an actor's own language, else in their organization's. */
export const wordingForActor = (actor) => wordingFor(actor.language, actor.organization.defaultLanguage);
