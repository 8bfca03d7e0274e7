import { sql } from 'kysely';
import { feedOf } from '../items/access.js';
import { inScope, isActive } from '../members/people.js';
import { andIf, firstOf, holdsWords, rowsOf } from '../shared/sql.js';

export const listPartners = ({ db, orgId, now }, { userId, q, after, limit }) =>
  rowsOf(
    db,
    sql`select m.user_id, m.display_name, m.avatar_url, m.sort_name, m.linked, m.access_ends_at, m.last_active_at,
          (select coalesce(json_agg(json_build_object('id', g.id, 'name', g.name) order by g.sort_name), '[]')
           from group_members gm join groups g on g.id = gm.group_id
           where gm.org_id = m.org_id and gm.user_id = m.user_id) as groups
        from memberships m where m.org_id = ${orgId} and m.role = 'partner' and ${isActive(now)}
          ${andIf(userId, () => sql`m.user_id = ${userId}`)}
          ${andIf(q, () => holdsWords(sql`m.sort_name`, q))}
          ${andIf(after, ([name, id]) => sql`(m.sort_name, m.user_id) > (${name}, ${id})`)}
        order by m.sort_name, m.user_id limit ${limit}`,
  );

/** Counts the very feeds that serve the actor. */
export const countReadableItems = (db, actor, kinds) =>
  firstOf(
    db,
    sql`select ${sql.join(kinds.map((kind) => sql`(select count(*) from ${feedOf(actor, { kind, limit: null })} f) as ${sql.id(kind)}`))}`,
  );

export async function countOthersInScope({ db, orgId, now }, userId, scope) {
  const { count } = await firstOf(
    db,
    sql`select count(*) from memberships m
        where m.org_id = ${orgId} and ${isActive(now)} and m.user_id <> ${userId} and ${inScope(orgId, 'm.user_id', scope)}`,
  );
  return count;
}
