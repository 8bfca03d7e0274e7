import { sql } from 'kysely';
import { inGroups, isActive } from '../members/people.js';
import { andIf, anyOf, holdsWords, json, rowsOf, userIdsOf } from '../shared/sql.js';

/** In the guest organization: the profiles of a group's active staff. Partners stay behind, so links never chain. */
export const listCrossingProfiles = ({ db, orgId, now }, groupId, among) =>
  rowsOf(
    db,
    sql`select m.user_id, m.display_name, m.sort_name, m.avatar_url, m.language from memberships m
        where m.org_id = ${orgId} and ${isActive(now)} and m.role <> 'partner' and ${inGroups(orgId, 'm.user_id', [groupId])}
        ${andIf(among, () => sql`m.user_id = ${anyOf(among)}`)}`,
  );

// The rest run in the host.

/** Returns the ids of those who are new to the link. A membership that exists is left as it is. */
export const addLinkPeople = ({ db, orgId, now }, link, profiles) =>
  userIdsOf(
    db,
    sql`with profile as (
          select * from jsonb_to_recordset(${json(profiles)})
            as p ("userId" uuid, "displayName" text, "sortName" text, "avatarUrl" text, language text)),
        membership as (
          insert into memberships (org_id, user_id, display_name, sort_name, avatar_url, language, role, status, linked, joined_at)
          select ${orgId}, *, 'partner', 'pending', true, ${now} from profile on conflict do nothing)
        insert into link_people (org_id, link_id, user_id, approved, added_at)
        select ${orgId}, ${link.id}, "userId", ${!link.requiresApproval}, ${now} from profile
        on conflict do nothing returning user_id`,
  );

/** Takes all people off a link, or those `among` some, but for the ones to `keep`. Returns their ids. */
export const removeLinkPeople = ({ db }, linkId, { among, keep = [] } = {}) =>
  userIdsOf(
    db,
    sql`delete from link_people where link_id = ${linkId} and user_id not in (select unnest(${keep}::uuid[]))
        ${andIf(among, () => sql`user_id = ${anyOf(among)}`)} returning user_id`,
  );

export const listLinkUserIds = ({ db }, linkId, among) =>
  userIdsOf(
    db,
    sql`select user_id from link_people where link_id = ${linkId} ${andIf(among, () => sql`user_id = ${anyOf(among)}`)}`,
  );

export const approveLinkPeople = ({ db }, linkId, userIds) =>
  sql`update link_people set approved = true where link_id = ${linkId} and user_id = ${anyOf(userIds)}`.execute(
    db,
  );

export const barPeople = ({ db, orgId }, userIds, barred) =>
  sql`update memberships set barred = ${barred} where org_id = ${orgId} and user_id = ${anyOf(userIds)}`.execute(
    db,
  );

/** Gives memberships that exist only through links the status and end that their links add up to. */
export const settleLinkedMemberships = ({ db, orgId }, userIds) =>
  sql`update memberships m set (status, access_ends_at) = (
        select case when m.barred or count(*) = 0 then 'deactivated' when bool_or(p.approved) then 'active' else 'pending' end,
          nullif(max(coalesce(l.ends_at, 'infinity')) filter (where p.approved), 'infinity')
        from link_people p join group_links l on l.id = p.link_id where p.org_id = m.org_id and p.user_id = m.user_id)
      where m.org_id = ${orgId} and m.user_id = ${anyOf(userIds)} and m.linked`.execute(db);

const STATE = sql`case when m.barred then 'barred' when p.approved then 'approved' else 'waiting' end`;

export const listLinkPeople = ({ db }, linkId, { state, q, after, limit }) =>
  rowsOf(
    db,
    sql`select m.user_id, m.display_name, m.avatar_url, m.sort_name, p.added_at, ${STATE} as state
        from link_people p join memberships m using (org_id, user_id)
        where p.link_id = ${linkId} ${andIf(state, () => sql`${STATE} = ${state}`)}
          ${andIf(q, () => holdsWords(sql`m.sort_name`, q))}
          ${andIf(after, ([name, id]) => sql`(m.sort_name, m.user_id) > (${name}, ${id})`)}
        order by m.sort_name, m.user_id limit ${limit}`,
  );
