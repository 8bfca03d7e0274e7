import { sql } from 'kysely';
import { andIf, firstOf, rowsOf } from '../shared/sql.js';
import { selected } from './responses.js';

export const countByVersion = (ctx, selection) =>
  rowsOf(
    ctx.db,
    sql`select r.form_version as version, count(*) from form_responses r where ${selected(ctx, selection)}
        group by 1 order by 1 desc`,
  );

/** All responses to the task, or all that were sent without one. */
export const countResponses = async ({ db }, { formId, taskId }) =>
  (
    await firstOf(
      db,
      sql`select count(*) from form_responses where form_id = ${formId}
          ${andIf(taskId, () => sql`task_id = ${taskId}`)} ${andIf(!taskId, () => sql`task_id is null`)}`,
    )
  ).count;

/** How often each `answer` was given to each of the fields. A multiple choice counts as one answer. */
export const countAnswers = (ctx, selection, fieldIds) =>
  rowsOf(
    ctx.db,
    sql`select field_id, r.answers -> field_id as answer, count(*)
        from form_responses r, unnest(${fieldIds}::text[]) field_id
        where ${selected(ctx, selection)} and r.answers -> field_id is not null
        group by 1, 2`,
  );
