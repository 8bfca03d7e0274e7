import { sql } from 'kysely';
import { feedOf } from '../items/access.js';
import { inScope, isActive } from '../members/people.js';
import { andIf, countForEach, holdsWords, json, rowsOf } from '../shared/sql.js';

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

/** Counts the very feeds that serve each actor. Maps a user's id to a count for each kind. */
export async function countReadableItems({ db, orgId }, actors, kinds) {
  const reader = { orgId, principals: sql`reader.principals` };
  const countOf = (kind) =>
    sql`(select count(*) from ${feedOf(reader, { kind, limit: null })} f) as ${sql.id(kind)}`;
  const readers = actors.map(({ userId: id, principals }) => ({ id, principals }));
  const rows = await rowsOf(
    db,
    sql`select reader.id, ${sql.join(kinds.map(countOf))}
        from jsonb_to_recordset(${json(readers)}) as reader (id uuid, principals uuid[])`,
  );
  return new Map(rows.map(({ id, ...counts }) => [id, counts]));
}

/** For each of the actors, how many other people lie in `scopeOf(actor)`. */
export const countOthersInScope = ({ db, orgId, now }, actors, scopeOf) =>
  countForEach(
    db,
    actors,
    (actor) => sql`select count(*) from memberships m where m.org_id = ${orgId} and ${isActive(now)}
      and m.user_id <> ${actor.userId} and ${inScope(orgId, 'm.user_id', scopeOf(actor))}`,
  );
