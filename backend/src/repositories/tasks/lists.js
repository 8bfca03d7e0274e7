import { sql } from 'kysely';
import { feedOf, readableBy } from '../items/access.js';
import { itemCardColumns } from '../items/items.js';
import { andIf, countForEach, rowsOf, suitsReader } from '../shared/sql.js';

/** Stands for "no deadline" in a cursor, as it sorts last too. */
export const NEVER = '9999-12-31T23:59:59.999Z';

/** Only those that the reader might be shown: each can be as long as the task itself. */
const likelyTranslations = (actor) => sql`(select coalesce(json_object_agg(key, value), '{}')
  from jsonb_each(t.translations) where ${suitsReader(actor, sql`key`)})`;

const columns = (
  ctx,
) => sql`${itemCardColumns(ctx)}, t.status, t.language, t.title, t.description, t.checklist,
  ${likelyTranslations(ctx.actor)} as translations, t.attachments, t.form_id, t.form_version, t.completion, t.due_at, t.due_local, t.closed_at,
  t.assigned_count, t.done_count, t.auto_add, t.remind_before_minutes, t.send_at, t.repeat, t.next_run_at, t.series_id,
  a.user_id, a.due_at as own_due_at, a.done_at, a.withdrawn_at, a.counted, to_json(a.checked_ids) as checked_ids,
  a.response_id, a.reopened_at, a.reopen_reason`;

// `offset 0` keeps these as lookups by id, so that one plan serves every request.
const taskAndItem = (column) => sql`lateral (select * from tasks where id = ${sql.ref(column)} offset 0) t,
  lateral (select * from items where id = ${sql.ref(column)} offset 0) i`;

const own = ({ orgId, actor }) =>
  sql`a.org_id = ${orgId} and a.user_id = ${actor.userId} and a.withdrawn_at is null`;

function inState({ now }, state, after) {
  if (state === 'done') {
    return sql`a.done_at is not null ${andIf(after, ([time, id]) => sql`(a.done_at, a.task_id) < (${time}, ${id})`)}`;
  }
  return sql`a.done_at is null and ${state === 'open' ? sql`(a.due_at is null or a.due_at >= ${now})` : sql`a.due_at < ${now}`}
    ${andIf(after, ([time, id]) => sql`(coalesce(a.due_at, ${NEVER}), a.task_id) > (${time}, ${id})`)}`;
}

/** The actor's assignments in a state: the nearest deadline first, or the latest completion. */
export function listAssigned(ctx, { state, after, limit }) {
  const order = state === 'done' ? sql`a.done_at desc, a.task_id desc` : sql`a.done_at, a.due_at, a.task_id`;
  return rowsOf(
    ctx.db,
    // Sorted first, so that tasks are looked up only until the page is full.
    sql`select ${columns(ctx)} from (
          select * from assignments a where ${own(ctx)} and ${inState(ctx, state, after)}
          order by ${order} offset 0) a, ${taskAndItem('a.task_id')}
        where (a.done_at is not null or t.status = 'sent') and (select ${readableBy(ctx.actor, 't.id')})
        order by ${order} limit ${limit}`,
  );
}

const wasSent = sql`(select repeat is null and status in ('sent', 'closed') from tasks where id = a.item_id)`;

/** Newest first: those that the actor owns (`owned` is 'sent' or 'planned'), or else owns or was assigned. */
export function listByDate(ctx, { owned, after, limit }) {
  const { actor } = ctx;
  const where =
    { sent: wasSent, planned: sql`not ${wasSent}` }[owned] ??
    sql`(a.is_owner or (select withdrawn_at is null from assignments
      where task_id = a.item_id and user_id = ${actor.userId}))`;
  const feed = feedOf(actor, { kind: 'task', as: owned ? 'owner' : 'any', before: after, limit, where });
  return rowsOf(
    ctx.db,
    sql`select ${columns(ctx)}, feed.listed_at from ${feed} feed
        left join lateral (select * from assignments where task_id = feed.item_id and user_id = ${actor.userId} offset 0) a
          on true, ${taskAndItem('feed.item_id')}
        order by feed.listed_at desc, feed.item_id desc`,
  );
}

// A subquery and not a join, so that every plan starts from the person's own few rows.
const stillToDo = sql`a.done_at is null and (select status = 'sent' from tasks where id = a.task_id)`;

export const countToDo = ({ db }, actors) =>
  countForEach(
    db,
    actors,
    (actor) =>
      sql`select count(*) from assignments a where ${own({ orgId: actor.orgId, actor })} and ${stillToDo}`,
  );
