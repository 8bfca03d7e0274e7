import { sql } from 'kysely';
import { isPerLocation } from '#domain/tasks.js';
import { recipientsOf } from '../audiences/recipients.js';
import { isActive } from '../members/people.js';
import { andIf, anyOf, firstOf, rowsOf } from '../shared/sql.js';

// `who` is a part of the organization: `{ userIds }`, or a range `{ after, upTo }` of user ids.
// `deadlines` is `{ zones, dueAts, fallback }`: the instant in each zone, and in the organization's own.

const FIRST_ID = '00000000-0000-0000-0000-000000000000';
const LAST_ID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

export const among = (column, { userIds, after, upTo }) =>
  userIds
    ? sql`${sql.ref(column)} = ${anyOf(userIds)}`
    : sql`${sql.ref(column)} > ${after ?? FIRST_ID} and ${sql.ref(column)} <= ${upTo ?? LAST_ID}`;

const dueInGroup = ({ zones, dueAts, fallback }) => sql`coalesce(
  (${dueAts}::timestamptz[])[array_position(${zones}::text[], g.inherited_time_zone)], ${fallback}::timestamptz)`;

const setOf = (ids) => sql`(select unnest(${ids}::uuid[]))`;

/** Each group as the task sees it. A location is targeted if the audience names it, or a group above or inside it. */
const places = (orgId, { allOrg, groupIds }, deadlines) => sql`
  select g.id, g.path, ${dueInGroup(deadlines)} as due_at, g.id in ${setOf(groupIds)} as addressed, is_location,
    is_location and (${allOrg} or exists (select from unnest(g.path) above where above in ${setOf(groupIds)})
      or g.id in (select unnest(path) from groups where id = ${anyOf(groupIds)})) as targeted
  from groups g, lateral (select g.kind = 'location' and not g.archived) kind (is_location) where g.org_id = ${orgId}`;

/** The assignment that each recipient should have now. Someone reached by no location stands for all of theirs. */
function placed({ orgId, now }, task, who, deadlines) {
  const { allOrg, userIds } = task.audience;
  return sql`
    select user_id, location_ids, counted, case when counted then due_at end as due_at from (
      select user_id, coalesce(location_ids, '{}') as location_ids,
        coalesce(due_at, ${deadlines.fallback}::timestamptz) as due_at,
        ${!isPerLocation(task)} or location_ids is not null or named or role = 'partner' as counted
      from (
        select m.user_id, m.role, m.user_id in ${setOf(userIds)} as named from memberships m
        where m.org_id = ${orgId} and ${among('m.user_id', who)} and ${isActive(now)}) people
      full join (
        select gm.user_id, bool_or(p.addressed) as addressed, min(p.due_at) filter (where gm.direct) as due_at,
          coalesce(array_agg(p.id) filter (where p.targeted), array_agg(p.id) filter (where p.is_location))
            as location_ids
        from group_members gm join places p on p.id = gm.group_id
        where gm.org_id = ${orgId} and ${among('gm.user_id', who)} group by gm.user_id) groups using (user_id)
      where coalesce(role = 'partner' and (named or addressed) or role <> 'partner' and (${allOrg} or named or addressed), false)
    ) recipients`;
}

/**
 * Brings these people's unfinished assignments in line with the roster: withdraws whoever left the audience, follows
 * moves and deadlines and, with `adds`, assigns whoever is missing. Returns how many changed, and with `listsAdded` who came.
 */
