import { sql } from 'kysely';
import { isPerLocation } from '#domain/tasks.js';
import { inScope, personOf } from '../members/people.js';
import { andIf, rowsOf } from '../shared/sql.js';
import { locationInScope } from './locations.js';
import { countsByItself } from './progress.js';

/** The answers and reopenings that meet `condition`, oldest first. */
const eventsWhere = (ctx, taskId, condition) => sql`(
  select json_agg(json_build_object('kind', e.kind, 'at', e.at, 'deviceAt', e.device_at, 'checkedIds', e.checked_ids,
    'reason', e.reason, 'person', ${personOf(ctx, 'e.user_id')},
    'answers', (select answers from form_responses where id = e.response_id)) order by e.at, e.kind)
  from task_events e where e.task_id = ${taskId} and ${condition} and e.kind in ('done', 'extra', 'reopened'))`;

/** The names of each of a task's locations, and of the groups above it. */
export const listLocationNames = ({ db }, taskId) =>
  rowsOf(
    db,
    sql`select l.location_id, array(select (select name from groups where id = step.id)
          from unnest(l.path) with ordinality step (id, depth) order by depth) as names
        from task_locations l where l.task_id = ${taskId}`,
  );

export const listLocationEvidence = (ctx, task, { scope, after, limit }) =>
  rowsOf(
    ctx.db,
    sql`select l.location_id as id, array[l.location_id] as location_ids, l.due_at, l.done_at,
          ${eventsWhere(ctx, task.id, sql`e.location_id = l.location_id`)} as events
        from task_locations l where l.task_id = ${task.id} and ${locationInScope(scope)}
          ${andIf(after, ([id]) => sql`l.location_id > ${id}`)}
        order by l.location_id limit ${limit}`,
  );

/** Those who answer for themselves, withdrawn ones included. */
export const listPersonEvidence = (ctx, task, { scope, after, limit }) =>
  rowsOf(
    ctx.db,
    sql`select a.user_id as id, a.location_ids, a.due_at, a.done_at, a.withdrawn_at,
          ${personOf(ctx, 'a.user_id')} as person,
          case when a.done_at is not null or a.reopened_at is not null
            then ${eventsWhere(ctx, task.id, sql`e.user_id = a.user_id and e.location_id is null`)} end as events
        from assignments a where a.task_id = ${task.id} and ${inScope(ctx.orgId, 'a.user_id', scope)}
          and ${countsByItself('a', sql.lit(isPerLocation(task)))}
          ${andIf(after, ([id]) => sql`a.user_id > ${id}`)}
        order by a.user_id limit ${limit}`,
  );
