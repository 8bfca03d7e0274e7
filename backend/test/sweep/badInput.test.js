import assert from 'node:assert/strict';
import { it } from 'node:test';
import fc from 'fast-check';
import { useServer } from '#testing/server.js';
import { bodiesNaming, callsOf, operationsOf } from './calls.js';
import { plantWorld } from './plantedWorld.js';

const server = await useServer();
const { author, secret, options } = await plantWorld(server);
const operations = operationsOf((await server.stranger.raw('GET', '/openapi.json')).json);
const bodies = bodiesNaming(secret, options.secret);

const TRIES_PER_FIELD = Number(process.env.BAD_INPUT_TRIES ?? 3);
const ODD_VALUES = [
  ...[
    null,
    true,
    -1,
    1.5,
    2 ** 53,
    1e308,
    '',
    ' ',
    'a\0b',
    '\ud800',
    'x'.repeat(70_000),
    '__proto__',
    'toString',
  ],
  ...['2027-02-30T09:00:00Z', '0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59', secret.groups[0]],
  ...[[], [null], [[]], ['x'], [{}], {}, { toString: 1 }, { de: null }, { url: 7 }],
];

/** The path of every field in a JSON schema, with 0 for a list's first entry. */
const fieldsOf = (schema, path = []) => [
  ...(path.length ? [path] : []),
  ...Object.entries(schema.properties ?? {}).flatMap(([name, field]) => fieldsOf(field, [...path, name])),
  ...(schema.items ? fieldsOf(schema.items, [...path, 0]) : []),
];

const withValue = (target, [key, ...rest], value) =>
  key === undefined
    ? value
    : Object.assign(typeof key === 'number' ? [] : {}, target, {
        [key]: withValue(target?.[key], rest, value),
      });

let seed = 0;
const someOddValues = () =>
  fc.sample(fc.shuffledSubarray(ODD_VALUES, { minLength: TRIES_PER_FIELD, maxLength: TRIES_PER_FIELD }), {
    seed: ++seed,
    numRuns: 1,
  })[0];

async function faultsOf(requests) {
  const faults = [];
  for (const { method, path, body, headers, note } of requests) {
    const { status, json } = await author.raw(method, path, body, headers);
    const unnamed = json?.error?.code === 'INVALID_INPUT' && !Object.keys(json.error.details.fields).length;
    const unworded = /\{\{|^[\w.]+$|\w:\w+[.A-Z]/.test(
      Object.values(json?.error?.details.fields ?? {})[0]?.replace(/\d/g, '') ?? 'so worded',
    );
    if (status >= 500 || unnamed || unworded)
      faults.push(`${method} ${path.slice(0, 120)} ${note?.slice(0, 80)}: ${status} ${json?.message}`);
  }
  return faults;
}

const firstCall = (operation) => callsOf(operation, secret, bodies)[0];

it('answers an odd value in any query with a refusal that names the field, or takes it', async () => {
  const requests = operations.flatMap((operation) =>
    operation.parameters
      .filter((parameter) => parameter.in === 'query')
      .flatMap(({ name }) =>
        ['%00', `1&${name}=2`, '1e400', 'W251bGxd'].map((value) => ({
          ...firstCall(operation),
          path: `${firstCall(operation).path}&${name}=${value}`,
        })),
      ),
  );
  assert.deepEqual(await faultsOf(requests), []);
});

it('does the same for any field of any body', async () => {
  const requests = operations.flatMap((operation) => {
    const schema = operation.requestBody?.content['application/json']?.schema;
    const call = firstCall(operation);
    return fieldsOf(schema ?? {}).flatMap((field) =>
      someOddValues().map((value) => ({
        ...call,
        body: withValue(call.body, field, value),
        note: `${field.join('.')} = ${JSON.stringify(value)}`,
      })),
    );
  });
  assert.ok(requests.length > 500);
  assert.deepEqual(await faultsOf(requests), []);
});

it('refuses a body that is no JSON object, is nested without end or is too large', async () => {
  const post = (text) =>
    author.raw('POST', '/tasks', Buffer.from(text), { 'content-type': 'application/json' });
  for (const text of [
    '{',
    '[]',
    '7',
    'null',
    '{"__proto__":{}}',
    `{"title":${'['.repeat(100_000)}${']'.repeat(100_000)}}`,
  ]) {
    assert.equal((await post(text)).status, 400, text.slice(0, 20));
  }
  const { status, json } = await post(JSON.stringify({ title: 'x'.repeat(2 ** 21) }));
  assert.deepEqual([status, /2 MB/.test(json.message)], [413, true]);
  assert.equal((await author.raw('GET', '/tasks/not-an-id')).status, 404);
  assert.equal((await author.raw('GET', '/tasks/%zz')).status, 400);
  assert.equal((await author.raw('GET', '/tasks', undefined, { 'x-org-id': "'; --" })).status, 403);
});
