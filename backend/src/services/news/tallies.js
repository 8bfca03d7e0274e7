import { seesTotals } from '#policies/items.js';
import { withArticle } from '#policies/news.js';
import { findItem } from '#repositories/items/items.js';
import { claimRecounts, recountTally } from '#repositories/news/tallies.js';
import { inOrganization } from '../shared/context.js';
import { announceChange } from '../shared/notify.js';

const CLAIM_MS = 60_000;

/** Has the tallies that a manager is looking at counted again, in the background, if the roster has changed since. */
export function requestRecounts(ctx, articles) {
  const due = articles.filter(({ tally }) => tally?.due).map(({ id }) => id);
  if (!due.length || !seesTotals(ctx.actor)) return;
  ctx.afterCommit(() =>
    inOrganization(ctx.runtime, ctx.orgId, async (later) => {
      const ids = await claimRecounts(later, due, new Date(+later.now + CLAIM_MS));
      if (ids.length)
        await later.enqueue('recount-articles', { orgId: ctx.orgId, ids, userId: ctx.actor.userId });
    }),
  );
}

export async function recountArticles(runtime, { orgId, ids, userId }) {
  for (const id of ids) {
    await inOrganization(runtime, orgId, async (ctx) => {
      const item = await findItem(ctx, 'article', id, { lock: 'share' });
      if (!item) return;
      await recountTally(ctx, await withArticle(ctx, item));
      announceChange(ctx, item, [userId]);
    });
  }
}
