import { sql } from 'kysely';
import { addressedToPartners, feedOf, readableBy } from '../items/access.js';
import { isActive, personOf } from '../members/people.js';
import { andIf, anyOf, firstOf, rowsOf } from '../shared/sql.js';

const FEW_REACTIONS = 50;

const staffTotals = sql`lateral (select p.like_count, p.comment_count)`;

/**
 * Sums the reactions of the people in `scope` and of the author. A quiet post's few rows are each tested; on a
 * busy one, each known person is looked up. So the cost is bounded by the partner's circle, not by the post.
 */
const scopedTotals = (orgId, { userId, groupIds }) => {
  // Behind a subquery the planner cannot see the groups, so it keeps one plan and does not plan each request anew.
  const groups = sql`(select ${groupIds}::uuid[])`;
  const circle = sql`select user_id from group_members where org_id = ${orgId} and group_id = ${anyOf(groups)}`;
  return sql`lateral (
    select count(*) filter (where liked) as like_count, coalesce(sum(comment_count), 0) as comment_count from (
      select r.liked, r.comment_count from post_reactions r
      where p.like_count + p.comment_count between 1 and ${FEW_REACTIONS} and r.post_id = p.id
        and (r.user_id in (${userId}, i.author_id) or (${circle} and user_id = r.user_id limit 1) is not null)
      union all
      select r.* from (${circle} union select ${userId}::uuid union select i.author_id) known,
        lateral (select liked, comment_count from post_reactions
          where post_id = p.id and user_id = known.user_id limit 1) r
      where p.like_count + p.comment_count > ${FEW_REACTIONS}) seen)`;
};

/**
 * The posts whose ids `source` gives as `item_id`, as the actor sees them. `offset 0` makes the planner start from
 * those ids: left free, it has begun with a scan of all posts.
 */
function postsFrom(ctx, scope, source, extraColumns = sql``) {
  const { userId } = ctx.actor;
  return sql`select i.id, i.author_id, i.created_at, ${personOf(ctx, 'i.author_id')} as author,
      case when i.author_id = ${userId} then i.audience end as audience,
      p.text, p.media, p.poll, p.edited_at, totals.like_count, totals.comment_count,
      (select liked from post_reactions where p.like_count > 0 and post_id = p.id and user_id = ${userId}) as liked,
      (select to_json(option_ids) from poll_votes
        where p.poll is not null and post_id = p.id and user_id = ${userId}) as my_option_ids
      ${extraColumns}
    from ${source} source,
      lateral (select * from items where id = source.item_id offset 0) i,
      lateral (select * from posts where id = source.item_id offset 0) p,
      ${scope.everyone ? staffTotals : scopedTotals(ctx.orgId, scope)} totals`;
}

export const listFeed = (ctx, scope, { before, limit }) =>
  rowsOf(
    ctx.db,
    sql`${postsFrom(ctx, scope, feedOf(ctx.actor, { kind: 'post', before, limit }))}
        order by source.listed_at desc, source.item_id desc`,
  );

/** Whether a partner who reads the post aliased `i` shares a partner group with the actor. */
const knownToReadingPartner = ({ orgId, now, actor }) => sql`exists (
  select from groups g
  join group_members peer on peer.org_id = ${orgId} and peer.group_id = g.id
  join memberships m on m.org_id = ${orgId} and m.user_id = peer.user_id and m.role = 'partner' and ${isActive(now)}
  where g.id = ${anyOf(actor.groupIds)} and g.kind = 'partner'
    and exists (select from audience_rows a where a.item_id = i.id and a.principal_id = any(
      m.user_id || array(select group_id from group_members where org_id = ${orgId} and user_id = m.user_id))))`;

/** `partnersRead` tells whether any partner would see what the actor writes here. */
export function findReadablePost(ctx, scope, id) {
  const partnersRead = sql`, case when i.author_id = ${ctx.actor.userId}
    then ${addressedToPartners(ctx.orgId, 'i.id')} else ${knownToReadingPartner(ctx)} end as partners_read`;
  return firstOf(
    ctx.db,
    sql`${postsFrom(ctx, scope, sql`(select ${id}::uuid as item_id)`, partnersRead)}
        where i.org_id = ${ctx.orgId} and ${readableBy(ctx.actor, 'i.id')}`,
  );
}

/** Author and time, and nothing else, of the posts that the actor cannot read. */
export const listUnreadablePosts = (ctx, { before, limit }) =>
  rowsOf(
    ctx.db,
    sql`select i.id, i.created_at, ${personOf(ctx, 'i.author_id')} as author from items i
        where i.org_id = ${ctx.orgId} and i.kind = 'post' and i.audience @> '{"allOrg": false}'
          and (select not ${readableBy(ctx.actor, 'i.id')})
          ${andIf(before, ([time, id]) => sql`(i.created_at, i.id) < (${time}, ${id})`)}
        order by i.created_at desc, i.id desc limit ${limit}`,
  );
