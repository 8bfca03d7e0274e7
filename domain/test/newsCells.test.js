import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { aggregateCells, readCurve } from '#domain/news/cells.js';

const part = (location, language, recipients, read = 0, size = recipients) => ({
  location,
  language,
  size,
  recipients,
  read,
});
const sum = (entries, key) => entries.reduce((total, entry) => total + entry[key], 0);

// Some people have left since publication, and some have come.
const anyPart = fc
  .tuple(
    fc.constantFrom(...'ABCDE'),
    fc.constantFrom('de', 'pl', 'tr', 'ar'),
    fc.nat(9),
    fc.constantFrom(0, 0, 0, 1, 3),
    fc.nat(9),
  )
  .map(([location, language, size, left, read]) => {
    const recipients = Math.max(size - left, 0);
    return part(location, language, recipients, Math.min(read, recipients), size);
  });
const anyParts = fc
  .tuple(
    fc.uniqueArray(anyPart, { selector: (entry) => entry.location + entry.language, maxLength: 12 }),
    fc.nat(7),
  )
  .map(([parts, newcomers]) => [...parts, part('later', 'later', newcomers, 0, 0)]);

/** The sizes of all the sets of people that adding some location cells and subtracting some language cells leaves. */
function* isolatedSizes(parts, { locations, languages }) {
  const picked = (cells, mask) =>
    new Set(cells.flatMap(({ keys }, index) => (mask & (1 << index) ? keys : [])));
  for (let added = 0; added < 2 ** locations.length; added++) {
    for (let subtracted = 0; subtracted < 2 ** languages.length; subtracted++) {
      const [plus, minus] = [picked(locations, added), picked(languages, subtracted)];
      yield sum(
        parts.filter(({ location, language }) => plus.has(location) !== minus.has(language)),
        'recipients',
      );
    }
  }
}

test('aggregate breakdowns never give a cell under five, also by subtraction', () => {
  const property = fc.property(anyParts, (parts) => {
    const cells = aggregateCells(parts);
    if (sum(parts, 'recipients') < 5) return assert.deepEqual(cells, { locations: [], languages: [] });
    // Each breakdown adds up to the total, so the total offers nothing further to subtract from.
    for (const breakdown of Object.values(cells)) {
      for (const key of ['recipients', 'read']) assert.equal(sum(breakdown, key), sum(parts, key));
    }
    for (const size of isolatedSizes(parts, cells))
      assert.ok(size === 0 || size >= 5, `${size} can be isolated`);
  });
  fc.assert(property, { seed: 4, numRuns: 2000 });
});

test('cells that are safe stay apart, even where a store has few readers of a language', () => {
  const parts = [...'ABCDE'].flatMap((store) => [part(store, 'de', 6), part(store, 'pl', 1)]);
  const { locations, languages } = aggregateCells(parts);
  assert.equal(locations.length, 5);
  assert.deepEqual(
    languages.map(({ keys }) => keys),
    [['de'], ['pl']],
  );
});

test('a store of six is not set against its five Polish readers', () => {
  const { locations, languages } = aggregateCells([
    part('A', 'pl', 5),
    part('A', 'de', 1),
    part('B', 'de', 9),
  ]);
  assert.equal(locations.length, 2);
  assert.deepEqual(
    languages.map(({ keys }) => keys.sort()),
    [['de', 'pl']],
  );
});

test('a merged cell does not come apart when its neighbour shrinks', () => {
  const cellsWith = (left) =>
    aggregateCells([
      part('A', 'de', 2),
      part('B', 'de', 6),
      part('C', 'de', 7 - left, 0, 7),
      part('D', 'de', 20),
    ]);
  for (const left of [0, 2, 4]) {
    assert.ok(
      cellsWith(left)
        .locations.find(({ keys }) => keys.includes('A'))
        .keys.includes('B'),
    );
  }
});

test('an aggregate curve rises in steps of five or more', () => {
  const property = fc.property(fc.array(fc.integer({ min: 1, max: 8 })), fc.nat(12), (reads, now) => {
    const periods = reads.map((read, end) => ({ end, read }));
    const curve = readCurve(periods, now, 5);
    const total = sum(periods, 'read');
    assert.deepEqual(curve.at(-1), { at: now, read: total });
    const steps = curve.map(({ read }, index) => read - (curve[index - 1]?.read ?? 0));
    assert.ok(steps.every((step) => step === 0 || step >= 5 || step === total));
  });
  fc.assert(property, { seed: 4, numRuns: 300 });
});
