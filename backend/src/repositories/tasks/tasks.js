import { sql } from 'kysely';
import { readableBy } from '../items/access.js';
import { exportedWithAuthor } from '../items/authored.js';
import { hasActiveSteward, itemColumns } from '../items/items.js';
import { andIf, anyOf, firstOf, json, rowsOf } from '../shared/sql.js';

const JSON_COLUMNS = ['checklist', 'translations', 'attachments', 'repeat'];

const toColumns = (values) =>
  Object.fromEntries(
    Object.entries(values).map(([name, value]) => [
      name,
      JSON_COLUMNS.includes(name) && value ? json(value) : value,
    ]),
  );

export const insertTask = ({ db, orgId }, values) =>
  db
    .insertInto('tasks')
    .values({ orgId, ...toColumns(values) })
    .execute();

export const updateTask = ({ db }, id, changes) =>
  db.updateTable('tasks').set(toColumns(changes)).where('id', '=', id).execute();

const find = (ctx, id, { lock, reader }) =>
  firstOf(
    ctx.db,
    sql`select t.*, ${itemColumns(ctx)} from tasks t join items i on i.id = t.id
        where t.org_id = ${ctx.orgId} and t.id = ${id} ${andIf(reader, () => readableBy(reader, 't.id'))}
        ${lock ? sql`for no key update of t, i` : sql``}`,
  );

export const findReadableTask = (ctx, id, { lock } = {}) => find(ctx, id, { lock, reader: ctx.actor });

/** Whatever its audience: for jobs and hooks. */
export const lockTask = (ctx, id) => find(ctx, id, { lock: true });

/** Those of the tasks that are still running, locked in one order for all. */
export const lockRunningTasks = (ctx, ids) =>
  rowsOf(
    ctx.db,
    sql`select t.completion, t.due_at, t.due_local, t.auto_add, t.done_count, ${itemColumns(ctx)}
        from tasks t join items i on i.id = t.id
        where t.org_id = ${ctx.orgId} and t.id = ${anyOf(ids)} and t.status = 'sent'
        order by t.id for no key update of t, i`,
  );

export const addToDoneCount = ({ db }, id, change) =>
  sql`update tasks set done_count = done_count + ${change} where id = ${id}`.execute(db);

export const listRunningSeries = ({ db, orgId }) =>
  rowsOf(
    db,
    sql`select id, repeat, send_at, next_run_at from tasks
        where org_id = ${orgId} and next_run_at is not null and repeat is not null order by id for no key update`,
  );

/** Across organizations: what is due to be sent, to be swept on or to be reminded of. */
export const listDueWork = ({ db, now }) =>
  rowsOf(
    db,
    sql`select t.id, t.org_id, 'run' as work from tasks t join items i on i.id = t.id
        where t.next_run_at <= ${now} and ${hasActiveSteward(now)}
        union all select id, org_id, 'sweep' from tasks where sweep is not null
        union all select t.id, t.org_id, 'remind' from tasks t join items i on i.id = t.id
        where t.next_reminder_at <= ${now} and ${hasActiveSteward(now)}`,
  );

export const listTasksBy = (ctx, userId) =>
  rowsOf(
    ctx.db,
    sql`select t.id, t.status, t.language, t.title, t.description, t.checklist, t.translations, t.attachments,
          t.due_at, t.due_local, i.created_at
        from items i join tasks t on t.id = i.id where ${exportedWithAuthor(ctx, userId)} order by t.id`,
  );
