import { sql } from 'kysely';
import { foldText } from '#domain/text.js';
import { andIf, anyOf, firstOf, holdsWords, rowsOf } from '../shared/sql.js';
import { isActive } from './people.js';

export const findGroups = ({ db, orgId }, ids) =>
  rowsOf(db, sql`select * from groups where org_id = ${orgId} and id = ${anyOf(ids)}`);

export const listGroups = ({ db, orgId, now }, { ids, q, kind, parentId, includeArchived, after, limit }) =>
  rowsOf(
    db,
    sql`select g.*,
          (select count(*) from groups c where c.parent_id = g.id and not c.archived) as child_count,
          (select count(*) from group_members gm where gm.org_id = ${orgId} and gm.group_id = g.id and not exists (
            select from memberships m where m.org_id = ${orgId} and m.user_id = gm.user_id and not ${isActive(now)}))
            as member_count
        from groups g where g.org_id = ${orgId}
          ${andIf(!includeArchived, () => sql`not g.archived`)}
          ${andIf(ids, () => sql`g.id = ${anyOf(ids)}`)}
          ${andIf(q, () => holdsWords(sql`g.sort_name`, q))}
          ${andIf(kind, () => sql`g.kind = ${kind}`)}
          ${andIf(parentId, () => sql`g.parent_id = ${parentId}`)}
          ${andIf(after, ([name, id]) => sql`(g.sort_name, g.id) > (${name}, ${id})`)}
        order by g.sort_name, g.id limit ${limit}`,
  );

/** All of an organization's groups in few bytes each, for a client that shows them as a tree. */
export const listGroupTree = ({ db, orgId }, ids) =>
  rowsOf(
    db,
    sql`select id, name, kind, parent_id, time_zone, archived from groups
        where org_id = ${orgId} ${andIf(ids, () => sql`id = ${anyOf(ids)}`)} order by sort_name, id`,
  );

/** What has to be known before a group is made, renamed, moved or archived. */
export const surveyGroups = ({ db, orgId }, { id, name, parentId }) =>
  firstOf(
    db,
    sql`select count(*) as total,
          count(*) filter (where parent_id = ${id} and not archived) as children,
          count(*) filter (where id <> ${id} and not archived and lower(name) = lower(${name})
            and parent_id is not distinct from ${parentId}) as namesakes,
          coalesce(max(cardinality(path) - array_position(path, ${id})), 0) as levels_below
        from groups where org_id = ${orgId}`,
  );

/** Stores a group and works out path and inherited time zone for it and all that lie below it. */
export async function saveGroup({ db, orgId }, { id, name, kind, parentId, timeZone, archived }) {
  const settings = { name, sortName: foldText(name), parentId, timeZone, archived };
  await db
    .insertInto('groups')
    .values({ id, orgId, kind, path: [id], ...settings })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(settings))
    .execute();
  await sql`with recursive placed as (
      select g.id, coalesce(p.path, '{}') || g.id as path, coalesce(g.time_zone, p.inherited_time_zone) as zone
      from groups g left join groups p on p.id = g.parent_id where g.id = ${id}
      union all
      select g.id, p.path || g.id, coalesce(g.time_zone, p.zone) from groups g join placed p on g.parent_id = p.id)
    update groups g set path = placed.path, inherited_time_zone = placed.zone
    from placed where g.id = placed.id`.execute(db);
}
