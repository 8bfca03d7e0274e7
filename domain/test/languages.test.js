import assert from 'node:assert/strict';
import { it } from 'node:test';
import {
  canonicalLanguage,
  interfaceLanguage,
  isRightToLeft,
  matchLanguage,
  shownLanguage,
} from '#domain/languages.js';

it('matches the exact tag, else the same language and script', () => {
  const cases = [
    ['de-AT', ['en', 'de', 'de-AT'], 'de-AT'],
    ['de-AT', ['de-CH', 'de'], 'de'],
    ['pt', ['pt-BR'], 'pt-BR'],
    ['zh-TW', ['zh-Hans', 'zh-Hant'], 'zh-Hant'],
    ['zh-TW', ['zh-Hans', 'zh'], null],
    ['sr-Latn', ['sr'], null],
    ['tlh', ['en'], null],
  ];
  for (const [wanted, available, expected] of cases)
    assert.equal(matchLanguage(wanted, available), expected, wanted);
});

it('shows the original when no translation fits', () => {
  const article = { language: 'en', translations: { de: {} } };
  assert.deepEqual(
    ['de-CH', 'en-GB', 'pl'].map((reader) => shownLanguage(reader, article)),
    ['de', 'en', 'en'],
  );
});

it("gives the interface the user's language, then the organization's, then English", () => {
  assert.equal(interfaceLanguage('pt-BR', 'de'), 'pt');
  assert.equal(interfaceLanguage('uk', 'de'), 'de');
  assert.equal(interfaceLanguage(null, 'ja'), 'en');
});

it('keeps a whole tag in its standard spelling, and refuses what is none', () => {
  assert.equal(canonicalLanguage('ZH-hant-tw'), 'zh-Hant-TW');
  for (const tag of ['', 'german', 'de_DE', 'de-', '*', '__proto__'])
    assert.equal(canonicalLanguage(tag), null, tag);
});

it('tells direction by script', () => {
  assert.deepEqual(['ar', 'fa-IR', 'he', 'ar-Latn', 'tr'].map(isRightToLeft), [
    true,
    true,
    true,
    false,
    false,
  ]);
});
