import { sql } from 'kysely';
import { andIf, anyOf, firstOf, rowsOf } from '../shared/sql.js';
import { isActive, isPlaced } from './people.js';

const activeMemberships = (userId, now) => sql`
  select m.org_id, m.user_id, m.role, m.language, m.last_active_at,
    least(m.access_ends_at, placed.ends_at) as access_ends_at,
    coalesce(placed.group_ids, '[]') as group_ids, coalesce(placed.reach_ids, '[]') as reach_ids,
    o.name as org_name, o.default_language, o.time_zone, o.read_tracking, o.members_post_to_all
  from memberships m join organizations o on o.id = m.org_id,
    lateral (select json_agg(group_id) filter (where direct) as group_ids, json_agg(group_id) as reach_ids,
        min(ends_at) as ends_at
      from group_members where org_id = m.org_id and user_id = m.user_id and ${isPlaced(now)}) placed
  where m.user_id = ${userId} and ${isActive(now)}`;

export const findActiveMembership = ({ db, orgId, now }, userId) =>
  firstOf(db, sql`${activeMemberships(userId, now)} and m.org_id = ${orgId}`);

export const findActiveMemberships = ({ db, orgId, now }, userIds) =>
  rowsOf(db, sql`${activeMemberships(anyOf(userIds), now)} and m.org_id = ${orgId}`);

const SESSION_USER = sql`s.user_id`;
const ANYWHERE = sql``;

/** Joins the sign-in `s` to each active `membership` of its person, or to one row of nulls. */
const joinMemberships = (now, narrowing = ANYWHERE) =>
  sql`left join lateral (${activeMemberships(SESSION_USER, now)} ${narrowing} offset 0) membership on true`;

/**
 * For each sign-in, in their order: nothing if it has ended, and a row without a role if it has no access to the
 * organization. Behind a subquery the planner cannot see the array, so it keeps one plan for any length.
 */
export async function findSessionMemberships({ db, orgId, now }, sessionIds) {
  const rows = await rowsOf(
    db,
    sql`select s.id as session_id, membership.* from unnest((select ${sessionIds}::uuid[])) asked,
          lateral (select id, user_id from sessions where id = asked offset 0) s
        ${joinMemberships(now, sql`and m.org_id = ${orgId}`)}`,
  );
  return sessionIds.map((id) => rows.find(({ sessionId }) => sessionId === id));
}

export const listActiveMemberships = ({ db, now }, userId, { after, limit = null } = {}) =>
  rowsOf(
    db,
    sql`${activeMemberships(userId, now)} ${andIf(after, ([orgId]) => sql`m.org_id > ${orgId}`)}
        order by m.org_id limit ${limit}`,
  );

/** A row for each active membership of each sign-in, or one without a role. None for a sign-in that has ended. */
export const listSessionMemberships = ({ db, now }, sessionIds) =>
  rowsOf(
    db,
    sql`select s.id as session_id, u.language as user_language, membership.*
        from sessions s join users u on u.id = s.user_id
        ${joinMemberships(now)}
        where s.id = ${anyOf(sessionIds)}`,
  );
