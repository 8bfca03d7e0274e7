import { appliedMigrations, beginAcrossOrganizations, listTables } from './tables.js';

const ROWS_PER_RECORD = 1000;

async function* dumpTable(client, { name, columns, where }) {
  const names = columns.map((column) => column.name);
  await client.query(`DECLARE dump NO SCROLL CURSOR FOR
    SELECT ${names.map((column) => `${column}::text`)} FROM ${name} WHERE ${where}`);
  for (;;) {
    const { rows } = await client.query({ text: `FETCH ${ROWS_PER_RECORD} FROM dump`, rowMode: 'array' });
    if (rows.length > 0) yield { table: name, columns: names, rows };
    if (rows.length < ROWS_PER_RECORD) break;
  }
  await client.query('CLOSE dump');
}

/** The whole database at one instant: `{ migrations }`, then `{ table, columns, rows }`, then `{ sequences }`. */
export async function* dumpDatabase(client) {
  await beginAcrossOrganizations(client, 'ISOLATION LEVEL REPEATABLE READ READ ONLY');
  yield { migrations: await appliedMigrations(client) };
  for (const table of await listTables(client)) yield* dumpTable(client, table);
  const { rows } = await client.query(`
    SELECT format('%I.%I', schemaname, sequencename) AS name, last_value::text AS value
    FROM pg_sequences WHERE schemaname = 'public' AND last_value IS NOT NULL`);
  yield { sequences: rows };
  await client.query('COMMIT');
}
