import { sql } from 'kysely';
import { ownedBy, readableBy } from '../items/access.js';
import { andIf, firstOf } from '../shared/sql.js';
import { headingColumns } from './forms.js';

const pinnedVersions = sql`select p.form_id, ${headingColumns}, v.fields
  from form_pins p join form_versions v using (form_id, version)`;

export const findPinnedVersion = ({ db }, taskId) =>
  firstOf(db, sql`${pinnedVersions} where p.task_id = ${taskId}`);

/** The newest version of the form in a task that the actor reads, or in that one task. */
export const findReadablePin = ({ db, actor }, formId, taskId) =>
  firstOf(
    db,
    sql`${pinnedVersions}
        where p.form_id = ${formId} ${andIf(taskId, () => sql`p.task_id = ${taskId}`)}
          and ${readableBy(actor, 'p.task_id')}
        order by p.version desc limit 1`,
  );

export const ownsTaskWithForm = async ({ db, actor }, formId) =>
  Boolean(
    await firstOf(
      db,
      sql`select 1 from form_pins p where p.form_id = ${formId} and ${ownedBy(actor, 'p.task_id')} limit 1`,
    ),
  );

export const savePin = ({ db, orgId }, taskId, { formId, version }) =>
  sql`with frozen as (
        update form_versions set frozen = true where form_id = ${formId} and version = ${version} and not frozen)
      insert into form_pins (task_id, org_id, form_id, version) values (${taskId}, ${orgId}, ${formId}, ${version})
      on conflict (task_id) do update set form_id = excluded.form_id, version = excluded.version`.execute(db);

export const deletePin = ({ db }, taskId) => db.deleteFrom('formPins').where('taskId', '=', taskId).execute();
