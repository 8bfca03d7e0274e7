import { listCommentsBy } from '#repositories/posts/comments.js';
import { listPostsBy } from '#repositories/posts/posts.js';
import { listLikesBy, withdrawLikesBy } from '#repositories/posts/reactions.js';
import { deleteVotesBy, listVotesBy } from '#repositories/posts/votes.js';

const withChoices = ({ poll, ...vote }) => ({
  ...vote,
  choices: poll.options.filter(({ id }) => vote.optionIds.includes(id)).map(({ text }) => text),
});

export const exportPerson = async (ctx, userId) => ({
  posts: await listPostsBy(ctx, userId),
  comments: await listCommentsBy(ctx, userId),
  likes: await listLikesBy(ctx, userId),
  votes: (await listVotesBy(ctx, userId)).map(withChoices),
});

/** A poll's totals stay as they were, with nothing left to say how this person voted. */
export async function erasePerson(ctx, userId) {
  await withdrawLikesBy(ctx, userId);
  await deleteVotesBy(ctx, userId);
}
