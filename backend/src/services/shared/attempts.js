import { tooFast } from '#core/rateLimit.js';
import { hashSecret } from '#core/secrets.js';
import { countAttempts, uncountAttempts } from '#repositories/shared/attempts.js';

const WINDOW_MS = 15 * 60_000;

/**
 * Counts one try against each of `limits` (key → most tries in a window), in the database that all servers share.
 * Refuses when one is used up, which undoes the count. Returns a function that takes the try back.
 */
export async function countAttempt(ctx, limits, windowMs = WINDOW_MS) {
  const most = new Map(Object.entries(limits).map(([key, limit]) => [hashSecret(key), limit]));
  const keyHashes = [...most.keys()];
  const counts = await countAttempts(ctx.db, keyHashes, {
    now: ctx.now,
    resetsAt: new Date(+ctx.now + windowMs),
  });
  const usedUp = counts.find(({ keyHash, count }) => count > most.get(keyHash));
  if (usedUp) throw tooFast(usedUp.resetsAt - ctx.now);
  return (later) => uncountAttempts(later.db, keyHashes);
}
