import { sql } from 'kysely';
import { inScope, personOf } from '../members/people.js';
import { andIf, firstOf, rowsOf } from '../shared/sql.js';

/** The comments on a post by its author and by the people in `scope`. */
const seenComments = (ctx, post, scope) => sql`
  select c.id, c.post_id, c.author_id, ${personOf(ctx, 'c.author_id')} as author, c.text, c.created_at, c.edited_at
  from post_comments c
  where c.post_id = ${post.id} and (c.author_id = ${post.authorId} or ${inScope(ctx.orgId, 'c.author_id', scope)})`;

export const findComment = (ctx, post, scope, id) =>
  firstOf(ctx.db, sql`${seenComments(ctx, post, scope)} and c.id = ${id}`);

export const listComments = (ctx, post, scope, { before, limit }) =>
  rowsOf(
    ctx.db,
    sql`${seenComments(ctx, post, scope)}
        ${andIf(before, ([time, id]) => sql`(c.created_at, c.id) < (${time}, ${id})`)}
        order by c.created_at desc, c.id desc limit ${limit}`,
  );

export const insertComment = ({ db, orgId, actor, now }, { id, postId, text }) =>
  db
    .insertInto('postComments')
    .values({ id, orgId, postId, authorId: actor.userId, text, createdAt: now })
    .execute();

export const updateComment = ({ db, now }, id, text) =>
  db.updateTable('postComments').set({ text, editedAt: now }).where('id', '=', id).execute();

export const deleteComment = ({ db }, id) => db.deleteFrom('postComments').where('id', '=', id).execute();

export const listCommentsBy = ({ db, orgId }, userId) =>
  db
    .selectFrom('postComments')
    .select(['id', 'postId', 'text', 'createdAt', 'editedAt'])
    .where('orgId', '=', orgId)
    .where('authorId', '=', userId)
    .orderBy('createdAt')
    .execute();
