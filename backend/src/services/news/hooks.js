import { endNamedTracking, refreshHighlights } from '#repositories/news/articles.js';
import { countUnreadArticles } from '#repositories/news/lists.js';
import * as personalData from '#repositories/news/personalData.js';
import { bumpRosterVersion } from '#repositories/news/tallies.js';

export const countUnread = async (ctx, actors) => ({ news: await countUnreadArticles(ctx, actors) });

export const membersChanged = (ctx) => bumpRosterVersion(ctx);

export const itemsTakenOver = (ctx, itemIds) => refreshHighlights(ctx, itemIds);

export async function organizationChanged(ctx, organization, before) {
  if (organization.readTracking !== before.readTracking) await endNamedTracking(ctx);
}

export const exportPerson = async (ctx, userId) => ({
  articles: await personalData.listTextsAuthoredBy(ctx, userId),
  articleEdits: await personalData.listRevisionsBy(ctx, userId),
  articleReads: await personalData.listReadsOf(ctx, userId),
  articleAcknowledgements: await personalData.listAcknowledgementsOf(ctx, userId),
  articleAudiences: await personalData.listCohortsOf(ctx, userId),
});

/** Acknowledgements stay, as those of a former member. */
export const erasePerson = (ctx, userId) => personalData.forgetReader(ctx, userId);
