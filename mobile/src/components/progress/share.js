export const shareOf = (value, total) => (total > 0 ? Math.min(1, value / total) : 0);

/** Rounded, but never up to 100 while something is outstanding. */
export const wholePercent = (share) => Math.min(share < 1 ? 99 : 100, Math.round(share * 100));

export const progressProps = (label, share) => ({
  accessible: true,
  role: 'progressbar',
  'aria-label': label,
  'aria-valuemin': 0,
  'aria-valuemax': 100,
  'aria-valuenow': wholePercent(share),
});
