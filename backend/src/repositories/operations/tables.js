// Backups find their tables in the catalogue, so a new table needs no code here.
const JOBS = 'pgboss.job';
const PENDING_JOBS = `state < 'completed' AND name NOT LIKE '\\_\\_pgboss%'`;

/** Every durable table as `{ name, where, columns: [{ name, type }] }`, with names quoted for SQL. */
export async function listTables(client) {
  const { rows } = await client.query(`
    SELECT format('%I.%I', n.nspname, c.relname) AS name,
      json_agg(
        json_build_object('name', quote_ident(a.attname), 'type', format_type(a.atttypid, a.atttypmod))
        ORDER BY a.attnum
      ) AS columns
    FROM pg_class c
    JOIN pg_namespace n ON n.oid = c.relnamespace
    JOIN pg_attribute a ON a.attrelid = c.oid AND a.attnum > 0 AND NOT a.attisdropped AND a.attgenerated = ''
    WHERE c.relkind IN ('r', 'p') AND NOT c.relispartition AND c.relpersistence = 'p'
      AND (n.nspname = 'public' AND c.relname NOT LIKE 'kysely\\_%' OR c.oid = to_regclass('${JOBS}'))
    GROUP BY 1 ORDER BY 1`);
  return rows.map((table) => ({ ...table, where: table.name === JOBS ? PENDING_JOBS : 'true' }));
}

export async function appliedMigrations(client) {
  const { rows } = await client.query(`SELECT to_regclass('kysely_migration') IS NOT NULL AS migrated`);
  if (!rows[0].migrated) return [];
  const applied = await client.query('SELECT name FROM kysely_migration ORDER BY name COLLATE "C"');
  return applied.rows.map(({ name }) => name);
}

/** Gives values one text form on both engines, and lets the transaction take as long as it needs. */
export const prepareBulkWork = (client) =>
  client.query(`
    SET LOCAL DateStyle = 'ISO'; SET LOCAL IntervalStyle = 'postgres'; SET LOCAL TimeZone = 'UTC';
    SET LOCAL statement_timeout = 0; SET LOCAL idle_in_transaction_session_timeout = 0`);
