import { sql } from 'kysely';
import { exportedWithAuthor } from '../items/authored.js';
import { rowsOf } from '../shared/sql.js';

const NOBODY = '00000000-0000-0000-0000-000000000000';

export const listTextsAuthoredBy = (ctx, userId) =>
  rowsOf(
    ctx.db,
    sql`select n.id as article_id, n.status, i.created_at, i.published_at, t.language, t.title, t.body
        from items i join articles n using (id) join article_texts t on t.article_id = n.id
        where ${exportedWithAuthor(ctx, userId)} order by n.id, t.language`,
  );

export const listRevisionsBy = ({ db, orgId }, userId) =>
  rowsOf(
    db,
    sql`select article_id, revision, language, title, body, material, created_at from article_revisions
        where org_id = ${orgId} and editor_id = ${userId} order by created_at`,
  );

export const listReadsOf = ({ db, orgId }, userId) =>
  rowsOf(
    db,
    sql`select article_id, read_at from article_reads where org_id = ${orgId} and user_id = ${userId} order by read_at`,
  );

export const listAcknowledgementsOf = ({ db, orgId }, userId) =>
  rowsOf(
    db,
    sql`select article_id, revision, language, source_revision, machine, acknowledged_at from article_acknowledgements
        where org_id = ${orgId} and user_id = ${userId} order by acknowledged_at`,
  );

export const listCohortsOf = ({ db, orgId }, userId) =>
  rowsOf(
    db,
    sql`select article_id, location_id, language from article_cohorts
        where org_id = ${orgId} and ${userId} = any(user_ids) order by article_id`,
  );

/** A cohort keeps its size, on which the merging of cells rests. */
export async function forgetReader({ db, orgId }, userId) {
  await sql`delete from article_reads where org_id = ${orgId} and user_id = ${userId}`.execute(db);
  await sql`update article_cohorts set user_ids = array_replace(user_ids, ${userId}::uuid, ${NOBODY}::uuid)
    where org_id = ${orgId} and ${userId} = any(user_ids)`.execute(db);
}
