import { audienceOf } from '#domain/audiences.js';
import { Refusal } from '#core/errors.js';
import { readCursor, toPage } from '#core/paging.js';
import { loadArticle, loadFollowedArticle, namingScope, withArticle } from '#policies/news.js';
import { findItem } from '#repositories/items/items.js';
import { listAcknowledgements, listReaderIds, listReaders } from '#repositories/news/readers.js';
import { countAttempt } from '../shared/attempts.js';
import { inOrganization } from '../shared/context.js';
import { notify } from '../shared/notify.js';

const REMINDER_PAUSE_MS = 3600_000;
const REMINDED_AT_ONCE = 2000;

export async function listPeople(ctx, id, { state, cursor, limit }) {
  const article = await loadArticle(ctx, id);
  const scope = namingScope(ctx.actor, article, state);
  const after = readCursor(cursor, 'text', 'id');
  const rows = await listReaders(ctx, article, { state, scope, after, limit: limit + 1 });
  const sortKey = ({ sortName, person }) => [sortName, person.userId];
  return toPage(rows, limit, sortKey, ({ person, locations, at }) => ({ person, locations, at }));
}

export async function listRecords(ctx, id, { cursor, limit }) {
  const { article, scope } = await loadFollowedArticle(ctx, id);
  const after = readCursor(cursor, 'number', 'id');
  const rows = await listAcknowledgements(ctx, id, { scope, after, limit: limit + 1 });
  return toPage(
    rows,
    limit,
    ({ ackRevision, person }) => [ackRevision, person.userId],
    ({ ackRevision, ...record }) => ({ ...record, superseded: ackRevision < article.ackRevision }),
  );
}

/** Answers the same whoever is reminded, or nobody: a number would tell who in a small team has read. */
export async function remind(ctx, id, { state }) {
  const { article, scope } = await loadFollowedArticle(ctx, id);
  if (!article.live) throw new Refusal('ARTICLE_NOT_PUBLISHED');
  if (state === 'pending' && !article.requiresAck) throw new Refusal('ACK_NOT_ASKED');
  const key = `remind-article:${id}:${article.ackRevision}:${state}:${ctx.actor.userId}`;
  await countAttempt(ctx, { [key]: 1 }, REMINDER_PAUSE_MS).catch((error) => {
    throw error instanceof Refusal ? new Refusal('ARTICLE_JUST_REMINDED') : error;
  });
  await ctx.enqueue('remind-readers', { orgId: ctx.orgId, id, state, scope, senderId: ctx.actor.userId });
}

/** Reminds one chunk, and queues the next with it. */
export const remindReaders = (runtime, job) =>
  inOrganization(runtime, job.orgId, async (ctx) => {
    const { id, state, scope, after, senderId } = job;
    const item = await findItem(ctx, 'article', id);
    if (!item?.live) return;
    const ids = await listReaderIds(ctx, await withArticle(ctx, item), {
      state,
      scope,
      after,
      limit: REMINDED_AT_ONCE,
    });
    const userIds = ids.filter((userId) => userId !== senderId);
    if (userIds.length) await notify(ctx, { kind: 'article', id, audience: audienceOf(userIds) });
    if (ids.length === REMINDED_AT_ONCE) await ctx.enqueue('remind-readers', { ...job, after: ids.at(-1) });
  });
