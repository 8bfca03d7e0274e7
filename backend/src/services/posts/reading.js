import { isPollClosed } from '#domain/polls.js';
import { found } from '#core/errors.js';
import { readCursor, toPage } from '#core/paging.js';
import { seesAudience } from '#policies/items.js';
import { isAuthor, isWarnedOfPartners, mayDeletePost, reactionScope } from '#policies/posts.js';
import { findReadablePost, listFeed, listUnreadablePosts } from '#repositories/posts/reading.js';

export const byTime = (row) => [row.createdAt, row.id];

/** Once someone has voted, a new wording would change what they voted for. */
export const isSettled = (poll) => poll?.voterCount > 0;

// A post has no co-owners and is never taken over, so its author alone owns it.
const showsAudience = (actor, { audience, authorId }) =>
  Boolean(audience) && seesAudience(actor, { authorId, stewardId: authorId, coOwnerIds: [] });

export const presentPost = ({ actor, orgId, now }, row) => ({
  id: row.id,
  orgId,
  kind: row.poll ? 'poll' : 'post',
  authorId: row.authorId,
  author: row.author,
  text: row.text,
  media: row.media,
  poll: row.poll
    ? { ...row.poll, closed: isPollClosed(row.poll, now), myOptionIds: row.myOptionIds ?? [] }
    : null,
  audience: showsAudience(actor, row) ? row.audience : undefined,
  likeCount: row.likeCount,
  commentCount: row.commentCount,
  liked: Boolean(row.liked),
  canEdit: isAuthor(actor, row) && !isSettled(row.poll),
  canDelete: mayDeletePost(actor, row),
  createdAt: row.createdAt,
  editedAt: row.editedAt,
});

export async function listPosts(ctx, { cursor, limit }) {
  const page = { before: readCursor(cursor, 'time', 'id'), limit: limit + 1 };
  const rows = await listFeed(ctx, reactionScope(ctx.actor), page);
  return toPage(rows, limit, byTime, (row) => presentPost(ctx, row));
}

export async function getPost(ctx, id) {
  const row = found(await findReadablePost(ctx, reactionScope(ctx.actor), id));
  return { ...presentPost(ctx, row), partnersRead: isWarnedOfPartners(ctx.actor) && row.partnersRead };
}

export async function listPostsToModerate(ctx, { cursor, limit }) {
  const page = { before: readCursor(cursor, 'time', 'id'), limit: limit + 1 };
  return toPage(await listUnreadablePosts(ctx, page), limit, byTime);
}
