import { appliedMigrations, listTables, prepareBulkWork } from './tables.js';

const ROWS_PER_RECORD = 1000;

async function* dumpTable(client, { name, columns, where }) {
  const names = columns.map((column) => column.name);
  await client.query(`DECLARE dump NO SCROLL CURSOR FOR
    SELECT to_json(ARRAY[${names.map((column) => `${column}::text`)}]) AS cells FROM ${name} WHERE ${where}`);
  for (;;) {
    const { rows } = await client.query(`FETCH ${ROWS_PER_RECORD} FROM dump`);
    if (rows.length > 0) yield { table: name, columns: names, rows: rows.map(({ cells }) => cells) };
    if (rows.length < ROWS_PER_RECORD) break;
  }
  await client.query('CLOSE dump');
}

/**
 * The whole database at one instant: `{ migrations }`, many `{ table, columns, rows }`, then `{ sequences }`.
 * It must be the first thing that its transaction does.
 */
export async function* dumpDatabase(client) {
  await client.query('SET TRANSACTION ISOLATION LEVEL REPEATABLE READ');
  await prepareBulkWork(client);
  yield { migrations: await appliedMigrations(client) };
  for (const table of await listTables(client)) yield* dumpTable(client, table);
  const { rows } = await client.query(`
    SELECT format('%I.%I', schemaname, sequencename) AS name, last_value::text AS value
    FROM pg_sequences WHERE schemaname = 'public' AND last_value IS NOT NULL`);
  yield { sequences: rows };
}
