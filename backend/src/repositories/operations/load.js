import { listTables, prepareBulkWork } from './tables.js';

// What a server writes before anyone has set it up.
const NOT_DATA = ['pgboss.job', 'public.secrets', 'public.link_tokens', 'public.attempt_counts'];

export async function holdsData(client) {
  const tables = (await listTables(client)).filter(({ name }) => !NOT_DATA.includes(name));
  const checks = ['false', ...tables.map(({ name }) => `EXISTS (SELECT FROM ${name})`)];
  const { rows } = await client.query(`SELECT ${checks.join(' OR ')} AS found`);
  return rows[0].found;
}

/** Statements that take foreign keys and triggers away, so that rows load in any order, and put them back. */
async function listGuards(client) {
  const { rows } = await client.query(`
    SELECT format('ALTER TABLE %s DROP CONSTRAINT %I', conrelid::regclass, conname) AS off,
      format('ALTER TABLE %s ADD CONSTRAINT %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) AS on
    FROM pg_constraint WHERE contype = 'f' AND conparentid = 0 AND connamespace = 'public'::regnamespace
    UNION ALL
    SELECT format('ALTER TABLE %s DISABLE TRIGGER %I', tgrelid::regclass, tgname),
      format('ALTER TABLE %s ENABLE TRIGGER %I', tgrelid::regclass, tgname)
    FROM pg_trigger JOIN pg_class c ON c.oid = tgrelid
    WHERE NOT tgisinternal AND c.relnamespace = 'public'::regnamespace`);
  return rows;
}

// Names and types come from the catalogue, never from the archive.
function insertRows(client, table, { columns, rows }) {
  const known = columns.map((name) => table.columns.find((column) => column.name === name));
  const values = known.map(({ type }, index) => `(cells ->> ${index})::${type}`);
  // A job of a kind that this version no longer has would have no queue to go into.
  const where =
    table.name === 'pgboss.job'
      ? `cells ->> ${columns.indexOf('name')} IN (SELECT name FROM pgboss.queue)`
      : 'true';
  return client.query(
    `INSERT INTO ${table.name} (${known.map(({ name }) => name)}) OVERRIDING SYSTEM VALUE
     SELECT ${values} FROM jsonb_array_elements($1::jsonb) cells WHERE ${where}`,
    [JSON.stringify(rows)],
  );
}

/** Replaces the database's content with that of dumpDatabase's records. */
export async function loadDatabase(client, records) {
  await prepareBulkWork(client);
  const tables = new Map((await listTables(client)).map((table) => [table.name, table]));
  const guards = await listGuards(client);
  for (const guard of guards) await client.query(guard.off);
  await client.query(`TRUNCATE ${[...tables.keys()]}`);

  for await (const record of records) {
    if (record.table) await insertRows(client, tables.get(record.table), record);
    for (const { name, value } of record.sequences ?? [])
      await client.query('SELECT setval($1, $2)', [name, value]);
  }

  // Statistics come first, because checking the foreign keys is a join of whole tables.
  await client.query(`ANALYZE ${[...tables.keys()]}`);
  for (const guard of guards) await client.query(guard.on);
}
