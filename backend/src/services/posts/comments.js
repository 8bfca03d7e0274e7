import { readCursor, toPage } from '#core/paging.js';
import { itemPrincipals, loadItem } from '#policies/items.js';
import { commentWitnesses, loadComment, loadOwnComment, lockPost, reactionScope } from '#policies/posts.js';
import * as comments from '#repositories/posts/comments.js';
import { addToCommentCount } from '#repositories/posts/reactions.js';
import { createOnce } from '../shared/createOnce.js';
import { announceChange } from '../shared/notify.js';
import { byTime } from './reading.js';

/** The event has the post's id, and a kind of its own so that only those who have the post open refetch. */
function announceComments(ctx, post) {
  const { owners, readers } = itemPrincipals(post);
  const change = { kind: 'comment', id: post.id };
  announceChange(ctx, change, [...owners, ...readers], { staffOnly: true });
  announceChange(ctx, change, commentWitnesses(ctx.actor, post));
}

export async function listComments(ctx, postId, { cursor, limit }) {
  const post = await loadItem(ctx, 'post', postId);
  const page = { before: readCursor(cursor, 'time', 'id'), limit: limit + 1 };
  return toPage(await comments.listComments(ctx, post, reactionScope(ctx.actor), page), limit, byTime);
}

export async function addComment(ctx, postId, { text, clientId }) {
  const post = await lockPost(ctx, postId);
  const id = await createOnce(ctx, `comment/${postId}`, clientId, async (commentId) => {
    await comments.insertComment(ctx, { id: commentId, postId, text });
    await addToCommentCount(ctx, postId, 1);
    announceComments(ctx, post);
  });
  return loadComment(ctx, post, id);
}

export async function editComment(ctx, { id: postId, commentId }, text) {
  const post = await lockPost(ctx, postId);
  const comment = await loadOwnComment(ctx, post, commentId);
  await comments.updateComment(ctx, commentId, text);
  announceComments(ctx, post);
  return { ...comment, text, editedAt: ctx.now };
}

export async function deleteComment(ctx, { id: postId, commentId }) {
  const post = await lockPost(ctx, postId);
  await loadOwnComment(ctx, post, commentId);
  await comments.deleteComment(ctx, commentId);
  await addToCommentCount(ctx, postId, -1);
  announceComments(ctx, post);
}
