import { sql } from 'kysely';
import { foldText } from '#domain/text.js';
import { isActive } from '../members/people.js';
import { json, rowsOf } from '../shared/sql.js';

/**
 * The members and open invites that have one of these addresses. Each row is looked up among an object's keys: with
 * `= any(…)` and the statistics from before an import, the planner compared every row with every address.
 */
export function listAddressed({ db, orgId, now }, emails) {
  const given = json(Object.fromEntries(emails.map((email) => [email, null])));
  return rowsOf(
    db,
    sql`select m.email, m.user_id, m.role, not ${isActive(now)} as deactivated,
          array(select group_id from group_members g
            where g.org_id = m.org_id and g.user_id = m.user_id and g.direct and not g.linked) as group_ids,
          null as display_name, null as language, m.access_ends_at
        from memberships m where m.org_id = ${orgId} and ${given} ? m.email
        union all
        select email, null, role, false, group_ids, display_name, language, access_ends_at
        from invites where org_id = ${orgId} and ${given} ? email`,
  );
}

export const insertTopLevelGroups = ({ db, orgId }, groups) =>
  sql`insert into groups (id, org_id, name, sort_name, kind, path)
      select id, ${orgId}, name, sort_name, kind, array[id]
      from unnest(${groups.map(({ id }) => id)}::uuid[], ${groups.map(({ name }) => name)}::text[],
        ${groups.map(({ name }) => foldText(name))}::text[], ${groups.map(({ kind }) => kind)}::text[])
        as g (id, name, sort_name, kind)`.execute(db);

export const updateRoles = ({ db, orgId }, members) =>
  sql`update memberships m
      set role = given.role, access_ends_at = case when given.role = 'partner' then m.access_ends_at end
      from unnest(${members.map(({ userId }) => userId)}::uuid[], ${members.map(({ role }) => role)}::text[])
        as given (user_id, role)
      where m.org_id = ${orgId} and m.user_id = given.user_id and m.role <> given.role`.execute(db);
