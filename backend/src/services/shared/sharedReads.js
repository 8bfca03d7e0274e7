import { setImmediate } from 'node:timers/promises';
import { findSessionMemberships } from '#repositories/members/actors.js';
import { inOrganization } from './context.js';

// More would leave the other connections idle while one works through them.
const READS_PER_TRANSACTION = 8;
// Behind a failed statement PostgreSQL runs none, and prepares none: the transaction is aborted, or the name unknown.
const SPOILED_BY_ANOTHER = ['25P02', '26000'];

async function readAll(ctx, reads) {
  const memberships = await findSessionMemberships(
    ctx,
    reads.map(({ sessionId }) => sessionId),
  );
  // The scope is everyone's here, so no read may move it.
  const shared = { ...ctx, setScope: undefined };
  return Promise.allSettled(reads.map(async ({ work }, n) => work(shared, memberships[n])));
}

/**
 * Returns `read(orgId, sessionId, work)`, which calls `work(ctx, membership)` in a read-only transaction. Reads that
 * arrive together share that, and the look-up of their memberships. A transaction takes no more reads once it has its
 * connection, so no answer is older than its question.
 */
export function createSharedReads(runtime) {
  const gathering = new Map();

  function gather(orgId) {
    const batch = { reads: [] };
    const close = () => gathering.get(orgId) === batch && gathering.delete(orgId);
    const run = (ctx) => (close(), readAll(ctx, batch.reads));
    batch.outcomes = setImmediate()
      .then(() => inOrganization(runtime, orgId, run, { readOnly: true }))
      .finally(close);
    gathering.set(orgId, batch);
    return batch;
  }

  return async function read(orgId, sessionId, work) {
    const open = gathering.get(orgId);
    const { reads, outcomes } = open?.reads.length < READS_PER_TRANSACTION ? open : gather(orgId);
    const place = reads.push({ sessionId, work }) - 1;
    const { status, value, reason } = (await outcomes)[place];
    if (status === 'fulfilled') return value;
    if (SPOILED_BY_ANOTHER.includes(reason.code) && place > 0) return read(orgId, sessionId, work);
    throw reason;
  };
}
