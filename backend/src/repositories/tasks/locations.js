import { sql } from 'kysely';
import { membersOf, personOf } from '../members/people.js';
import { anyOf, rowsOf, userIdsOf } from '../shared/sql.js';
import { unfinished } from './assignments.js';
import { rowsAmong } from './placements.js';

/** Whether the location aliased `l` lies in a scope from policies/people.js. */
export const locationInScope = (scope) =>
  scope.everyone ? sql`true` : sql`l.path && ${scope.groupIds}::uuid[]`;

export const findLocations = (ctx, taskId, ids) =>
  rowsOf(
    ctx.db,
    sql`select l.*, g.name, ${personOf(ctx, 'first.user_id')} as done_by
        from task_locations l join groups g on g.id = l.location_id, lateral (select l.answered_by[1] as user_id) first
        where l.task_id = ${taskId} and l.location_id = ${anyOf(ids)} order by g.sort_name, g.id`,
  );

export const answerForLocation = ({ db, now }, { taskId, locationId }, userId) =>
  sql`update task_locations set done_at = coalesce(done_at, ${now}), answered_by = answered_by || ${userId}::uuid
      where task_id = ${taskId} and location_id = ${locationId}`.execute(db);

/** Completes the assignments whose locations are all settled, among `who` or at `who.locationId`. Returns whose. */
export function settleAssignments({ db, orgId }, taskId, who) {
  const people = who.locationId ? { userIds: sql`array(${membersOf(orgId, [who.locationId])})` } : who;
  // An upsert finds each row by its key, where an update might read the whole task.
  return userIdsOf(
    db,
    sql`insert into assignments (task_id, user_id, org_id, assigned_at, counted, location_ids, done_at)
        select task_id, user_id, org_id, assigned_at, counted, location_ids, settled.at
        from ${rowsAmong(sql`(select * from assignments where task_id = ${taskId})`, people)} a, lateral (
          select max(l.done_at) as at from unnest(a.location_ids) id,
            lateral (select done_at from task_locations where task_id = ${taskId} and location_id = id offset 0) l
          having bool_and(l.done_at is not null)) settled
        where ${unfinished}
        on conflict (task_id, user_id) do update set done_at = excluded.done_at returning user_id`,
  );
}

/** Makes a location outstanding again for everyone who answers for it. Returns who that is. */
export function reopenLocation({ db, now }, { taskId, locationId }, reason) {
  return userIdsOf(
    db,
    sql`with reopened as (
          update task_locations set done_at = null, answered_by = '{}'
          where task_id = ${taskId} and location_id = ${locationId})
        update assignments set done_at = null, response_id = null, reopened_at = ${now}, reopen_reason = ${reason}
        where task_id = ${taskId} and ${locationId} = any(location_ids) and withdrawn_at is null returning user_id`,
  );
}

const runningAtOrBelow = (orgId, groupId) => sql`g.org_id = ${orgId} and ${groupId} = any(g.path)
  and l.location_id = g.id and (select status = 'sent' from tasks where id = l.task_id)`;

/** After a group has moved: the locations at or below it take their new place in every running task. */
export const followGroupMove = ({ db, orgId }, groupId) =>
  sql`update task_locations l set path = g.path from groups g where ${runningAtOrBelow(orgId, groupId)}`.execute(
    db,
  );

/** The running tasks with a local deadline that a location at or below the group has yet to meet. */
export async function listTaskIdsDueIn({ db, orgId }, groupId) {
  const rows = await rowsOf(
    db,
    sql`select distinct l.task_id from task_locations l, groups g where ${runningAtOrBelow(orgId, groupId)}
          and l.done_at is null and (select due_local is not null from tasks where id = l.task_id)`,
  );
  return rows.map(({ taskId }) => taskId);
}