export function reconcileAssignments(ctx, task, who, { deadlines, adds, listsAdded }) {
  const { db, orgId, now } = ctx;
  return firstOf(
    db,
    sql`with places as materialized (${places(orgId, task.audience, deadlines)}),
        changes as materialized (
          select * from (
            select user_id, coalesce(p.location_ids, a.location_ids) as location_ids,
              coalesce(p.counted, a.counted) as counted,
              case when p.user_id is null then a.due_at else p.due_at end as due_at,
              case
                when a.user_id is null then case when ${adds} then 'added' end
                when a.done_at is not null then null
                when a.withdrawn_at is not null then case when ${adds} and p.user_id is not null then 'returned' end
                when p.user_id is null then 'withdrawn'
                when (p.due_at, p.counted) is distinct from (a.due_at, a.counted)
                  or not (p.location_ids @> a.location_ids and p.location_ids <@ a.location_ids) then 'moved'
              end as kind
            from (${placed(ctx, task, who, deadlines)}) p
            full join (select * from assignments where task_id = ${task.id} and ${among('user_id', who)}) a using (user_id)
          ) compared where kind is not null),
        added as (
          insert into assignments (task_id, user_id, org_id, assigned_at, due_at, counted, location_ids)
          select ${task.id}, user_id, ${orgId}, ${now}, due_at, counted, location_ids from changes where kind = 'added'),
        -- An upsert finds each row by its key, whatever the planner believes about a table that has just grown.
        updated as (
          insert into assignments (task_id, user_id, org_id, assigned_at, due_at, counted, location_ids, withdrawn_at)
          select ${task.id}, user_id, ${orgId}, ${now}, due_at, counted, location_ids,
            case when kind = 'withdrawn' then ${now}::timestamptz end
          from changes where kind <> 'added'
          on conflict (task_id, user_id) do update set due_at = excluded.due_at, counted = excluded.counted,
            location_ids = excluded.location_ids, withdrawn_at = excluded.withdrawn_at),
        located as (
          insert into task_locations (task_id, location_id, org_id, path, due_at)
          select ${task.id}, id, ${orgId}, path, due_at from places
          where id in (select distinct unnest(location_ids) from changes) on conflict do nothing),
        logged as (
          insert into task_events (org_id, task_id, kind, at, user_id)
          select ${orgId}, ${task.id}, kind, ${now}, user_id from changes where kind in ('withdrawn', 'returned'))
        select count(*) as changed,
          coalesce(array_agg(user_id) filter (where ${listsAdded} and kind in ('added', 'returned')), '{}') as added_ids
        from changes`,
  );
}

export const moveLocationDeadlines = ({ db }, taskId, deadlines) =>
  sql`update task_locations l set due_at = ${dueInGroup(deadlines)} from groups g
      where l.task_id = ${taskId} and l.done_at is null and g.id = l.location_id`.execute(db);

const newcomers = (ctx, task) => sql`select user_id from ${recipientsOf(ctx, task.audience)} r
  except select user_id from assignments where task_id = ${task.id} and withdrawn_at is null`;

export const countNewcomers = async (ctx, task) =>
  (await firstOf(ctx.db, sql`select count(*) from (${newcomers(ctx, task)}) n`)).count;

/** Up to `limit` of the people whom a sweep of this kind concerns. */
export async function listConcerned(ctx, task, kind, limit) {
  const people = {
    send: () => sql`select user_id from ${recipientsOf(ctx, task.audience)} r`,
    add: () => newcomers(ctx, task),
    update: () => sql`select user_id from assignments where task_id = ${task.id} and done_at is null`,
  };
  return (await rowsOf(ctx.db, sql`${people[kind]()} limit ${limit}`)).map(({ userId }) => userId);
}

/** The id that ends the next `size` members after `after`, or null if fewer are left. */
export async function findRangeEnd({ db, orgId }, after, size) {
  const last = await firstOf(
    db,
    sql`select user_id from memberships where org_id = ${orgId} ${andIf(after, () => sql`user_id > ${after}`)}
        order by user_id offset ${size - 1} limit 1`,
  );
  return last?.userId ?? null;
}

export const listTimeZones = ({ db, orgId }) =>
  firstOf(
    db,
    sql`select time_zone as own, array(select distinct time_zone from groups
          where org_id = ${orgId} and time_zone is not null) as zones
        from organizations where id = ${orgId}`,
  );
