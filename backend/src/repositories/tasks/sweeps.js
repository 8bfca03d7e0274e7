import { sql } from 'kysely';
import { recipientsOf } from '../audiences/recipients.js';
import { andIf, anyOf, firstOf, rowsOf, userIdsOf } from '../shared/sql.js';

const newcomers = (ctx, task) => sql`select user_id from ${recipientsOf(ctx, task.audience)} r
  except select user_id from assignments where task_id = ${task.id} and withdrawn_at is null`;

export const countNewcomers = async (ctx, task) =>
  (await firstOf(ctx.db, sql`select count(*) from (${newcomers(ctx, task)}) n`)).count;

/** The next of those who have not completed the task, in order of their ids. */
export const listUndone = ({ db }, task, { after, limit }) =>
  userIdsOf(
    db,
    sql`select user_id from assignments where task_id = ${task.id} and done_at is null
          ${andIf(after, () => sql`user_id > ${after}`)}
        order by user_id limit ${limit}`,
  );

/** Up to `limit` of the people whom a sweep of this kind concerns. */
export function listConcerned(ctx, task, kind, limit) {
  if (kind === 'update') return listUndone(ctx, task, { limit });
  const people =
    kind === 'add' ? newcomers(ctx, task) : sql`select user_id from ${recipientsOf(ctx, task.audience)} r`;
  return userIdsOf(ctx.db, sql`${people} limit ${limit}`);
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

/**
 * The running tasks that a change to these people may touch, each with the `userIds` that it concerns: those who still
 * have it to do and, if it adds newcomers by itself, those whom its audience names.
 */
export const listTasksTouching = ({ db, orgId }, userIds) =>
  rowsOf(
    db,
    sql`select task_id as id, json_agg(user_id) as user_ids from (
          select task_id, user_id from assignments a
          where org_id = ${orgId} and user_id = ${anyOf(userIds)} and done_at is null and withdrawn_at is null
            and (select status = 'sent' from tasks where id = a.task_id)
          union
          select t.id, unnest(p.user_ids) from tasks t,
            lateral (select principal_id from audience_rows where item_id = t.id and not is_owner offset 0) a
            join (
              select group_id, array_agg(user_id) from group_members
              where org_id = ${orgId} and user_id = ${anyOf(userIds)} group by group_id
              union all select id, array[id] from unnest(${userIds}::uuid[]) id
              union all select ${orgId}, ${userIds}) p (principal_id, user_ids) using (principal_id)
          where t.org_id = ${orgId} and t.status = 'sent' and t.auto_add) concerned
        group by task_id`,
  );

/** Has the next round of scheduled work move the local deadlines that people still have to meet. */
export const sweepLocalDeadlines = ({ db, orgId }) =>
  rowsOf(
    db,
    sql`update tasks set sweep = coalesce(sweep, 'update'), sweep_after = null
        where org_id = ${orgId} and status = 'sent' and due_local is not null and done_count < assigned_count
        returning id, org_id`,
  );

export const listTimeZones = ({ db, orgId }) =>
  firstOf(
    db,
    sql`select time_zone as own, array(select distinct time_zone from groups
          where org_id = ${orgId} and time_zone is not null) as zones
        from organizations where id = ${orgId}`,
  );
