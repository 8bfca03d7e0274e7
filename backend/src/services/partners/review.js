import { ITEM_KINDS } from '#domain/items.js';
import { isPartner } from '#domain/roles.js';
import { csvDownload } from '#core/csv.js';
import { found, notFound } from '#core/errors.js';
import { allItems, readCursor, toPage } from '#core/paging.js';
import { wordingForActor } from '#core/wording.js';
import { knownPeopleScope } from '#policies/people.js';
import { findSourceNames } from '#repositories/partners/links.js';
import * as review from '#repositories/partners/review.js';
import { findPeople } from '../members/people.js';
import { audit } from '../shared/audit.js';
import { loadActor, loadActorsHere } from '../shared/callers.js';
import { switchScope } from '../shared/context.js';

const EXPORT_PAGE = 200;

export async function listPartners(ctx, { q, userId, cursor, limit }) {
  const rows = await review.listPartners(ctx, {
    q,
    userId,
    after: readCursor(cursor, 'text', 'id'),
    limit: limit + 1,
  });
  const userIds = rows.map((row) => row.userId);
  const sources = await switchScope(ctx, null, (across) => findSourceNames(across, ctx.orgId, userIds));
  return toPage(
    rows,
    limit,
    (row) => [row.sortName, row.userId],
    ({ sortName, ...partner }) => ({ ...partner, sources: sources.get(partner.userId) ?? [] }),
  );
}

/** The partner as an actor, so that a review runs through the policies that serve them. */
async function loadPartner(ctx, userId) {
  const actor = await loadActor(ctx, userId);
  if (!isPartner(actor?.role)) throw notFound();
  return actor;
}

/** Partners in the same groups know as many people as each other, so one of them is counted for all. */
async function countKnownPeople(ctx, actors) {
  const groupsOf = ({ groupIds }) => groupIds.toSorted().join();
  const samples = new Map(actors.map((actor) => [groupsOf(actor), actor]));
  const counts = await review.countOthersInScope(ctx, [...samples.values()], knownPeopleScope);
  const byGroups = new Map([...samples.keys()].map((groups, index) => [groups, counts[index]]));
  return new Map(actors.map((actor) => [actor.userId, byGroups.get(groupsOf(actor))]));
}

/** A page of partners with their figures. Someone whose access ends just then is left out. */
async function reviewPage(ctx, filter) {
  const page = await listPartners(ctx, filter);
  const actors = await loadActorsHere(
    ctx,
    page.items.map(({ userId }) => userId),
  );
  const known = await countKnownPeople(ctx, actors);
  const readable = await review.countReadableItems(ctx, actors, ITEM_KINDS);
  const items = page.items
    .filter(({ userId }) => known.has(userId))
    .map((partner) => ({
      ...partner,
      knownPeople: known.get(partner.userId),
      readable: readable.get(partner.userId),
    }));
  return { ...page, items };
}

export const reviewPartner = async (ctx, userId) =>
  found((await reviewPage(ctx, { userId, limit: 1 })).items[0]);

export const listKnownPeople = async (ctx, userId, page) =>
  findPeople({ ...ctx, actor: await loadPartner(ctx, userId) }, page);

export async function exportReview({ actor, transact }) {
  await transact((ctx) => audit(ctx, 'partners.reviewExported', ctx.orgId));
  const t = wordingForActor(actor);
  const word = (key) => t(`partners:review.${key}`);

  async function* rows() {
    for await (const partner of allItems((cursor) =>
      transact((ctx) => reviewPage(ctx, { cursor, limit: EXPORT_PAGE }), { readOnly: true }),
    )) {
      yield [
        partner.displayName,
        partner.groups.map(({ name }) => name).join(' | '),
        [...(partner.linked ? [] : [word('invited')]), ...partner.sources].join(' | '),
        partner.accessEndsAt,
        partner.lastActiveAt,
        partner.knownPeople,
        ...ITEM_KINDS.map((kind) => partner.readable[kind]),
      ];
    }
  }
  const header = ['name', 'groups', 'source', 'endsAt', 'lastActiveAt', 'people', ...ITEM_KINDS].map(word);
  return csvDownload({ name: word('file'), language: actor.language, header, rows: rows() });
}
