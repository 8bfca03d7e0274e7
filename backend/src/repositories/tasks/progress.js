import { sql } from 'kysely';
import { isPerLocation } from '#domain/tasks.js';
import { inScope } from '../members/people.js';
import { firstOf, rowsOf } from '../shared/sql.js';
import { locationInScope } from './locations.js';

const ALL = { everyone: true };

/** Whether the assignment under `alias` counts towards progress by itself, and not through its locations. */
export const countsByItself = (alias, perLocation) =>
  sql`(not ${perLocation} or ${sql.ref(`${alias}.counted`)} and ${sql.ref(`${alias}.location_ids`)} = '{}')`;

/** What progress counts: each recipient, or each location and each recipient who answers without one. */
function units(orgId, task, scope) {
  const people = sql`select a.location_ids, a.due_at, a.done_at from assignments a
    where a.task_id = ${task.id} and a.withdrawn_at is null and ${inScope(orgId, 'a.user_id', scope)}
      and ${countsByItself('a', sql.lit(isPerLocation(task)))}`;
  if (!isPerLocation(task)) return sql`(${people})`;
  return sql`(${people} union all select array[l.location_id], l.due_at, l.done_at from task_locations l
    where l.task_id = ${task.id} and ${locationInScope(scope)})`;
}

const tally = (clock) => sql`count(*) as assigned, count(done_at) as done,
  count(*) filter (where done_at > due_at) as late,
  count(*) filter (where done_at is null and due_at < ${clock}) as overdue`;

export const tallyTask = ({ db, orgId }, task, clock) =>
  firstOf(db, sql`select ${tally(clock)} from ${units(orgId, task, ALL)} u`);

/** One tally for each combination of locations, so that someone in two still counts once in a region. */
export const tallyByLocations = ({ db, orgId }, task, scope, clock) =>
  rowsOf(
    db,
    sql`select location_ids, ${tally(clock)} from ${units(orgId, task, scope)} u group by location_ids`,
  );

/** Each location under `groupId`, with the groups from there down to it. */
export const listLocationPaths = ({ db }, taskId, groupId) =>
  rowsOf(
    db,
    sql`select location_id, path[coalesce(array_position(path, ${groupId}::uuid), 0) + 1:]::text[] as below
        from task_locations where task_id = ${taskId} and (${groupId}::uuid is null or ${groupId} = any(path))`,
  );

/** For the SET of a task whose deadlines may have changed. */
export const lookForNextReminder = (now) =>
  sql`next_reminder_at = case when remind_before_minutes is not null then ${now}::timestamptz end`;

/** After assignments have changed in bulk. */
export const recountTask = ({ db, orgId, now }, task) =>
  sql`update tasks set (assigned_count, done_count) = (select count(*), count(done_at) from ${units(orgId, task, ALL)} u),
        ${lookForNextReminder(now)}
      where id = ${task.id}`.execute(db);
