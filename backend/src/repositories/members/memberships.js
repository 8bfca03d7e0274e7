import { sql } from 'kysely';
import { andIf, anyOf, firstOf, holdsWords, rowsOf, userIdsOf } from '../shared/sql.js';

import { inGroups, isActive } from './people.js';

const status = (now) => sql`case when ${isActive(now)} then 'active' else 'deactivated' end`;

const groupIds = (condition) => sql`array(select group_id from group_members g
  where g.org_id = m.org_id and g.user_id = m.user_id and ${condition} order by group_id)`;

// Someone whom a link offers is no member until the host approves.
const members = ({ orgId, now }) => sql`
  select m.user_id as key, m.sort_name, m.user_id, null::uuid as invite_id, m.email, m.display_name, m.avatar_url,
    m.role, ${groupIds(sql`g.direct`)} as group_ids, ${status(now)} as status, m.joined_at,
    null::timestamptz as invited_at, m.access_ends_at, m.linked, ${groupIds(sql`g.linked`)} as linked_group_ids
  from memberships m where m.org_id = ${orgId} and m.status <> 'pending'`;

const invitees = ({ orgId }) => sql`
  select m.id as key, m.sort_name, null::uuid as user_id, m.id as invite_id, m.email, m.display_name,
    null as avatar_url, m.role, m.group_ids, 'invited' as status, null::timestamptz as joined_at, m.invited_at,
    m.access_ends_at, false as linked, '{}'::uuid[] as linked_group_ids
  from invites m where m.org_id = ${orgId}`;

export const findMember = (ctx, userId) => firstOf(ctx.db, sql`${members(ctx)} and m.user_id = ${userId}`);

export const findInvitee = (ctx, email) => firstOf(ctx.db, sql`${invitees(ctx)} and m.email = ${email}`);

export const findMemberByEmail = (ctx, email) => firstOf(ctx.db, sql`${members(ctx)} and m.email = ${email}`);

/** Members and open invites as one list, by name. The page's keys are found first, as an index alone can give them. */
export function listRoster(ctx, { q, role, status: wanted, groupId, after, limit }) {
  const page = (source, key, hasStatus, inGroup) => sql`(${source} and ${key} = any(array(
    select m.key from (${source}
      ${andIf(q, () => holdsWords(sql`m.sort_name || ' ' || coalesce(m.email, '')`, q))}
      ${andIf(role, () => sql`m.role = ${role}`)}
      ${andIf(wanted, () => hasStatus[wanted] ?? sql`false`)}
      ${andIf(groupId, inGroup)}
      ${andIf(after, ([name, id]) => sql`(m.sort_name, ${key}) > (${name}, ${id})`)}) m
    order by m.sort_name, m.key limit ${limit})))`;
  const active = isActive(ctx.now);
  const memberInGroup = () => inGroups(ctx.orgId, 'm.user_id', [groupId]);
  const inviteeInGroup = () =>
    sql`m.group_ids && array(select id from groups where org_id = ${ctx.orgId} and ${groupId} = any(path))`;
  return rowsOf(
    ctx.db,
    sql`${page(members(ctx), sql`m.user_id`, { active, deactivated: sql`not ${active}` }, memberInGroup)}
        union all ${page(invitees(ctx), sql`m.id`, { invited: sql`true` }, inviteeInGroup)}
        order by sort_name, key limit ${limit}`,
  );
}

/** The role of each of these people who has a membership, and whether it is active. */
export const findStandings = ({ db, orgId, now }, userIds) =>
  rowsOf(
    db,
    sql`select m.user_id, m.role, ${isActive(now)} as active from memberships m
        where m.org_id = ${orgId} and m.user_id = ${anyOf(userIds)}`,
  );

export const hasOtherAdmin = async ({ db, orgId, now }, userId) =>
  Boolean(
    await firstOf(
      db,
      sql`select 1 from memberships m
          where m.org_id = ${orgId} and m.role = 'admin' and ${isActive(now)} and m.user_id <> ${userId} limit 1`,
    ),
  );

export const upsertMembership = ({ db, orgId }, membership) =>
  db
    .insertInto('memberships')
    .values({ orgId, ...membership })
    .onConflict((conflict) => conflict.columns(['orgId', 'userId']).doUpdateSet(membership))
    .execute();

export const updateMembership = ({ db, orgId }, userId, changes) =>
  db
    .updateTable('memberships')
    .set({ ...changes, userId })
    .where('orgId', '=', orgId)
    .where('userId', '=', userId)
    .execute();

export const listAdminIds = ({ db, orgId, now }) =>
  userIdsOf(
    db,
    sql`select m.user_id from memberships m where m.org_id = ${orgId} and m.role = 'admin' and ${isActive(now)}`,
  );
