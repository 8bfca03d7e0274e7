import { sql } from 'kysely';

// Callers hold the post's lock, so a person's share and the post's total move together.

export const setLiked = ({ db, orgId, actor }, postId, liked) =>
  sql`with before as (
        select from post_reactions where post_id = ${postId} and user_id = ${actor.userId} and liked),
      share as (
        insert into post_reactions (org_id, post_id, user_id, liked, comment_count)
        values (${orgId}, ${postId}, ${actor.userId}, ${liked}, 0)
        on conflict (post_id, user_id) do update set liked = excluded.liked)
      update posts set like_count = like_count - (select count(*) from before) + ${Number(liked)}
      where id = ${postId}`.execute(db);

export const addToCommentCount = ({ db, orgId, actor }, postId, change) =>
  sql`with share as (
        insert into post_reactions (org_id, post_id, user_id, liked, comment_count)
        values (${orgId}, ${postId}, ${actor.userId}, false, ${change})
        on conflict (post_id, user_id)
        do update set comment_count = post_reactions.comment_count + excluded.comment_count)
      update posts set comment_count = comment_count + ${change} where id = ${postId}`.execute(db);

export const listLikesBy = ({ db, orgId }, userId) =>
  db
    .selectFrom('postReactions')
    .select('postId')
    .where('orgId', '=', orgId)
    .where('userId', '=', userId)
    .where('liked', '=', true)
    .execute();

export const withdrawLikesBy = ({ db, orgId }, userId) =>
  sql`with withdrawn as (
        update post_reactions set liked = false
        where org_id = ${orgId} and user_id = ${userId} and liked returning post_id)
      update posts set like_count = like_count - 1 where id in (select post_id from withdrawn)`.execute(db);
