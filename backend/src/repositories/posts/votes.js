import { sql } from 'kysely';
import { firstOf, json } from '../shared/sql.js';

/** A post's `poll`, and the `optionIds` of the actor's ballot in it. */
export const findBallot = ({ db, actor }, postId) =>
  firstOf(
    db,
    sql`select p.poll, coalesce(v.option_ids, '{}') as option_ids from posts p
        left join poll_votes v on v.post_id = p.id and v.user_id = ${actor.userId} where p.id = ${postId}`,
  );

export const saveBallot = ({ db, orgId, actor, now }, postId, optionIds, recounted) =>
  sql`with ballot as (
        insert into poll_votes (org_id, post_id, user_id, option_ids, updated_at)
        values (${orgId}, ${postId}, ${actor.userId}, ${optionIds}, ${now})
        on conflict (post_id, user_id) do update set option_ids = excluded.option_ids, updated_at = excluded.updated_at)
      update posts set poll = ${json(recounted)} where id = ${postId}`.execute(db);

export const listVotesBy = ({ db, orgId }, userId) =>
  db
    .selectFrom('pollVotes as v')
    .innerJoin('posts as p', 'p.id', 'v.postId')
    .select(['v.postId', 'v.optionIds', 'v.updatedAt', 'p.poll'])
    .where('v.orgId', '=', orgId)
    .where('v.userId', '=', userId)
    .execute();

export const deleteVotesBy = ({ db, orgId }, userId) =>
  db.deleteFrom('pollVotes').where('orgId', '=', orgId).where('userId', '=', userId).execute();
