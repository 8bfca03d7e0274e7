import { isDeepStrictEqual } from 'node:util';
import { addedTo } from '#domain/audiences.js';
import { problem } from '#domain/validation.js';
import { invalid, Refusal } from '#core/errors.js';
import { refreshHighlights } from '#repositories/news/articles.js';
import { insertCohorts } from '#repositories/news/breakdowns.js';
import { recountTally } from '#repositories/news/tallies.js';
import { requireRecipients } from '../audiences/audiences.js';
import { audit } from '../shared/audit.js';
import { announceItemChange, notify } from '../shared/notify.js';

const isRescheduled = (before, after) =>
  after.status === 'scheduled' &&
  (before.status !== 'scheduled' || +new Date(before.publishAt) !== +new Date(after.publishAt));

export async function checkStatus(ctx, before, after) {
  const isOut = after.status === 'published' || after.status === 'archived';
  if (before.publishedAt && !isOut) throw new Refusal('ARTICLE_ALREADY_PUBLISHED');
  if (!before.publishedAt && after.status === 'archived') throw new Refusal('ARTICLE_NOT_PUBLISHED');
  const isLater = after.publishAt && new Date(after.publishAt) > ctx.now;
  if (isRescheduled(before, after) && !isLater)
    throw invalid({ publishAt: problem('news:problem.publishAt') });
  if (after.status === 'published' && isLater && after.publishAt !== before.publishAt) {
    throw invalid({ publishAt: problem('news:problem.publishAtNeedsSchedule') });
  }
  if (after.status === 'scheduled') await requireRecipients(ctx, after.audience);
}

/** Brings what derives from an article up to date after a save, and tells those whom it newly concerns. */
export async function followSave(ctx, before, after) {
  const { id, audience } = after;
  if (isRescheduled(before, after)) {
    await ctx.enqueue('publish-due-articles', {}, { startAfter: new Date(after.publishAt) });
  }
  if (!after.publishedAt) return;

  const justPublished = !before.publishedAt;
  const readdressed = !justPublished && !isDeepStrictEqual(before.audience, audience);
  const asksAgain = after.ackRevision > before.ackRevision;
  await refreshHighlights(ctx, [id]);
  if (justPublished) await insertCohorts(ctx, after, ctx.actor.organization.defaultLanguage);
  if (justPublished || readdressed || asksAgain) await recountTally(ctx, after);
  // Narrowing an audience makes the overall percentage about fewer people, so it goes on record.
  if (readdressed) await audit(ctx, 'article.readdressed', id);
  if (!after.live) return;

  if (justPublished || (after.requiresAck && (asksAgain || !before.requiresAck))) {
    await notify(ctx, { kind: 'article', id, audience });
  } else if (readdressed) {
    await notify(ctx, { kind: 'article', id, audience: addedTo(before.audience, audience) });
  } else if (!before.live) {
    announceItemChange(ctx, after);
  }
}
