/** The tables that PostgreSQL's autovacuum would visit now, or all of them. */
export async function tablesToVacuum(pool, { all }) {
  const { rows } = await pool.query(
    `SELECT c.oid::regclass::text AS name FROM pg_class c
     WHERE relkind = 'r' AND ($1 OR greatest(
       pg_stat_get_mod_since_analyze(c.oid), pg_stat_get_dead_tuples(c.oid)
     ) > 50 + 0.1 * reltuples)`,
    [all],
  );
  return rows.map(({ name }) => name);
}

export const vacuum = (pool, table) => pool.query(`VACUUM (ANALYZE) ${table}`);

export const checkpoint = (pool) => pool.query('CHECKPOINT');

export const ping = (pool) => pool.query('SELECT 1');

/** For when no other server can be running them: otherwise they would wait out their time limit. */
export const releaseInterruptedJobs = (pool) =>
  pool.query(`UPDATE pgboss.job SET state = 'retry' WHERE state = 'active'`);

/** Running jobs whose heartbeat has stopped. The lost run counts as a try, in case the job is what kills servers. */
export const releaseSilentJobs = (pool) =>
  pool.query(`
    UPDATE pgboss.job
    SET state = CASE WHEN retry_count < retry_limit THEN 'retry' ELSE 'failed' END::pgboss.job_state,
      completed_on = CASE WHEN retry_count >= retry_limit THEN now() END
    WHERE state = 'active' AND started_on < now() - interval '1 minute'`);

export async function countJobs(pool) {
  const { rows } = await pool.query(`
    SELECT name, state::text, count(*) FROM pgboss.job
    WHERE state <> 'completed' AND start_after <= now() GROUP BY 1, 2`);
  return rows;
}
