import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inBatches } from '#core/batches.js';

test('calls made while a batch runs share later ones, and a failure stays within its batch', async () => {
  const batches = [];
  const double = inBatches(
    async (numbers) => {
      batches.push(numbers);
      if (numbers.includes(3)) throw new Error('three');
      return numbers.map((number) => number * 2);
    },
    { atMost: 2 },
  );
  const outcomes = await Promise.allSettled([1, 2, 3, 4, 5].map((number) => double(number)));
  assert.deepEqual(batches, [[1], [2, 3], [4, 5]]);
  assert.deepEqual(
    outcomes.map(({ value, reason }) => value ?? reason.message),
    [2, 'three', 'three', 8, 10],
  );
  assert.equal(await double(6), 12);
});
