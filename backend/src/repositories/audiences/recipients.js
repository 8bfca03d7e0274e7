import { sql } from 'kysely';
import { countedLanguage, isActive, isPlaced } from '../members/people.js';
import { anyOf, firstOf, plannedAnew, rowsOf } from '../shared/sql.js';

/** A subquery with the membership of every active person whom the audience reaches, once each. */
export function recipientsOf({ orgId, now }, { allOrg, groupIds, userIds }) {
  const named = sql`exists (select from (
    select user_id from group_members where org_id = ${orgId} and group_id = ${anyOf(groupIds)} and ${isPlaced(now)}
    union select user_id from memberships where org_id = ${orgId} and user_id = ${anyOf(userIds)}) named
    where named.user_id = m.user_id)`;
  return sql`(select m.* ${plannedAnew} from memberships m where m.org_id = ${orgId} and ${isActive(now)}
    and ${allOrg ? sql`(m.role <> 'partner' or ${named})` : named})`;
}

export const countRecipients = (ctx, audience) =>
  firstOf(
    ctx.db,
    sql`select count(*) as count, count(*) filter (where role = 'partner') as partner_count
        from ${recipientsOf(ctx, audience)} r`,
  );

export const reachesAnyone = async (ctx, audience) =>
  Boolean(await firstOf(ctx.db, sql`select 1 from ${recipientsOf(ctx, audience)} r limit 1`));

/** The partner groups of the partners whom the audience reaches. */
export const listPartnerGroupsReached = (ctx, audience) =>
  rowsOf(
    ctx.db,
    sql`select distinct g.id, g.name from ${recipientsOf(ctx, audience)} r
        join group_members gm using (org_id, user_id) join groups g on g.id = gm.group_id
        where r.role = 'partner' and (g.id = ${anyOf(audience.groupIds)} or r.user_id = ${anyOf(audience.userIds)})
        order by g.name`,
  );

export const countByLanguage = (ctx, audience, defaultLanguage) =>
  rowsOf(
    ctx.db,
    sql`select ${countedLanguage(defaultLanguage)} as language, count(*) as count
        from ${recipientsOf(ctx, audience)} m group by 1 order by 2 desc, 1`,
  );

/** Someone in several locations counts in each; those in none make a row without a group. */
export const countByLocation = (ctx, audience) =>
  rowsOf(
    ctx.db,
    sql`select g.id as group_id, g.name, count(*) as count from ${recipientsOf(ctx, audience)} r
        left join (group_members gm join groups g on g.id = gm.group_id and g.kind = 'location' and not g.archived)
          on gm.org_id = r.org_id and gm.user_id = r.user_id
        group by g.id order by g.sort_name, g.id`,
  );
