import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { checkAnswers } from '#domain/forms/answers.js';
import { parseDecimal, writeDecimal } from '#domain/forms/decimals.js';
import { FIELD_TYPES } from '#domain/forms/fields.js';
import { newFormSchema } from '#domain/schemas/forms.js';

const OPTIONS = ['a', 'b', 'c'];
const DAYS = ['2027-02-28', '2028-02-29'];

const sentValue = fc.oneof(
  fc.constantFrom(
    undefined,
    null,
    '',
    '  ',
    [],
    'a',
    'b',
    'z',
    ['a'],
    ['c', 'a', 'a'],
    ['z'],
    [1],
    true,
    false,
  ),
  fc.constantFrom(
    'no',
    '3',
    0,
    -2,
    1.5,
    4,
    'x'.repeat(501),
    '2027-02-29',
    ...DAYS,
    { url: '/f' },
    { name: 'f' },
  ),
);

const question = fc.record({
  type: fc.constantFrom(...FIELD_TYPES, 'singleChoice', 'multipleChoice', 'yesNo'),
  required: fc.boolean(),
  min: fc.constantFrom(undefined, -1, 0),
  max: fc.constantFrom(undefined, 0, 3),
  condition: fc.option(fc.tuple(fc.nat(), fc.nat()), { freq: 2 }),
  sent: sentValue,
});

function buildForm(questions) {
  const fields = [];
  for (const [index, { condition, type, required, min, max }] of questions.entries()) {
    const sources = fields.filter((field) => /Choice|yesNo/.test(field.type));
    const source = condition && sources[condition[0] % sources.length];
    const values = source?.type === 'yesNo' ? [true, false] : OPTIONS;
    const showIf = source ? { fieldId: source.id, equals: values[condition[1] % values.length] } : undefined;
    fields.push({ id: `q${index}`, label: 'Question', type, required, min, max, options: OPTIONS, showIf });
  }
  return newFormSchema.validateSync({ title: 'Form', fields }).fields;
}

/** The rules as the manual states them: the value to store, or undefined for one that is refused. */
function modelValue({ type, min = -Infinity, max = Infinity }, sent) {
  const isText = typeof sent === 'string';
  if (type === 'shortText') return isText && sent.length <= 500 ? sent : undefined;
  if (type === 'longText') return isText ? sent : undefined;
  if (type === 'number') return typeof sent === 'number' && sent >= min && sent <= max ? sent : undefined;
  if (type === 'singleChoice') return OPTIONS.find((option) => option === sent);
  if (type === 'date') return DAYS.find((day) => day === sent);
  if (type === 'yesNo') return sent === 'no' ? false : [true, false].find((value) => value === sent);
  if (type !== 'multipleChoice') return isText ? { url: sent } : sent.url && sent;
  return Array.isArray(sent) && sent.every((one) => OPTIONS.includes(one))
    ? [...new Set(sent)].sort()
    : undefined;
}

function model(fields, sent) {
  const answers = {};
  const refused = [];
  for (const field of fields) {
    const earlier = answers[field.showIf?.fieldId];
    const asked =
      !field.showIf ||
      earlier === field.showIf.equals ||
      (Array.isArray(earlier) && earlier.includes(field.showIf.equals));
    const blank = ['undefined', 'null', '""', '"  "', '[]'].includes(`${JSON.stringify(sent[field.id])}`);
    if (!asked || (blank && !field.required)) continue;
    const value = blank ? undefined : modelValue(field, sent[field.id]);
    if (value === undefined) refused.push(field.id);
    else answers[field.id] = value;
  }
  return { answers, refused };
}

test('form validation agrees with a simple model', () => {
  const agrees = fc.property(fc.array(question, { minLength: 1, maxLength: 8 }), (questions) => {
    const fields = buildForm(questions);
    const sent = Object.fromEntries(questions.map((one, index) => [`q${index}`, one.sent]));
    const { answers, problems } = checkAnswers(fields, { ...sent, unknown: 'a' });
    assert.deepEqual({ answers, refused: Object.keys(problems) }, model(fields, sent));
  });
  fc.assert(agrees, { seed: 7, numRuns: 1500 });
});

test('numbers are read as the language writes them, and with the other mark where that is clear', () => {
  const cases = {
    de: { '3,5': 3.5, 3.5: 3.5, '1.500': 1500, '1.234,5': 1234.5, '0.500': 0.5, '-18,0': -18, '1,2,3': NaN },
    en: {
      3.5: 3.5,
      '3,5': 3.5,
      '1,500': 1500,
      '1,234.5': 1234.5,
      '1,5.2': NaN,
      '1e3': NaN,
      '': NaN,
      '-': NaN,
    },
    fr: { '1\u202F234,5': 1234.5, '\u221218': -18 },
    ar: { '٣٫٥': 3.5, '۱۲': 12 },
  };
  for (const [language, numbers] of Object.entries(cases)) {
    for (const [text, value] of Object.entries(numbers))
      assert.equal(parseDecimal(text, language), value, text);
  }
});

test('a number survives being written and read in any language', () => {
  const languages = fc.constantFrom(
    'en',
    'de',
    'de-CH',
    'fr',
    'es',
    'pt',
    'pl',
    'tr',
    'ar',
    'ar-EG',
    'en-IN',
  );
  const survives = fc.property(fc.integer({ min: -1e9, max: 1e9 }), languages, (thousandths, language) => {
    const value = thousandths / 1000;
    assert.equal(parseDecimal(writeDecimal(value, language), language), value);
    assert.equal(parseDecimal(value.toLocaleString(language), language), value);
  });
  fc.assert(survives, { seed: 7, numRuns: 500 });
});
