import { sql } from 'kysely';
import { personOf } from '../members/people.js';
import { anyOf, firstOf, rowsOf } from '../shared/sql.js';

export const insertEvent = ({ db, orgId, now, actor }, event) =>
  db
    .insertInto('taskEvents')
    .values({ orgId, at: now, actorId: actor?.userId ?? null, ...event })
    .execute();

/** The latest reminder by a manager that reached all of these groups, or everyone if they are null. */
export const findLastReminder = ({ db }, taskId, groupIds) =>
  firstOf(
    db,
    sql`select at from task_events where task_id = ${taskId} and user_id is null and actor_id is not null
          and (group_ids is null or group_ids @> ${groupIds}::uuid[])
        order by at desc limit 1`,
  );

/** What happened to a person's assignment and to `locationIds`, with the reminders that were meant for them. */
export function listEvents(ctx, { taskId, userId, dueAt }, locationIds) {
  const ofTask = sql`select * from task_events where task_id = ${taskId}`;
  return rowsOf(
    ctx.db,
    sql`select e.*, ${personOf(ctx, 'e.actor_id')} as actor,
          (select name from groups where id = e.location_id) as location_name
        from (
          ${ofTask} and user_id = ${userId} and location_id is null
          union all ${ofTask} and location_id = ${anyOf(locationIds)}
          union all ${ofTask} and user_id is null and actor_id is distinct from ${userId}
            and (deadlines is null or ${dueAt} = any(deadlines))
            and (group_ids is null or group_ids && array(
              select group_id from group_members where org_id = ${ctx.orgId} and user_id = ${userId}))) e
        order by e.at, e.kind`,
  );
}

const aboutPerson = (orgId, userId) => sql`user_id = ${userId}
  and task_id in (select task_id from assignments where org_id = ${orgId} and user_id = ${userId})`;

export const listEventsAbout = ({ db, orgId }, userId) =>
  rowsOf(
    db,
    sql`select task_id, kind, at, device_at, location_id, checked_ids, response_id, reason
        from task_events where ${aboutPerson(orgId, userId)} order by at`,
  );

/** A reason for reopening is free text about someone's work, and may name them. Colleagues hold copies of it. */
export const eraseReasonsAbout = ({ db, orgId }, userId) =>
  sql`with erased as (
        update task_events set reason = null where ${aboutPerson(orgId, userId)} and reason is not null
        returning task_id, at)
      update assignments a set reopen_reason = null from erased
      where a.task_id = erased.task_id and a.reopened_at = erased.at`.execute(db);
