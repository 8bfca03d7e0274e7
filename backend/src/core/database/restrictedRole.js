/** Row-level security does not bind a superuser, so its transactions step down to this role. */
export const RESTRICTED_ROLE = 'crewline_restricted';

export async function bypassesRowSecurity(pool) {
  const { rows } = await pool.query(
    'SELECT rolsuper OR rolbypassrls AS bypasses FROM pg_roles WHERE rolname = current_user',
  );
  return rows[0].bypasses;
}

export const prepareRestrictedRole = (pool) =>
  pool.query(`
    DO $$ BEGIN
      PERFORM pg_advisory_xact_lock(hashtext('${RESTRICTED_ROLE}'));
      BEGIN
        CREATE ROLE ${RESTRICTED_ROLE} NOLOGIN;
      EXCEPTION WHEN duplicate_object OR unique_violation THEN NULL;
      END;
      IF NOT pg_has_role('${RESTRICTED_ROLE}', 'MEMBER') THEN GRANT ${RESTRICTED_ROLE} TO CURRENT_USER; END IF;
      GRANT USAGE ON SCHEMA public, pgboss TO ${RESTRICTED_ROLE};
      GRANT SELECT, INSERT, UPDATE, DELETE ON ALL TABLES IN SCHEMA public, pgboss TO ${RESTRICTED_ROLE};
      GRANT USAGE ON ALL SEQUENCES IN SCHEMA public TO ${RESTRICTED_ROLE};
    END $$`);
