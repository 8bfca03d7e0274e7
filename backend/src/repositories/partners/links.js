import { sql } from 'kysely';
import { andIf, anyOf, firstOf, rowsOf } from '../shared/sql.js';

export const insertLink = (db, link) => db.insertInto('groupLinks').values(link).execute();

export const updateLink = (db, id, changes) =>
  db
    .updateTable('groupLinks')
    .set({ ...changes, id })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();

/** A link that the organization is host or guest of. */
export const findLink = ({ db, orgId }, id) =>
  firstOf(db, sql`select * from group_links where id = ${id} and ${orgId} in (org_id, guest_org_id)`);

/** The active links by which the organization's staff work for others. */
export const listGuestLinks = ({ db, orgId }) =>
  rowsOf(
    db,
    sql`select * from group_links where guest_org_id = ${orgId} and status = 'active' order by org_id, id`,
  );

export const listHostIds = async (ctx) => (await listGuestLinks(ctx)).map(({ orgId }) => orgId);

export const listLinksOfGroup = ({ db, orgId }, groupId) =>
  rowsOf(
    db,
    sql`select * from group_links
        where ${orgId} in (org_id, guest_org_id) and ${groupId} in (group_id, guest_group_id) and status <> 'ended'`,
  );

// The queries below name both sides of a link, so they need a context across organizations.

export const findOffer = ({ db, now }, codeHash) =>
  firstOf(
    db,
    sql`select l.*, host.name as host_name from group_links l join organizations host on host.id = l.org_id
        where l.code_hash = ${codeHash} and l.status = 'offered' and least(l.code_expires_at, l.ends_at) > ${now}`,
  );

export const describeLinks = ({ db }, orgId, { ids, groupId, before, limit }) =>
  rowsOf(
    db,
    sql`select l.*, own.id as own_group_id, own.name as own_group_name, other.name as other_org_name, people.*
        from group_links l
          join groups own on own.id = case when l.org_id = ${orgId} then l.group_id else l.guest_group_id end
          left join organizations other on other.id = case when l.org_id = ${orgId} then l.guest_org_id else l.org_id end,
          lateral (
            select count(*) as offered_count, count(*) filter (where p.approved and not m.barred) as approved_count,
              count(*) filter (where not p.approved and not m.barred) as waiting_count
            from link_people p join memberships m using (org_id, user_id) where p.link_id = l.id) people
        where (l.org_id = ${orgId} or l.guest_org_id = ${orgId})
          ${andIf(ids, () => sql`l.id = ${anyOf(ids)}`)} ${andIf(groupId, () => sql`own.id = ${groupId}`)}
          ${andIf(before, ([key]) => sql`l.id < ${key}`)}
        order by l.id desc limit ${limit}`,
  );

/** For each of these people whom links bring to the host, the names of the organizations that they come from. */
export async function findSourceNames({ db }, hostId, userIds) {
  const rows = await rowsOf(
    db,
    sql`select p.user_id, array_agg(distinct guest.name) as names
        from link_people p join group_links l on l.id = p.link_id join organizations guest on guest.id = l.guest_org_id
        where p.org_id = ${hostId} and p.user_id = ${anyOf(userIds)} group by p.user_id`,
  );
  return new Map(rows.map(({ userId, names }) => [userId, names]));
}
