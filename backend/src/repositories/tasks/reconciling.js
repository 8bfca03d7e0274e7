import { sql } from 'kysely';
import { andIf, rowsOf } from '../shared/sql.js';
import { dueInGroup, placed, rowsAmong, stepsTable } from './placements.js';
import { countsByItself, lookForNextReminder } from './progress.js';

/** How the assignments of step `s` differ from what they should be. `gain` is what that adds to the task's total. */
const differences = (ctx, who) => sql`
  select user_id, coalesce(p.location_ids, a.location_ids) as location_ids, coalesce(p.counted, a.counted) as counted,
    case when p.user_id is null then a.due_at else p.due_at end as due_at,
    case
      when a.user_id is null then case when s.adds then 'added' end
      when a.done_at is not null then null
      when a.withdrawn_at is not null then case when s.adds and p.user_id is not null then 'returned' end
      when p.user_id is null then 'withdrawn'
      when (p.due_at, p.counted) is distinct from (a.due_at, a.counted)
        or not (p.location_ids @> a.location_ids and p.location_ids <@ a.location_ids) then 'moved'
    end as kind,
    (p.user_id is not null and ${countsByItself('p', sql`s.per_location`)})::int
      - (a.user_id is not null and a.withdrawn_at is null and ${countsByItself('a', sql`s.per_location`)})::int as gain
  from (${placed(ctx, who)}) p
  full join ${rowsAmong(sql`(select * from assignments where task_id = s.task_id)`, who)} a using (user_id)`;

/**
 * Brings unfinished assignments in line with the roster: withdraws whoever left the audience, follows moves and
 * deadlines and, where a step `adds`, assigns whoever is missing. It looks at each step's people, or at a `range`.
 * Returns a row for each task that changed, and with `listsAdded` who came.
 */
export function reconcileAssignments(ctx, steps, { range, listsAdded }) {
  const { db, orgId, now } = ctx;
  const who = range ?? { userIds: sql`s.user_ids` };
  return rowsOf(
    db,
    sql`with steps as materialized (select * from ${stepsTable(steps)}),
        changes as materialized (
          select s.task_id, d.* from steps s, lateral (${differences(ctx, who)} offset 0) d where d.kind is not null),
        added as (
          insert into assignments (task_id, user_id, org_id, assigned_at, due_at, counted, location_ids)
          select task_id, user_id, ${orgId}, ${now}, due_at, counted, location_ids from changes where kind = 'added'),
        -- An upsert finds each row by its key, whatever the planner believes about a table that has just grown.
        updated as (
          insert into assignments (task_id, user_id, org_id, assigned_at, due_at, counted, location_ids, withdrawn_at)
          select task_id, user_id, ${orgId}, ${now}, due_at, counted, location_ids,
            case when kind = 'withdrawn' then ${now}::timestamptz end
          from changes where kind <> 'added'
          on conflict (task_id, user_id) do update set due_at = excluded.due_at, counted = excluded.counted,
            location_ids = excluded.location_ids, withdrawn_at = excluded.withdrawn_at),
        logged as (
          insert into task_events (org_id, task_id, kind, at, user_id)
          select ${orgId}, task_id, kind, ${now}, user_id from changes where kind in ('withdrawn', 'returned')),
        located as (
          insert into task_locations (task_id, location_id, org_id, path, due_at)
          select task_id, g.id, ${orgId}, g.path, ${dueInGroup}
          from (select distinct task_id, unnest(location_ids) as id from changes) reached
            join steps s using (task_id), lateral (select * from groups where id = reached.id offset 0) g
          on conflict do nothing returning task_id),
        totals as (
          select task_id, sum(gain) as gain, count(*) filter (where kind = 'located') as new_locations,
            coalesce(array_agg(user_id) filter (where ${listsAdded} and kind in ('added', 'returned')), '{}') as added_ids
          from (select task_id, user_id, kind, gain from changes
            union all select task_id, null, 'located', 0 from located) c group by task_id)
        -- ANY rules out a hash join, which would read every task.
        update tasks set ${lookForNextReminder(now)},
          assigned_count = assigned_count + gain + case when completion = 'onePerLocation' then new_locations else 0 end
        from totals where id = any(array[task_id]) returning task_id, added_ids`,
  );
}

/** Gives the outstanding locations their step's deadline: all, or those at or below a group. */
export const moveLocationDeadlines = ({ db }, steps, groupId) =>
  sql`update task_locations l set due_at = ${dueInGroup} from ${stepsTable(steps)}, groups g
      where l.task_id = s.task_id and l.done_at is null and g.id = l.location_id
        and l.due_at is distinct from ${dueInGroup} ${andIf(groupId, () => sql`${groupId} = any(l.path)`)}`.execute(
    db,
  );
