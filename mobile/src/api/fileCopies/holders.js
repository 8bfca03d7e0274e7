import { reportError } from '@/platform/crashReports';
import { currentUserId } from '@/redux/store';

import { apiFor } from '../client';
import { copiesHeldBy, dropCopiesWhere, keyOfCopy } from './store';

// The server gives a file to those who read something that holds it, so a copy stays as long as its holder has it.

const HOLDERS = {
  document: { path: '/documents', filesOf: ({ file }) => [file] },
  task: { path: '/tasks', filesOf: ({ attachments }) => attachments },
  article: { path: '/news', filesOf: ({ cover, images, attachments }) => [cover, ...images, ...attachments] },
};
const REVIEW_DELAY_MS = 1000;

const pathOf = (kind, id) => `${HOLDERS[kind].path}/${id}`;

const dropWhere = (userId, isDropped) => dropCopiesWhere(userId, isDropped).catch(reportError);

export const dropCopiesOf = (userId, { orgId, id }) =>
  dropWhere(userId, (copy) => copy.orgId === orgId && copy.id === id);

function fetchOrDropCopies(api, { kind, id }, config) {
  const userId = currentUserId();
  return api.get(pathOf(kind, id), config).catch(async (error) => {
    if (error.isGone) await dropCopiesOf(userId, { orgId: api.orgId, id });
    throw error;
  });
}

/** Fetches a document, task or article, and deletes the copies of the files that it no longer gives this person. */
async function fetchHolder(api, { kind, id }, config) {
  const userId = currentUserId();
  // A file that is opened during the request may be newer than the reply.
  const [held, record] = await Promise.all([
    copiesHeldBy(userId, { orgId: api.orgId, id }).catch(() => []),
    fetchOrDropCopies(api, { kind, id }, config),
  ]);
  const removed = new Set(held.map((copy) => copy.keptKey));
  for (const file of HOLDERS[kind].filesOf(record).filter(Boolean)) {
    for (const thumbnail of [false, true]) removed.delete(keyOfCopy(userId, { kind }, file, thumbnail));
  }
  if (removed.size) await dropWhere(userId, (copy) => copy.id === id && removed.has(copy.keptKey));
  return record;
}

/** A document, task or article, for `useOrgQuery` and `recordQuery`. */
export const holderResource = (kind, id) => ({
  kind,
  id,
  path: pathOf(kind, id),
  request: (api, config) => fetchHolder(api, { kind, id }, config),
});

async function review(userId, holder) {
  if (!(await copiesHeldBy(userId, holder)).length || userId !== currentUserId()) return;
  // A replaced document stays readable until its new edition has been opened.
  const check = holder.kind === 'document' ? fetchOrDropCopies : fetchHolder;
  await check(apiFor(holder.orgId), holder);
}

const dueForReview = new Set();

/** Checks the copies of an item that has changed. Changes that follow each other closely share one request. */
export function reviewCopiesSoon(change) {
  if (!(change.kind in HOLDERS) || dueForReview.has(change.id)) return;
  const userId = currentUserId();
  dueForReview.add(change.id);
  setTimeout(() => {
    dueForReview.delete(change.id);
    // After a failure, the item is checked when it is next opened.
    review(userId, change).catch(() => {});
  }, REVIEW_DELAY_MS);
}
