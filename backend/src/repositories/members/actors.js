import { sql } from 'kysely';
import { andIf, firstOf, rowsOf } from '../shared/sql.js';
import { isActive } from './people.js';

/** The groups that the membership aliased `m` was put in. */
export const directGroupIds = sql`array(select group_id from group_members g
  where g.org_id = m.org_id and g.user_id = m.user_id and g.direct order by group_id)`;

const activeMemberships = (userId, now) => sql`
  select m.org_id, m.user_id, m.role, m.language, m.access_ends_at, ${directGroupIds} as group_ids,
    array(select group_id from group_members g where g.org_id = m.org_id and g.user_id = m.user_id) as reach_ids,
    o.name as org_name, o.default_language, o.time_zone, o.read_tracking, o.members_post_to_all
  from memberships m join organizations o on o.id = m.org_id
  where m.user_id = ${userId} and ${isActive(now)}`;

export const findActiveMembership = ({ db, orgId, now }, userId) =>
  firstOf(db, sql`${activeMemberships(userId, now)} and m.org_id = ${orgId}`);

/** No row if the sign-in has ended, and a row without a role if it has no access to the organization. */
export const findSessionMembership = ({ db, orgId, now }, { userId, sessionId }) =>
  firstOf(
    db,
    sql`select membership.* from sessions s
        left join (${activeMemberships(userId, now)} and m.org_id = ${orgId}) membership on true
        where s.id = ${sessionId}`,
  );

export const listActiveMemberships = ({ db, now }, userId, { after, limit = null } = {}) =>
  rowsOf(
    db,
    sql`${activeMemberships(userId, now)} ${andIf(after, ([orgId]) => sql`m.org_id > ${orgId}`)}
        order by m.org_id limit ${limit}`,
  );
