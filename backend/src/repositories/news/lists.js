import { sql } from 'kysely';
import { addressedTo, feedOf, readableBy } from '../items/access.js';
import { itemCardColumns, namesAsOwner } from '../items/items.js';
import { andIf, anyOf, countForEach, firstOf, holdsWords, rowsOf, suitsReader } from '../shared/sql.js';
import { tallyOf } from './tallies.js';

/** The badge shows "99+" from here on, so counting stops. */
const MOST_UNREAD = 100;

/** The parts of the list, from the top. */
const SHELF = { awaited: 2, pinned: 1, rest: 0 };

// Scalar subqueries, here and below: EXISTS would let the planner hash whole tables in place of a few probes.
const readAt = (actor, column) =>
  sql`(select r.read_at from article_reads r where r.article_id = ${sql.ref(column)} and r.user_id = ${actor.userId})`;

const acknowledgementOf = (
  actor,
  column,
  revision,
  fields,
) => sql`(select ${fields} from article_acknowledgements k
  where k.article_id = ${sql.ref(column)} and k.user_id = ${actor.userId} and k.ack_revision = ${sql.ref(revision)})`;

/** The actor's own standing with the article aliased `n`. */
const standingColumns = (actor) => sql`${readAt(actor, 'n.id')} as read_at,
  case when n.requires_ack then ${acknowledgementOf(actor, 'n.id', 'n.ack_revision', sql`k.acknowledged_at`)} end
    as acknowledged_at`;

export const findStanding = (ctx, id) =>
  firstOf(
    ctx.db,
    sql`select ${standingColumns(ctx.actor)}, ${tallyOf(ctx, 'n.id')} as tally,
          exists (select from article_acknowledgements k where k.article_id = n.id and k.user_id = ${ctx.actor.userId}
            and k.ack_revision < n.ack_revision) as acknowledged_before
        from articles n where n.id = ${id}`,
  );

/** Cards for the rows of `page` (`shelf, listed_at, item_id`), with only the titles that the reader might be shown. */
function cardsOf(ctx, page, { withTallies }) {
  const { actor } = ctx;
  const addressed = sql`(select true where ${addressedTo(actor, 'n.id')})`;
  return rowsOf(
    ctx.db,
    sql`select page.shelf, page.listed_at, card.* from ${page} page, lateral (
          select ${itemCardColumns(ctx)}, n.status, n.language, n.pinned, n.requires_ack, n.publish_at, n.cover, n.revision,
            n.text_revision, n.updated_at, jsonb_array_length(n.attachments) as attachment_count,
            case when ${namesAsOwner(actor)} then ${addressed} is not null else true end as in_audience,
            ${standingColumns(actor)}, ${withTallies ? tallyOf(ctx, 'n.id') : sql`null`} as tally,
            (select json_agg(json_build_object('language', t.language, 'title', t.title, 'excerpt', t.excerpt,
                'sourceRevision', t.source_revision, 'machine', t.machine))
              from article_texts t where t.article_id = n.id
                and (t.language = n.language or ${suitsReader(actor, sql`t.language`)})) as texts
          from articles n join items i using (id) where n.id = page.item_id offset 0) card
        order by page.shelf desc, page.listed_at desc, page.item_id desc`,
  );
}

const olderThan = (before) =>
  andIf(before, ([shelf, time, id]) => sql`(shelf, listed_at, item_id) < (${shelf}, ${time}, ${id})`);

const firstRows = (rows, { before, limit }) => sql`(
  select * from ${rows} listed where true ${olderThan(before)}
  order by shelf desc, listed_at desc, item_id desc limit ${limit})`;

const onOneShelf = (feed) => sql`(select 0 as shelf, listed_at, item_id from ${feed} feed)`;

// Owners also have rows for what is not published.
const isPublished = sql`(not a.is_owner or (select i.live from items i where i.id = a.item_id))`;

const matches = (column, q) => sql`(select true from article_texts t
  where t.article_id = ${sql.ref(column)} and ${holdsWords(sql`t.search_text`, q)} limit 1)`;

function newestPublished(actor, { before, limit }, where) {
  const from = before?.[0] === SHELF.rest ? before.slice(1) : null;
  return onOneShelf(
    feedOf(actor, { kind: 'article', before: from, limit, where: sql`${where} and ${isPublished}` }),
  );
}

/** What awaits the actor's acknowledgement, then what is pinned, then the rest, each newest first. */
export function listPublished(ctx, options) {
  const { actor } = ctx;
  const awaited = sql`h.ack_revision is not null and h.author_id <> ${actor.userId}
    and ${acknowledgementOf(actor, 'h.article_id', 'h.ack_revision', sql`true`)} is null`;
  const shelved = sql`(
    with highlighted as materialized (
      select max(case when ${awaited} then ${sql.lit(SHELF.awaited)} when h.pinned then ${sql.lit(SHELF.pinned)} end)
        as shelf, h.listed_at, h.article_id as item_id
      from article_highlights h where h.org_id = ${ctx.orgId} and h.principal_id = ${anyOf(actor.principals)}
      group by h.article_id, h.listed_at),
    top as (select * from highlighted where shelf is not null)
    select * from top
    union all ${newestPublished(actor, options, sql`a.item_id <> all(array(select item_id from top))`)})`;
  return cardsOf(ctx, firstRows(shelved, options), options);
}

export const searchPublished = (ctx, options) =>
  cardsOf(ctx, newestPublished(ctx.actor, options, matches('a.item_id', options.q)), options);

/** Nobody needs to read what they wrote themselves. What the actor has read or written is hashed once. */
const isUnread = ({ orgId, userId }) => sql`a.item_id not in (
  select article_id from article_reads where user_id = ${userId}
  union all select id from items where org_id = ${orgId} and author_id = ${userId} and kind = 'article')`;

const unread = (actor, page, where = sql``) =>
  feedOf(actor, { kind: 'article', as: 'reader', ...page, where: sql`${isUnread(actor)} ${where}` });

export function listUnread(ctx, options) {
  const page = { before: options.before?.slice(1), limit: options.limit };
  const found = andIf(options.q, (q) => matches('a.item_id', q));
  return cardsOf(ctx, onOneShelf(unread(ctx.actor, page, found)), options);
}

export const countUnreadArticles = ({ db }, actors) =>
  countForEach(db, actors, (actor) => sql`select count(*) from ${unread(actor, { limit: MOST_UNREAD })} u`);

/** The actor's own drafts, scheduled or archived articles, last changed first. */
export function listUnpublished(ctx, options) {
  const rows = sql`(select 0 as shelf, n.updated_at as listed_at, n.id as item_id from articles n
    where n.org_id = ${ctx.orgId} and n.status <> 'published' and n.status = ${options.status}
      and ${readableBy(ctx.actor, 'n.id')} ${andIf(options.q, (q) => matches('n.id', q))})`;
  return cardsOf(ctx, firstRows(rows, options), options);
}
