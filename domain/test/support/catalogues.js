import { existsSync, readdirSync, readFileSync } from 'node:fs';

const ROOT = new URL('../../../', import.meta.url);

export const CATALOGUE_FOLDERS = ['mobile/src/i18n/locales/', 'domain/locales/', 'backend/locales/'];
export const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

/** The files under a folder of the project that end so, each as `{ name, text }`. */
export function readFiles(folder, ending) {
  const url = new URL(folder, ROOT);
  return (existsSync(url) ? readdirSync(url, { recursive: true }) : [])
    .filter((name) => name.endsWith(ending))
    .map((name) => ({ name, text: readFileSync(new URL(name, url), 'utf8') }));
}

const flatten = (words, prefix) =>
  Object.entries(words).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

/** One language's sentences in a folder, by `namespace:dotted.key`. */
export const readCatalogue = (folder, language) =>
  new Map(
    readFiles(`${folder}${language}/`, '.json').flatMap(({ name, text }) =>
      flatten(JSON.parse(text), `${name.split('.')[0]}:`),
    ),
  );

const placeholdersOf = (sentence) =>
  new Set([...sentence.matchAll(/{{-?\s*([\w.]+)/g)].map(([, name]) => name));

/** What is wrong with a language's catalogue, held against the English one. */
export function faultsOf(catalogue, english, language) {
  const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
  const needed = new Map(
    [...english].flatMap(([key, sentence]) => {
      if (!PLURAL_SUFFIX.test(key)) return [[key, sentence]];
      const stem = key.replace(PLURAL_SUFFIX, '');
      return forms.map((form) => [`${stem}_${form}`, english.get(`${stem}_other`) ?? sentence]);
    }),
  );

  const faults = [...needed.keys()]
    .filter((key) => !catalogue.get(key)?.trim())
    .map((key) => `${key} is missing`);
  for (const [key, sentence] of catalogue) {
    const model = needed.get(key) ?? english.get(key.replace(PLURAL_SUFFIX, '_other'));
    if (model === undefined) {
      faults.push(`${key} is not in English`);
      continue;
    }
    const [wanted, found] = [placeholdersOf(model), placeholdersOf(sentence)];
    // "One person" may spell its number out.
    if (/_(zero|one|two)$/.test(key)) [wanted, found].forEach((names) => names.delete('count'));
    if ([...wanted].sort().join() !== [...found].sort().join()) faults.push(`${key} has other placeholders`);
  }
  return faults;
}
