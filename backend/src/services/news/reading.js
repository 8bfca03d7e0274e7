import { SMALLEST_CELL } from '#domain/news/cells.js';
import { problem } from '#domain/validation.js';
import { invalid, Refusal } from '#core/errors.js';
import { readCursor, toPage } from '#core/paging.js';
import { loadItem, ownersOf, seesTotals } from '#policies/items.js';
import { isReaderOf, loadArticle, trackingOf } from '#policies/news.js';
import {
  findStanding,
  listPublished,
  listUnpublished,
  listUnread,
  searchPublished,
} from '#repositories/news/lists.js';
import { countReadersUpTo, insertAcknowledgement, insertRead } from '#repositories/news/readers.js';
import { addToTally } from '#repositories/news/tallies.js';
import { listTexts } from '#repositories/news/texts.js';
import { announceChange } from '../shared/notify.js';
import { presentArticle, presentCard, shownText } from './present.js';
import { requestRecounts } from './tallies.js';

function listFor({ status, unread, q }) {
  if (status !== 'published') return listUnpublished;
  if (unread) return listUnread;
  return q ? searchPublished : listPublished;
}

export async function listArticles(ctx, { cursor, limit, ...filters }) {
  const before = readCursor(cursor, 'number', 'time', 'id');
  const withTallies = seesTotals(ctx.actor);
  const rows = await listFor(filters)(ctx, { ...filters, before, limit: limit + 1, withTallies });
  requestRecounts(ctx, rows);
  const sortKey = ({ shelf, listedAt, id }) => [shelf, listedAt, id];
  return toPage(rows, limit, sortKey, (row) => presentCard(ctx.actor, row));
}

/** Whether the overall percentage says much about single readers, although they are not named. */
async function hasSmallAudience(ctx, article, tally) {
  if (!tally || trackingOf(ctx.actor, article) === 'named') return false;
  const readers = tally.exact ? tally.recipients : await countReadersUpTo(ctx, article, SMALLEST_CELL);
  return readers < SMALLEST_CELL;
}

export async function presentInFull(ctx, article, language) {
  const [texts, standing] = await Promise.all([listTexts(ctx, article.id), findStanding(ctx, article.id)]);
  const smallAudience = await hasSmallAudience(ctx, article, standing.tally);
  const whole = { ...article, ...standing, texts, smallAudience };
  requestRecounts(ctx, [whole]);
  return presentArticle(ctx.actor, whole, language);
}

/** `original` shows it as it was written, whatever the actor's language. */
export async function getArticle(ctx, id, { language, original } = {}) {
  const article = await loadArticle(ctx, id);
  return presentInFull(ctx, article, original ? article.language : language);
}

/** The reader's other devices hear of it at once, and the owners when the percentage moves. */
async function count(ctx, item, column) {
  const { recipients, count: counted } = await addToTally(ctx, item.id, column);
  const percent = (part) => Math.round((100 * part) / Math.max(recipients, 1));
  const moved = percent(counted) !== percent(counted - 1);
  announceChange(ctx, item, [ctx.actor.userId, ...(moved ? ownersOf(item) : [])]);
}

async function recordRead(ctx, item) {
  if (isReaderOf(ctx.actor, item) && (await insertRead(ctx, item.id))) await count(ctx, item, 'read');
}

export const markRead = async (ctx, id) => recordRead(ctx, await loadItem(ctx, 'article', id));

/** Translations change without a new revision, and a record must not name a text that its reader never had. */
const misstates = (text, seen) =>
  seen.machine !== undefined && Object.keys(text).some((fact) => (seen[fact] ?? text[fact]) !== text[fact]);

export async function acknowledge(ctx, id, seen) {
  // The lock keeps a material edit from slipping in between the check and the record.
  const article = await loadArticle(ctx, id, { lock: 'share' });
  if (!article.requiresAck || !isReaderOf(ctx.actor, article)) throw new Refusal('ACK_NOT_ASKED');
  const { ackRevision } = article;
  const revision = seen.revision ?? article.revision;
  if (revision > article.revision)
    throw invalid({ revision: problem('validation:max', { max: article.revision }) });
  if (revision < ackRevision) throw new Refusal('ARTICLE_CHANGED');

  const texts = await listTexts(ctx, id);
  const { language, machine, sourceRevision } = shownText(
    article,
    texts,
    seen.language ?? ctx.actor.language,
  );
  const text = { language, machine, sourceRevision: Math.min(sourceRevision, revision) };
  if (misstates(text, seen) && !(await findStanding(ctx, id)).acknowledgedAt)
    throw new Refusal('ARTICLE_CHANGED');

  await recordRead(ctx, article);
  if (await insertAcknowledgement(ctx, { articleId: id, ackRevision, revision, ...text })) {
    await count(ctx, article, 'acknowledged');
  }
}
