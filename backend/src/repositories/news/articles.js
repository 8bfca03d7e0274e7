import { sql } from 'kysely';
import { hasActiveSteward } from '../items/items.js';
import { personOf } from '../members/people.js';
import { andIf, anyOf, firstOf, json, rowsOf } from '../shared/sql.js';

const COLUMNS =
  `status language pinned requiresAck publishAt readTracking version revision textRevision ackRevision
  editorId updatedAt`.split(/\s+/);

const rowOf = (article) => ({
  ...Object.fromEntries(COLUMNS.map((column) => [column, article[column]])),
  cover: json(article.cover),
  attachments: json(article.attachments),
  images: json(article.images),
});

export const insertArticle = ({ db, orgId }, article) =>
  db
    .insertInto('articles')
    .values({ id: article.id, orgId, ...rowOf(article) })
    .execute();

export const updateArticle = ({ db }, article) =>
  db.updateTable('articles').set(rowOf(article)).where('id', '=', article.id).execute();

export const findArticle = (ctx, id) =>
  firstOf(
    ctx.db,
    sql`select n.*, ${personOf(ctx, 'n.editor_id')} as editor from articles n where n.id = ${id}`,
  );

/** To be called whenever the articles' audience rows, status or flags have changed. */
export async function refreshHighlights({ db }, ids) {
  await sql`delete from article_highlights where article_id = ${anyOf(ids)}`.execute(db);
  await sql`insert into article_highlights
      (org_id, principal_id, is_owner, article_id, listed_at, author_id, pinned, ack_revision)
    select a.org_id, a.principal_id, a.is_owner, n.id, a.listed_at, i.author_id, n.pinned,
      case when n.requires_ack and not a.is_owner then n.ack_revision end
    from articles n join items i using (id) join audience_rows a on a.item_id = n.id
    where n.id = ${anyOf(ids)} and n.status = 'published' and (n.pinned or (n.requires_ack and not a.is_owner))`.execute(
    db,
  );
}

/** Scheduled articles whose time has come, and whose steward is active. */
export const listDueArticles = ({ db, now }, id) =>
  rowsOf(
    db,
    sql`select n.id, n.org_id from articles n join items i using (id)
        where n.status = 'scheduled' and n.publish_at <= ${now} and ${hasActiveSteward(now)}
          ${andIf(id, () => sql`n.id = ${id}`)}
        order by n.publish_at`,
  );

export const endNamedTracking = ({ db, orgId }) =>
  db
    .updateTable('articles')
    .set({ readTracking: 'aggregate' })
    .where('orgId', '=', orgId)
    .where('readTracking', '=', 'named')
    .execute();

export const insertRevision = ({ db, orgId }, revision) =>
  db
    .insertInto('articleRevisions')
    .values({ orgId, ...revision })
    .execute();

export const listRevisions = (ctx, id, { before, limit }) =>
  rowsOf(
    ctx.db,
    sql`select r.revision, r.language, r.title, r.body, r.material, r.created_at,
          ${personOf(ctx, 'r.editor_id')} as editor
        from article_revisions r
        where r.article_id = ${id} ${andIf(before, ([revision]) => sql`r.revision < ${revision}`)}
        order by r.revision desc limit ${limit}`,
  );
