import { sql } from 'kysely';
import { anyOf, rowsOf, userIdsOf } from '../shared/sql.js';

/** Puts each of `placements` (`{ userId, groupIds }`) in exactly those groups, and in the groups above them.
 * What links give them stays. */
export async function placeInGroups({ db, orgId }, placements) {
  const pairs = placements.flatMap(({ userId, groupIds }) => groupIds.map((groupId) => [userId, groupId]));
  const userIds = placements.map(({ userId }) => userId);
  await sql`delete from group_members where org_id = ${orgId} and user_id = ${anyOf(userIds)}`.execute(db);
  await sql`insert into group_members (org_id, group_id, user_id, direct)
    select ${orgId}, above, placed.user_id, bool_or(above = g.id)
    from unnest(${pairs.map(([userId]) => userId)}::uuid[], ${pairs.map(([, groupId]) => groupId)}::uuid[])
        as placed (user_id, group_id)
      join groups g on g.id = placed.group_id and g.org_id = ${orgId}, unnest(g.path) above
    group by above, placed.user_id`.execute(db);
  await placeByLinks({ db, orgId }, userIds);
}

/** Gives these people the partner groups that links grant them now, and no others that came by link. */
export async function placeByLinks({ db, orgId }, userIds) {
  await sql`delete from group_members where org_id = ${orgId} and user_id = ${anyOf(userIds)} and linked`.execute(
    db,
  );
  await sql`insert into group_members (org_id, group_id, user_id, direct, linked, ends_at)
    select ${orgId}, l.group_id, p.user_id, true, true, nullif(max(coalesce(l.ends_at, 'infinity')), 'infinity')
    from link_people p join group_links l on l.id = p.link_id
      join memberships m on m.org_id = p.org_id and m.user_id = p.user_id
    where p.org_id = ${orgId} and p.user_id = ${anyOf(userIds)} and p.approved and not m.barred
    group by l.group_id, p.user_id on conflict do nothing`.execute(db);
}

/** The placements of everyone in a group or below it. */
export const listPlacementsWithin = ({ db, orgId }, groupId) =>
  rowsOf(
    db,
    sql`select own.user_id, array_agg(own.group_id) as group_ids
        from group_members inside join group_members own using (org_id, user_id)
        where inside.org_id = ${orgId} and inside.group_id = ${groupId} and own.direct and not own.linked
        group by own.user_id`,
  );

/** Up to `limit` of the people in a group or below it. */
export function listUserIdsWithin({ db, orgId }, groupId, limit) {
  return userIdsOf(
    db,
    sql`select user_id from group_members where org_id = ${orgId} and group_id = ${groupId} limit ${limit}`,
  );
}
