import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { openEmbedded } from '#core/database/embedded/index.js';

let database;
let pool;
before(async () => {
  database = await openEmbedded();
  pool = database.pool;
  await pool.query('create table notes (id int primary key, body text); create role reader');
});
after(() => database.close());

async function withClient(use) {
  const client = await pool.connect();
  return use(client).finally(() => client.release());
}

test('pipelined queries each get their own result, also around failures', () =>
  withClient(async (client) => {
    const divide = (by) => client.query({ name: 'divide', text: 'select 12 / $1::int as n', values: [by] });
    const outcomes = await Promise.allSettled([
      divide(1),
      divide(0),
      divide(2),
      client.query('select nonsense'),
      client.query('select nonsense, $1::int', [1]),
      client.query('select 5 as n'),
      divide(0),
    ]);
    assert.deepEqual(
      outcomes.map(({ value, reason }) => value?.rows[0].n ?? reason.code),
      [12, '22012', 6, '42703', '42703', 5, '22012'],
    );
    assert.equal((await divide(3)).rows[0].n, 4);
  }));

test('a pipelined transaction with a failing statement stores nothing', () =>
  withClient(async (client) => {
    const insert = () => client.query('insert into notes values ($1)', [1]);
    const outcomes = await Promise.allSettled([
      client.query('begin'),
      insert(),
      insert(),
      client.query('commit'),
    ]);
    assert.equal(outcomes[3].value.command, 'ROLLBACK');
    assert.equal((await client.query('select from notes')).rowCount, 0);
  }));

test('a local role holds for its transaction only', () =>
  withClient(async (client) => {
    await client.query('begin; set local role reader');
    await assert.rejects(client.query('select from notes'), { code: '42501' });
    await client.query('rollback');
    assert.equal((await client.query('select current_user')).rows[0].current_user, 'postgres');
  }));

test('a replaced connection inherits no transaction, role or prepared statement', async () => {
  const statement = { name: 'who', text: 'select current_user as name, $1::int', values: [1] };
  const broken = await pool.connect();
  await broken.query('set role reader');
  await broken.query('begin');
  await broken.query(statement);
  broken.release(true);
  assert.equal((await pool.query(statement)).rows[0].name, 'postgres');
});

test('large values pass both ways', async () => {
  const body = 'ünï'.repeat(1_000_000);
  assert.equal((await pool.query('select $1::text as body', [body])).rows[0].body, body);
});

test('thousands of failed queries leave the engine working', () =>
  withClient(async (client) => {
    const failing = () => client.query('select 1 / $1::int', [0]);
    await Promise.allSettled(Array.from({ length: 3000 }, failing));
    assert.equal((await client.query('select 1 as n')).rows[0].n, 1);
  }));
