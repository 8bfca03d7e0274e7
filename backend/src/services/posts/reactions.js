import { isPollClosed, recount } from '#domain/polls.js';
import { problem } from '#domain/validation.js';
import { invalid, Refusal } from '#core/errors.js';
import { isAuthor, lockPost } from '#policies/posts.js';
import { setLiked } from '#repositories/posts/reactions.js';
import { findBallot, saveBallot } from '#repositories/posts/votes.js';
import { announceChange } from '../shared/notify.js';
import { getPost } from './reading.js';

/** Only the author hears of each like and vote. Telling the audience would have all of it refetch, every time. */
function tellAuthor(ctx, post) {
  if (!isAuthor(ctx.actor, post)) announceChange(ctx, post, [post.authorId], { staffOnly: true });
}

export async function likePost(ctx, id, liked) {
  const post = await lockPost(ctx, id);
  await setLiked(ctx, id, liked);
  tellAuthor(ctx, post);
  return getPost(ctx, id);
}

function checkBallot(poll, optionIds) {
  if (!optionIds.every((id) => poll.options.some((option) => option.id === id))) {
    throw invalid({ optionIds: problem('posts:unknownOption') });
  }
  if (optionIds.length > 1 && !poll.multi) throw invalid({ optionIds: problem('posts:oneOption') });
}

export async function vote(ctx, id, optionIds) {
  const post = await lockPost(ctx, id);
  const { poll, optionIds: before } = await findBallot(ctx, id);
  if (!poll) throw new Refusal('NOT_A_POLL');
  if (isPollClosed(poll, ctx.now)) throw new Refusal('POLL_CLOSED');
  checkBallot(poll, optionIds);
  await saveBallot(ctx, id, optionIds, recount(poll, before, optionIds));
  tellAuthor(ctx, post);
  return getPost(ctx, id);
}
