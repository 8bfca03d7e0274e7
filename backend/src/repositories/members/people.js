import { sql } from 'kysely';
import { andIf, anyOf, holdsWords, rowsOf } from '../shared/sql.js';

/** Whether the membership aliased `m` gives access at `now`. */
export const isActive = (now) =>
  sql`(m.status = 'active' and (m.access_ends_at is null or m.access_ends_at > ${now}))`;

/** Whether a row of group_members holds at `now`. Those that a link made can lapse. */
export const isPlaced = (now) => sql`(ends_at is null or ends_at > ${now})`;

/**
 * The language under which the membership aliased `m` counts in totals. Only name and avatar cross a link, so a
 * linked person counts like anyone who has chosen none.
 */
export const countedLanguage = (defaultLanguage) =>
  sql`coalesce(case when not m.linked then m.language end, ${defaultLanguage})`;

/** The membership aliased `m` as others see it. Someone who has left has no name or picture. */
export const personJson = (now) => sql`case when ${isActive(now)}
  then json_build_object('userId', m.user_id, 'displayName', m.display_name, 'avatarUrl', m.avatar_url,
    'former', false, 'external', m.role = 'partner')
  else json_build_object('userId', m.user_id, 'displayName', null, 'avatarUrl', null,
    'former', true, 'external', m.role = 'partner') end`;

/** A column for any query: the person whose id is in `column`, such as `'i.author_id'`. */
export const personOf = ({ orgId, now }, column) =>
  sql`(select ${personJson(now)} from memberships m where m.org_id = ${orgId} and m.user_id = ${sql.ref(column)})`;

/** A query for the ids of the people in the groups, or below them. */
export const membersOf = (orgId, groupIds) =>
  sql`select user_id from group_members where org_id = ${orgId} and group_id = ${anyOf(groupIds)}`;

/** Whether the person in `column` is in one of the groups, or in a group below one. */
export const inGroups = (orgId, column, groupIds) =>
  sql`${sql.ref(column)} in (${membersOf(orgId, groupIds)})`;

/** Whether the person in `column` lies in a scope from policies/people.js. */
export const inScope = (orgId, column, scope) =>
  scope.everyone
    ? sql`true`
    : sql`${sql.ref(column)} in (${membersOf(orgId, scope.groupIds)} union all select ${scope.userId}::uuid)`;

export const searchPeople = ({ db, orgId, now }, { scope, q, roles, userIds, after, limit }) =>
  rowsOf(
    db,
    sql`select ${personOf({ orgId, now }, 'found.user_id')} as person, sort_name from (
          select m.user_id, m.sort_name from memberships m
          where m.org_id = ${orgId} and ${isActive(now)} and ${inScope(orgId, 'm.user_id', scope)}
            ${andIf(q, () => holdsWords(sql`m.sort_name`, q))}
            ${andIf(roles, () => sql`m.role = any(${roles}::text[])`)}
            ${andIf(userIds, () => sql`m.user_id = ${anyOf(userIds)}`)}
            ${andIf(after, ([name, id]) => sql`(m.sort_name, m.user_id) > (${name}, ${id})`)}
          order by m.sort_name, m.user_id limit ${limit}) found
        order by sort_name, user_id`,
  );
