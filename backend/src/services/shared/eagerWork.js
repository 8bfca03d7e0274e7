import { setImmediate } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { LRUCache } from 'lru-cache';
import { inOrganization } from './context.js';

const REMEMBERED_ACTORS = 10_000;
const lastSeen = new LRUCache({ max: REMEMBERED_ACTORS });

class ActorChanged extends Error {}

async function besideCheck(ctx, expected, { check, work }) {
  const checking = check(ctx);
  // The change is prepared while the database is on the check.
  const working = setImmediate().then(() => work({ ...ctx, actor: expected }));
  await Promise.allSettled([checking, working]);
  if (!isDeepStrictEqual(await checking, expected)) throw new ActorChanged();
  return working;
}

/**
 * Saves a round trip to the database: `work` starts as the actor that this person was last time, while `check` loads
 * who they are now. Unless the two are equal, the work is rolled back unseen, and done again after a check.
 */
export async function workEagerly(runtime, { identity, orgId }, unit) {
  const key = identity.userId + orgId;
  const transact = (run) => inOrganization(runtime, orgId, run);

  const expected = lastSeen.get(key);
  if (expected) {
    try {
      return await transact((ctx) => besideCheck(ctx, expected, unit));
    } catch (error) {
      lastSeen.delete(key);
      if (!(error instanceof ActorChanged)) throw error;
    }
  }
  return transact(async (ctx) => {
    const actor = await unit.check(ctx);
    lastSeen.set(key, actor);
    return unit.work({ ...ctx, actor });
  });
}
