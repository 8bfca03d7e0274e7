// Node has all of Intl and Hermes does not, so this file runs without the parts that Hermes lacks.
const MISSING_ON_PHONES = [
  'PluralRules',
  'RelativeTimeFormat',
  'ListFormat',
  'DisplayNames',
  'Locale',
  'Segmenter',
  'supportedValuesOf',
];

let i18n, format, options;

beforeAll(() => {
  MISSING_ON_PHONES.forEach((name) => delete Intl[name]);
  jest.resetModules();
  require('@/i18n/polyfills');
  i18n = require('@/i18n');
  format = require('@/i18n/format');
  options = require('@/i18n/languageOptions');
});

const people = (count) => i18n.default.t('audience:people', { count });

test('Polish and Arabic get their own plural forms', async () => {
  await i18n.setLanguage('pl');
  expect([1, 3, 5, 22].map(people)).toEqual(['1 osoba', '3 osoby', '5 osób', '22 osoby']);
  await i18n.setLanguage('ar');
  expect([0, 1, 2].map(people)).toEqual(['لا أحد', 'شخص واحد', 'شخصان']);
});

test("the interface follows the person's language, then the organization's, then English", async () => {
  const saveIn = (...preferences) => i18n.setLanguage(...preferences).then(() => i18n.default.t('save'));
  expect(await saveIn('de-AT', 'fr')).toBe('Speichern');
  expect(await saveIn('uk', 'fr')).toBe('Enregistrer');
  expect(await saveIn('uk', 'ja')).toBe('Save');
});

test('numbers, times, lists and language names are written as the language does', async () => {
  await i18n.setLanguage('de');
  const now = new Date('2027-03-28T12:00');
  expect(people(100_000)).toBe('100.000 Personen');
  expect(format.formatRelative('2027-03-27T09:00', now)).toBe('gestern');
  expect(format.formatRelative('2027-03-28T15:30', now)).toBe('in 3 Std.');
  expect(format.formatDate('2020-03-28')).toBe('28. März 2020');
  expect(format.formatList(['A', 'B', 'C'])).toBe('A, B und C');
  expect(format.languageName('pl')).toBe('Polnisch');
  expect(options.languageOptionFor('SW-ke')).toMatchObject({ value: 'sw-KE', label: 'Suaheli (Kenia)' });
});

test('a name is isolated where two directions meet, and only there', async () => {
  const remove = (name) => i18n.default.t('removeNamed', { name });
  await i18n.setLanguage('en');
  expect(remove('Mia')).toBe('Remove Mia');
  expect(remove('ليلى')).toBe('Remove \u2068ليلى\u2069');
  await i18n.setLanguage('ar');
  expect(remove('Mia')).toBe('إزالة \u2068Mia\u2069');
});

test('time zones can be listed', () => {
  expect(Intl.supportedValuesOf('timeZone')).toContain('Europe/Berlin');
});
