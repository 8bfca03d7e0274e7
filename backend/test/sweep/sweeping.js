import assert from 'node:assert/strict';
import { callsOf, operationsOf } from './calls.js';

export const allOperations = async (server) =>
  operationsOf((await server.stranger.raw('GET', '/openapi.json')).json);

export function assertUnmarked(text, words, where) {
  const lowered = text.toLowerCase();
  assert.deepEqual(
    words.filter((word) => lowered.includes(word)),
    [],
    `${where} gave away: ${text.slice(0, 600)}`,
  );
}

/** Makes every call as `person`, fails if an answer holds one of `words`, and returns the routes that did not refuse. */
export async function sweep(person, operations, ids, bodies, words) {
  const answered = new Set();
  const calls = operations.flatMap((operation) => callsOf(operation, ids, bodies));
  for (const { route, method, path, body } of calls) {
    const { status, headers, bytes } = await person.raw(method, path, body);
    assert.ok(status < 500, `${method} ${path} answered ${status}`);
    assertUnmarked(JSON.stringify(headers) + bytes, words, `${method} ${path}`);
    if (status < 300) answered.add(route);
  }
  return [...answered].sort();
}
