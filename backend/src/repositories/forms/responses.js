import { sql } from 'kysely';
import { ownedBy, readableBy } from '../items/access.js';
import { inScope, personOf } from '../members/people.js';
import { andIf, anyOf, firstOf, json, rowsOf } from '../shared/sql.js';

/** Whether the response aliased `r` lies in a `reach` from policies/forms.js. */
function inReach({ orgId, actor }, { everything, followsUp, ownsNone }) {
  if (everything) return sql`true`;
  const own = sql`r.user_id = ${actor.userId}`;
  if (!followsUp) return own;
  const followed = sql`(${inScope(orgId, 'r.user_id', followsUp)} and (${own} or case when r.task_id is null
    then ${readableBy(actor, 'r.form_id')} else ${readableBy(actor, 'r.task_id')} end))`;
  // Without the other ways in, the search can start from the manager's own people.
  return ownsNone
    ? followed
    : sql`(${ownedBy(actor, 'r.form_id')} or ${ownedBy(actor, 'r.task_id')} or ${followed})`;
}

/** A selection is `{ formId, taskId, version, reach }`. */
export const selected = (ctx, { formId, taskId, version, reach }) => sql`r.form_id = ${formId}
  ${andIf(taskId, () => sql`r.task_id = ${taskId}`)} ${andIf(version, () => sql`r.form_version = ${version}`)}
  and ${inReach(ctx, reach)}`;

// A form's owners read every response to it, and learn nothing of a task that is not for them.
const responseColumns = (ctx) => sql`r.id, r.form_id, r.form_version, r.user_id, r.answers,
  case when r.task_id is not null and (select ${readableBy(ctx.actor, 'r.task_id')}) then r.task_id end as task_id,
  r.submitted_at, r.filled_at, ${personOf(ctx, 'r.user_id')} as person,
  array(select (select name from groups where id = g.group_id) from group_members g
    where g.org_id = r.org_id and g.user_id = r.user_id
      and (select kind from groups where id = g.group_id) = 'location' order by 1) as locations`;

export const insertResponse = ({ db, orgId, now }, response) =>
  db
    .insertInto('formResponses')
    .values({ ...response, orgId, answers: json(response.answers), submittedAt: now })
    .execute();

export const findResponse = (ctx, id, reach) =>
  firstOf(
    ctx.db,
    sql`select ${responseColumns(ctx)} from form_responses r where r.id = ${id} and ${inReach(ctx, reach)}`,
  );

export const anyResponseInReach = async (ctx, ids, reach) =>
  Boolean(
    await firstOf(
      ctx.db,
      sql`select 1 from form_responses r where r.id = ${anyOf(ids)} and ${inReach(ctx, reach)} limit 1`,
    ),
  );

export const listResponseRows = (ctx, selection, { before, limit }) =>
  rowsOf(
    ctx.db,
    sql`select ${responseColumns(ctx)} from (
          select * from form_responses r where ${selected(ctx, selection)}
            ${andIf(before, ([time, id]) => sql`(r.submitted_at, r.id) < (${time}, ${id})`)}
          order by r.submitted_at desc, r.id desc limit ${limit}) r
        order by r.submitted_at desc, r.id desc`,
  );

export const listResponsesOf = ({ db, orgId }, userId) =>
  rowsOf(
    db,
    sql`select r.id, r.form_id, r.form_version, r.task_id, r.answers, r.submitted_at, r.filled_at, v.title, v.fields
        from form_responses r join form_versions v on v.form_id = r.form_id and v.version = r.form_version
        where r.org_id = ${orgId} and r.user_id = ${userId} order by r.submitted_at`,
  );

export const replaceAnswers = ({ db }, id, answers) =>
  db
    .updateTable('formResponses')
    .set({ answers: json(answers) })
    .where('id', '=', id)
    .execute();
