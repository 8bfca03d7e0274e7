import { withArticle } from '#policies/news.js';
import { reachesAnyone } from '#repositories/audiences/recipients.js';
import { findItem } from '#repositories/items/items.js';
import { listDueArticles } from '#repositories/news/articles.js';
import { listTexts } from '#repositories/news/texts.js';
import { loadActor } from '../shared/callers.js';
import { acrossOrganizations, inOrganization } from '../shared/context.js';
import { saveArticle, withOriginal } from './writing.js';

/** Publishes in its steward's name. It waits while they are inactive, or while its audience is empty. */
async function publishIfDue(ctx, id) {
  const item = await findItem(ctx, 'article', id, { lock: 'update' });
  const [due] = await listDueArticles(ctx, id);
  if (!due || !(await reachesAnyone(ctx, item.audience))) return;
  const texts = await listTexts(ctx, id);
  const article = withOriginal(await withArticle(ctx, item), texts);
  const actor = await loadActor(ctx, item.stewardId);
  await saveArticle({ ...ctx, actor }, article, texts, { changes: { status: 'published' } });
}

export async function publishDueArticles(runtime) {
  const due = await acrossOrganizations(runtime, (ctx) => listDueArticles(ctx), { readOnly: true });
  for (const { id, orgId } of due) {
    // One that fails must not hold up the others. The next run tries it again.
    await inOrganization(runtime, orgId, (ctx) => publishIfDue(ctx, id)).catch((err) =>
      runtime.log.error({ err, id }, 'a scheduled article was not published'),
    );
  }
}
