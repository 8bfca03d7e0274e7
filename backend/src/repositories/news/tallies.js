import { sql } from 'kysely';
import { anyOf, firstOf, rowsOf } from '../shared/sql.js';
import { readersOf, withAcknowledgements, withReads } from './readers.js';

// A recount of 100,000 readers waits five minutes for the next, and one of 100 readers a third of a second.
const RECOUNT_PAUSE_PER_READER = sql`interval '3 milliseconds'`;

const rosterVersion = (orgId) =>
  sql`coalesce((select version from roster_versions where org_id = ${orgId}), 0)`;

export const bumpRosterVersion = ({ db, orgId }) =>
  sql`insert into roster_versions as v values (${orgId}, 1)
      on conflict (org_id) do update set version = v.version + 1`.execute(db);

/** A column: the running totals of the article in `column`, whether they are `exact`, and whether a recount is `due`. */
export const tallyOf = ({ orgId, now }, column) => sql`(
  select json_build_object('recipients', y.recipients, 'read', y.read, 'acknowledged', y.acknowledged,
    'exact', exact, 'due', not exact and y.next_recount_at <= ${now})
  from article_tallies y, lateral (
    select y.roster_version = ${rosterVersion(orgId)} and coalesce(y.valid_until > ${now}, true)) state (exact)
  where y.article_id = ${sql.ref(column)})`;

const totals = (ctx, article) => sql`
  select count(*) as recipients, count(r.user_id) as read, count(k.user_id) as acknowledged,
    min(m.access_ends_at) as valid_until
  from ${readersOf(ctx, article)} m ${withReads(article)} ${withAcknowledgements(article)}`;

export async function countReach(ctx, article) {
  const { recipients, read, acknowledged } = await firstOf(ctx.db, totals(ctx, article));
  return { recipients, read, acknowledged };
}

export async function recountTally(ctx, article) {
  const { db, orgId, now } = ctx;
  // Locks the row first: a read that the count below misses is then still waiting to add itself.
  await sql`insert into article_tallies (article_id, org_id, next_recount_at) values (${article.id}, ${orgId}, ${now})
    on conflict (article_id) do update set next_recount_at = excluded.next_recount_at`.execute(db);
  await sql`update article_tallies y set recipients = c.recipients, read = c.read, acknowledged = c.acknowledged,
      valid_until = c.valid_until, roster_version = ${rosterVersion(orgId)},
      next_recount_at = y.next_recount_at + c.recipients * ${RECOUNT_PAUSE_PER_READER}
    from (${totals(ctx, article)}) c where y.article_id = ${article.id}`.execute(db);
}

/** `column` is 'read' or 'acknowledged'. */
export const addToTally = ({ db }, id, column) =>
  firstOf(
    db,
    sql`update article_tallies set ${sql.ref(column)} = ${sql.ref(column)} + 1 where article_id = ${id}
        returning recipients, ${sql.ref(column)} as count`,
  );

/** Of these articles, those whose recount nobody else has asked for. Nobody can again before `until`. */
export async function claimRecounts({ db, now }, ids, until) {
  const claimed = await rowsOf(
    db,
    sql`update article_tallies set next_recount_at = ${until} where article_id in (
          select article_id from article_tallies where article_id = ${anyOf(ids)} and next_recount_at <= ${now}
          for update skip locked)
        returning article_id`,
  );
  return claimed.map(({ articleId }) => articleId);
}
