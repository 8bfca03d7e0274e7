import { sql } from 'kysely';
import { addressedTo, feedOf, ownedBy } from '../items/access.js';
import { exportedWithAuthor } from '../items/authored.js';
import { itemColumns } from '../items/items.js';
import { firstOf, json, rowsOf } from '../shared/sql.js';

export const headingColumns = sql`v.version, v.title, v.description, v.language, v.translations`;

const formColumns = ({ actor }) => sql`f.status, f.updated_at, ${headingColumns}, v.field_count,
  (select max(submitted_at) from form_responses where user_id = ${actor.userId} and form_id = f.id and task_id is null)
    as responded_at,
  exists (select from form_pins where form_id = f.id) as in_tasks,
  case when ${ownedBy(actor, 'f.id')} then (select count(*) from form_responses where form_id = f.id) end
    as response_count`;

const withCurrentVersion = sql`forms f join form_versions v on v.form_id = f.id and v.version = f.version`;

export const findFormDetails = (ctx, id) =>
  firstOf(ctx.db, sql`select ${formColumns(ctx)}, v.fields from ${withCurrentVersion} where f.id = ${id}`);

export const findCurrentVersion = ({ db }, id) =>
  firstOf(
    db,
    sql`select f.status, ${headingColumns}, v.fields, v.frozen, v.published from ${withCurrentVersion} where f.id = ${id}`,
  );

export const findVersions = ({ db }, formId, versions) =>
  rowsOf(
    db,
    sql`select ${headingColumns}, v.fields, v.published from form_versions v
        where v.form_id = ${formId} and v.version = any(${versions}::integer[]) order by v.version desc`,
  );

export function listFormRows(ctx, { as, statuses, before, limit }) {
  const where = statuses && sql`(select status from forms where id = a.item_id) = any(${statuses}::text[])`;
  return rowsOf(
    ctx.db,
    sql`select ${itemColumns(ctx)}, ${formColumns(ctx)}, ${addressedTo(ctx.actor, 'i.id')} as in_audience, feed.listed_at
        from ${feedOf(ctx.actor, { kind: 'form', as, before, limit, where })} feed
        join items i on i.id = feed.item_id join (${withCurrentVersion}) on f.id = i.id
        order by feed.listed_at desc, feed.item_id desc`,
  );
}

/** Writes a form and its current version. The content of a frozen version must be passed as it was. */
export const saveForm = ({ db, orgId, now }, form) =>
  sql`with form as (
        insert into forms (id, org_id, status, version, updated_at)
        values (${form.id}, ${orgId}, ${form.status}, ${form.version}, ${now})
        on conflict (id) do update set (status, version, updated_at) = (excluded.status, excluded.version, ${now}))
      insert into form_versions
        (org_id, form_id, version, title, description, language, translations, fields, frozen, published)
      values (${orgId}, ${form.id}, ${form.version}, ${form.title}, ${form.description}, ${form.language},
        ${json(form.translations)}, ${json(form.fields)}, ${form.frozen}, ${form.published})
      on conflict (form_id, version) do update
      set (title, description, language, translations, fields, frozen, published) = (excluded.title,
        excluded.description, excluded.language, excluded.translations, excluded.fields, excluded.frozen,
        excluded.published)`.execute(db);

export const listFormsBy = (ctx, authorId) =>
  rowsOf(
    ctx.db,
    sql`select f.id, f.status, ${headingColumns}, v.fields, i.created_at
        from items i join (${withCurrentVersion}) on f.id = i.id
        where ${exportedWithAuthor(ctx, authorId)} order by i.created_at`,
  );
