import RateLimiterMemory from 'rate-limiter-flexible/lib/RateLimiterMemory.js';
import { Refusal } from './errors.js';

export const tooFast = (milliseconds) =>
  new Refusal('TOO_MANY_REQUESTS', { details: { retryAfterSeconds: Math.ceil(milliseconds / 1000) } });

/** Returns a function that counts one request for a key, and refuses those past the limit. */
export function createRateLimit(perMinute) {
  const limiter = new RateLimiterMemory({ points: perMinute, duration: 60 });
  return (key) =>
    limiter.consume(key).catch(({ msBeforeNext }) => {
      throw tooFast(msBeforeNext);
    });
}
