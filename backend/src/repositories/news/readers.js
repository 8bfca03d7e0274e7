import { sql } from 'kysely';
import { recipientsOf } from '../audiences/recipients.js';
import { listNextIds, pageByName } from '../members/pages.js';
import { countedLanguage, inScope, personJson } from '../members/people.js';
import { andIf, firstOf, rowsOf } from '../shared/sql.js';

/** A subquery with the membership of everyone whom the article is for: its active audience, without the author. */
export const readersOf = (ctx, article) =>
  sql`(select * from ${recipientsOf(ctx, article.audience)} r where r.user_id <> ${article.authorId})`;

/** Joins to the memberships aliased `m` their read, as `r`, and their acknowledgement of what is asked now, as `k`. */
export const withReads = (article) =>
  sql`left join article_reads r on r.article_id = ${article.id} and r.user_id = m.user_id`;
export const withAcknowledgements = (article) => sql`left join article_acknowledgements k
  on k.article_id = ${article.id} and k.ack_revision = ${article.ackRevision} and k.user_id = m.user_id`;

export const countReadersUpTo = async (ctx, article, limit) =>
  (
    await firstOf(
      ctx.db,
      sql`select count(*) as count from (select from ${readersOf(ctx, article)} m limit ${limit}) m`,
    )
  ).count;

/** Returns whether it is the actor's first. */
export const insertRead = async ({ db, orgId, actor, now }, id) =>
  Boolean(
    await firstOf(
      db,
      sql`insert into article_reads (org_id, article_id, user_id, read_at)
          values (${orgId}, ${id}, ${actor.userId}, ${now}) on conflict do nothing returning true`,
    ),
  );

/** Returns whether it is the actor's first since the article last asked. */
export const insertAcknowledgement = async ({ db, orgId, actor, now }, acknowledgement) =>
  Boolean(
    await db
      .insertInto('articleAcknowledgements')
      .values({ orgId, userId: actor.userId, acknowledgedAt: now, ...acknowledgement })
      .onConflict((conflict) => conflict.doNothing())
      .returning('userId')
      .executeTakeFirst(),
  );

const STATES = {
  read: { join: withReads, is: sql`r.user_id is not null`, at: sql`r.read_at` },
  unread: { join: withReads, is: sql`r.user_id is null` },
  acknowledged: { join: withAcknowledgements, is: sql`k.user_id is not null`, at: sql`k.acknowledged_at` },
  pending: { join: withAcknowledgements, is: sql`k.user_id is null` },
};

const readersIn = (ctx, article, { state, scope }) => sql`(
  select m.user_id from ${readersOf(ctx, article)} m ${STATES[state].join(article)}
  where ${STATES[state].is} and ${inScope(ctx.orgId, 'm.user_id', scope)})`;

/** The names of the locations of the membership aliased `m`. */
const locationNames = sql`array(select g.name from group_members gm join groups g on g.id = gm.group_id
  where gm.org_id = m.org_id and gm.user_id = m.user_id and g.kind = 'location' and not g.archived
  order by g.sort_name)`;

export function listReaders(ctx, article, { state, scope, after, limit }) {
  const { join, at } = STATES[state];
  const page = pageByName(ctx.orgId, readersIn(ctx, article, { state, scope }), { after, limit });
  return rowsOf(
    ctx.db,
    sql`select ${personJson(ctx.now)} as person, m.sort_name, ${locationNames} as locations,
          ${at ? sql`(select ${at} from (select) one ${join(article)})` : sql`null`} as at
        from ${page} m order by m.sort_name, m.user_id`,
  );
}

export const listReaderIds = (ctx, article, { state, scope, after, limit }) =>
  listNextIds(ctx, readersIn(ctx, article, { state, scope }), { after, limit });

/** Every record, also of earlier revisions and of people who have left. */
export const listAcknowledgements = (ctx, id, { scope, after, limit }) =>
  rowsOf(
    ctx.db,
    sql`select ${personJson(ctx.now)} as person, ${locationNames} as locations, k.ack_revision, k.revision, k.language,
          k.source_revision, k.machine, k.acknowledged_at
        from article_acknowledgements k join memberships m using (org_id, user_id)
        where k.article_id = ${id} and ${inScope(ctx.orgId, 'k.user_id', scope)}
          ${andIf(after, ([revision, userId]) => sql`(k.ack_revision, k.user_id) > (${revision}, ${userId})`)}
        order by k.ack_revision, k.user_id limit ${limit}`,
  );

export const countReadersByLanguage = (ctx, article, defaultLanguage) =>
  rowsOf(
    ctx.db,
    sql`select ${countedLanguage(defaultLanguage)} as language, count(*) as readers
        from ${readersOf(ctx, article)} m group by 1 order by 2 desc, 1`,
  );
