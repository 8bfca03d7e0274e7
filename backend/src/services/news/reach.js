import { aggregateCells, readCurve, SMALLEST_CELL, sumCells } from '#domain/news/cells.js';
import { Refusal } from '#core/errors.js';
import { loadFollowedArticle, trackingOf } from '#policies/news.js';
import { coversEveryone, coversGroup } from '#policies/people.js';
import * as breakdowns from '#repositories/news/breakdowns.js';
import { countReach } from '#repositories/news/tallies.js';

const { ADDED_LATER, NO_LOCATION } = breakdowns;
const isPlace = (key) => key !== ADDED_LATER && key !== NO_LOCATION;
const leastReadFirst = (a, b) => a.read / a.recipients - b.read / b.recipients || b.recipients - a.recipients;

export async function getReach(ctx, id) {
  const { article } = await loadFollowedArticle(ctx, id);
  return countReach(ctx, article);
}

/** Names the cells, and leaves out those that reach beyond the scope. */
async function presentLocations(ctx, cells, scope) {
  const places = await breakdowns.listLocations(ctx, cells.flatMap(({ keys }) => keys).filter(isPlace));
  const byId = new Map(places.map((place, order) => [place.id, { ...place, order }]));
  const covered = (key) => (isPlace(key) ? coversGroup(scope, byId.get(key)) : coversEveryone(scope));
  return cells
    .filter(({ keys }) => keys.every(covered))
    .map(({ keys, ...counts }) => ({
      groups: keys
        .filter(isPlace)
        .map((key) => byId.get(key))
        .sort((a, b) => a.order - b.order)
        .map(({ id, name }) => ({ id, name })),
      withoutLocation: keys.includes(NO_LOCATION),
      addedLater: keys.includes(ADDED_LATER),
      ...counts,
    }));
}

const presentLanguages = ({ keys, ...counts }) => ({
  languages: keys.filter((key) => key !== ADDED_LATER).sort(),
  addedLater: keys.includes(ADDED_LATER),
  ...counts,
});

/** A manager who does not own the article gets the curve, and the locations within their own groups. */
export async function getBreakdown(ctx, id) {
  const { article, scope } = await loadFollowedArticle(ctx, id);
  if (!article.publishedAt) throw new Refusal('ARTICLE_NOT_PUBLISHED');
  const tracking = trackingOf(ctx.actor, article);
  const named = tracking === 'named';
  const { defaultLanguage } = ctx.actor.organization;
  const { periods, parts, byLocation, byLanguage } = await breakdowns.countReads(ctx, article, {
    named,
    defaultLanguage,
  });
  const cells = named
    ? { locations: sumCells(byLocation, 'location'), languages: sumCells(byLanguage, 'language') }
    : aggregateCells(parts);
  return {
    tracking,
    curve: [{ at: article.publishedAt, read: 0 }, ...readCurve(periods, ctx.now, named ? 1 : SMALLEST_CELL)],
    locations: (await presentLocations(ctx, cells.locations, scope)).sort(leastReadFirst),
    languages: coversEveryone(scope) ? cells.languages.map(presentLanguages).sort(leastReadFirst) : [],
  };
}
