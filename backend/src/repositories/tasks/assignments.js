import { sql } from 'kysely';
import { pageByName } from '../members/pages.js';
import { inGroups, inScope, personJson } from '../members/people.js';
import { andIf, anyOf, firstOf, plannedAnew, rowsOf, userIdsOf } from '../shared/sql.js';

export const unfinished = sql`a.done_at is null and a.withdrawn_at is null`;

export const findAssignment = ({ db }, taskId, userId) =>
  firstOf(db, sql`select * from assignments where task_id = ${taskId} and user_id = ${userId}`);

export const updateAssignment = ({ db }, { taskId, userId }, changes) =>
  db
    .updateTable('assignments')
    .set(changes)
    .where('taskId', '=', taskId)
    .where('userId', '=', userId)
    .returningAll()
    .executeTakeFirst();

const inState = (state, clock) =>
  ({
    open: sql`${unfinished} and a.counted and (a.due_at is null or a.due_at >= ${clock})`,
    overdue: sql`${unfinished} and a.due_at < ${clock}`,
    pending: sql`${unfinished} and a.counted`,
    done: sql`a.done_at is not null and a.counted`,
    withdrawn: sql`a.withdrawn_at is not null`,
  })[state];

/** Assignments within a scope, by name, each with its person and the names of its locations. */
export function listAssignees({ db, orgId, now }, taskId, filters) {
  const { scope, state, clock, userId, locationId, withoutLocation, after, limit } = filters;
  const wanted = sql`(select a.user_id ${plannedAnew} from assignments a
    where a.task_id = ${taskId} and ${inScope(orgId, 'a.user_id', scope)}
      ${andIf(state, () => inState(state, clock))}
      ${andIf(userId, () => sql`a.user_id = ${userId}`)}
      ${andIf(locationId, () => sql`${locationId} = any(a.location_ids)`)}
      ${andIf(withoutLocation, () => sql`a.location_ids = '{}' and a.counted`)})`;
  return rowsOf(
    db,
    sql`select a.*, m.sort_name, ${personJson(now)} as person,
          array(select name from groups where id = any(a.location_ids) order by sort_name) as location_names,
          (select count(*) > 0 from task_locations l where l.task_id = a.task_id
            and l.location_id = any(a.location_ids) and a.user_id = any(l.answered_by)) as answered_for_location
        from ${pageByName(orgId, wanted, { after, limit })} m,
          lateral (select * from assignments where task_id = ${taskId} and user_id = m.user_id offset 0) a
        order by m.sort_name, m.user_id`,
  );
}

const reminded = (orgId, { taskId, actorId, groupIds, deadlines }) => sql`
  from assignments a where a.task_id = ${taskId} and ${unfinished} and a.counted
    ${andIf(actorId, () => sql`a.user_id <> ${actorId}`)}
    ${andIf(groupIds, () => inGroups(orgId, 'a.user_id', groupIds))}
    ${andIf(deadlines, () => sql`a.due_at = any(${deadlines}::timestamptz[])`)}`;

export const countReminded = async ({ db, orgId }, reminder) =>
  (await firstOf(db, sql`select count(*) ${reminded(orgId, reminder)}`)).count;

export const listReminded = ({ db, orgId }, reminder, { after, limit }) =>
  userIdsOf(
    db,
    sql`select a.user_id ${reminded(orgId, reminder)} ${andIf(after, () => sql`a.user_id > ${after}`)}
        order by a.user_id limit ${limit}`,
  );

/** Deadlines ahead that nobody was reminded of. One that was already near at sending needs no reminder. */
export async function listUnremindedDeadlines({ db, now }, task) {
  const rows = await rowsOf(
    db,
    sql`select a.due_at from assignments a
        where a.task_id = ${task.id} and ${unfinished} and a.due_at > ${now}
          and a.assigned_at < a.due_at - make_interval(mins => ${task.remindBeforeMinutes})
        except select unnest(deadlines) from task_events where task_id = ${task.id} and user_id is null
        order by 1`,
  );
  return rows.map(({ dueAt }) => dueAt);
}

/** The managers among a task's recipients who follow this person up. */
export const listManagersOver = ({ db, orgId }, taskId, userId) =>
  userIdsOf(
    db,
    sql`select distinct lead.user_id from group_members own
        join group_members lead on lead.org_id = ${orgId} and lead.group_id = own.group_id and lead.direct
        where own.org_id = ${orgId} and own.user_id = ${userId}
          and (select role in ('manager', 'admin') from memberships where org_id = ${orgId} and user_id = lead.user_id)
          and (select withdrawn_at is null from assignments where task_id = ${taskId} and user_id = lead.user_id)`,
  );

export const listAssignmentsOf = ({ db, orgId }, userId) =>
  rowsOf(
    db,
    sql`select a.task_id, t.title, a.assigned_at, a.due_at, a.done_at, a.withdrawn_at, a.checked_ids, a.response_id,
          a.reopened_at, a.reopen_reason
        from assignments a join tasks t on t.id = a.task_id
        where a.org_id = ${orgId} and a.user_id = ${userId} order by a.task_id`,
  );

export const listUnfinished = ({ db }, taskId, userIds) =>
  userIdsOf(
    db,
    sql`select a.user_id from assignments a
        where a.task_id = ${taskId} and a.user_id = ${anyOf(userIds)} and ${unfinished}`,
  );
