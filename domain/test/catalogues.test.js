import assert from 'node:assert/strict';
import { test } from 'node:test';
import { INTERFACE_LANGUAGES } from '#domain/languages.js';
import {
  CATALOGUE_FOLDERS,
  faultsOf,
  PLURAL_SUFFIX,
  readCatalogue,
  readFiles,
} from './support/catalogues.js';

const [APP, DOMAIN, SERVER] = CATALOGUE_FOLDERS;

for (const language of INTERFACE_LANGUAGES) {
  test(`${language} has every key, plural form and placeholder`, () => {
    const faults = CATALOGUE_FOLDERS.flatMap((folder) =>
      faultsOf(readCatalogue(folder, language), readCatalogue(folder, 'en'), language).map(
        (fault) => `${folder} ${fault}`,
      ),
    );
    assert.deepEqual(faults, []);
  });
}

test('that check finds each kind of fault', () => {
  const catalogueOf = (words) => new Map(Object.entries(words));
  const english = catalogueOf({
    hello: 'Hello {{name}}',
    bye: 'Bye',
    n_one: '{{count}} cat',
    n_other: '{{count}} cats',
  });
  const polish = catalogueOf({
    hello: 'Cześć {{imię}}',
    extra: 'x',
    n_one: 'kot',
    n_few: 'koty',
    n_other: '{{count}} kota',
  });
  assert.deepEqual(faultsOf(polish, english, 'pl').sort(), [
    'bye is missing',
    'extra is not in English',
    'hello has other placeholders',
    'n_few has other placeholders',
    'n_many is missing',
  ]);
});

/** Keys that the source names and English lacks. Of a key built at run time, the fixed start must exist. */
function unknownKeys(sourceFolder, catalogueFolders) {
  const known = catalogueFolders
    .flatMap((folder) => [...readCatalogue(folder, 'en').keys()])
    .map((key) => key.replace(PLURAL_SUFFIX, ''));
  const exists = (key) =>
    key.includes('${') ? known.some((name) => name.startsWith(key.split('${')[0])) : known.includes(key);

  return readFiles(sourceFolder, '.js').flatMap(({ name, text }) => {
    const named = [...text.matchAll(/useTranslation\((?:'(\w+)')?/g)].map(
      ([, namespace]) => namespace ?? 'common',
    );
    // A file that is handed its `t` could be in any namespace.
    const namespaces = named.length ? named : [...new Set(known.map((key) => key.split(':')[0]))];
    return [...text.matchAll(/\b(?:t|problem)\(\s*['`]([^'`]+)['`](, \{ returnObjects)?/g)]
      .map(([, key, isGroup]) => (isGroup ? key + '.${any}' : key))
      .filter(
        (key) =>
          !(key.includes(':') ? exists(key) : namespaces.some((namespace) => exists(`${namespace}:${key}`))),
      )
      .map((key) => `${name}: ${key}`);
  });
}

test('every key in the source is in the English catalogues of its side', () => {
  assert.deepEqual(unknownKeys('mobile/src/', [APP, DOMAIN]), []);
  assert.deepEqual(unknownKeys('backend/src/', [SERVER, DOMAIN]), []);
  assert.deepEqual(unknownKeys('domain/src/', [DOMAIN]), []);
  assert.notDeepEqual(unknownKeys('mobile/src/', [DOMAIN]), [], 'The search finds no keys at all');
});
