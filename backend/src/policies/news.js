import { Refusal } from '#core/errors.js';
import { findArticle } from '#repositories/news/articles.js';
import { followUpScope, loadItem, loadManagedItem } from './items.js';

export const withArticle = async (ctx, item) => ({ ...item, ...(await findArticle(ctx, item.id)) });

export const loadArticle = async (ctx, id, options) =>
  withArticle(ctx, await loadItem(ctx, 'article', id, options));

export const loadManagedArticle = async (ctx, id, options) =>
  withArticle(ctx, await loadManagedItem(ctx, 'article', id, options));

/** An article, and the people whose reading the actor may see and remind. */
export async function loadFollowedArticle(ctx, id) {
  const article = await loadArticle(ctx, id);
  return { article, scope: followUpScope(ctx.actor, article) };
}

/** Whether the actor is one of those whom the article is for, so that their read counts. */
export const isReaderOf = (actor, article) => article.inAudience && article.authorId !== actor.userId;

/**
 * Readers are named only if the article has been under `named` tracking ever since its publication. Naming just the
 * later readers would give the earlier ones away, as those missing from the totals.
 */
export const trackingOf = (actor, article) =>
  actor.organization.readTracking === 'named' && (!article.publishedAt || article.readTracking === 'named')
    ? 'named'
    : 'aggregate';

/** Whose names the actor may see in a list of those who have `read`, are `unread`, `acknowledged` or are `pending`. */
export function namingScope(actor, article, state) {
  const scope = followUpScope(actor, article);
  const aboutReading = state === 'read' || state === 'unread';
  if (aboutReading && trackingOf(actor, article) !== 'named') throw new Refusal('READS_ARE_UNNAMED');
  if (!aboutReading && !article.requiresAck) throw new Refusal('ACK_NOT_ASKED');
  return scope;
}
