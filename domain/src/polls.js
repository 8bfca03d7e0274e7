export const isPollClosed = (poll, now) => new Date(poll.closesAt) <= now;

/** A poll's totals once one person's ballot has gone from `before` to `after`. No ballot is an empty list. */
export const recount = (poll, before, after) => ({
  ...poll,
  voterCount: poll.voterCount - Math.sign(before.length) + Math.sign(after.length),
  options: poll.options.map((option) => ({
    ...option,
    votes: option.votes - before.includes(option.id) + after.includes(option.id),
  })),
});
