import { isManager, isPartner } from '#domain/roles.js';
import { forbidden, found, notFound } from '#core/errors.js';
import { findItem, findReadableItem } from '#repositories/items/items.js';
import { findComment } from '#repositories/posts/comments.js';
import { itemPrincipals, loadItem } from './items.js';
import { knownPeopleScope } from './people.js';

export const isAuthor = (actor, record) => record.authorId === actor.userId;

export const mayDeletePost = (actor, post) => isAuthor(actor, post) || isManager(actor.role);

export const mayCreatePoll = (actor) => isManager(actor.role);

/** Whose comments and likes the actor sees and counts, besides those of the post's author. */
export const reactionScope = knownPeopleScope;

/** Principals whose partners both read the post and see what the actor says under it. */
export const commentWitnesses = (actor, post) =>
  itemPrincipals(post).readers.filter((id) => isAuthor(actor, post) || actor.groupIds.includes(id));

/** It would tell a partner of other partners. */
export const isWarnedOfPartners = (actor) => !isPartner(actor.role);

/** Changes to a post and its totals take turns. */
export const lockPost = (ctx, id) => loadItem(ctx, 'post', id, { lock: 'update' });

export async function lockOwnPost(ctx, id) {
  const post = await lockPost(ctx, id);
  if (!isAuthor(ctx.actor, post)) throw forbidden();
  return post;
}

/** A manager also reaches posts that they cannot read. Those come back as `unread`. */
export async function lockDeletablePost(ctx, id) {
  const readable = await findReadableItem(ctx, 'post', id, { lock: 'update' });
  if (readable && !mayDeletePost(ctx.actor, readable)) throw forbidden();
  if (readable) return { post: readable, unread: false };
  if (!isManager(ctx.actor.role)) throw notFound();
  return { post: found(await findItem(ctx, 'post', id, { lock: 'update' })), unread: true };
}

export const loadComment = async (ctx, post, id) =>
  found(await findComment(ctx, post, reactionScope(ctx.actor), id));

export async function loadOwnComment(ctx, post, id) {
  const comment = await loadComment(ctx, post, id);
  if (!isAuthor(ctx.actor, comment)) throw forbidden();
  return comment;
}
