import { found, Refusal } from '#core/errors.js';
import { readCursor, toPage } from '#core/paging.js';
import { isHost, loadHostedLink, loadLink } from '#policies/links.js';
import { listLinkUserIds } from '#repositories/partners/linkPeople.js';
import { describeLinks, updateLink } from '#repositories/partners/links.js';
import { checkFuture, lockRoster } from '../members/roster.js';
import { audit } from '../shared/audit.js';
import { switchScope } from '../shared/context.js';
import { announceLinkChange, applyLinks, closeLink } from './linkedRoster.js';

const endOf = (link) =>
  link.status === 'offered' ? Math.min(link.codeExpiresAt, link.endsAt ?? Infinity) : link.endsAt;

const statusOf = (link, now) => (endOf(link) && endOf(link) <= now ? 'ended' : link.status);

/** Each side sees its own group and the other's name. Whom the host approved or barred is the host's business. */
function present({ orgId, now }, link) {
  const host = isHost(orgId, link);
  return {
    id: link.id,
    side: host ? 'host' : 'guest',
    status: statusOf(link, now),
    groupId: link.ownGroupId,
    groupName: link.ownGroupName,
    otherOrgName: link.otherOrgName,
    requiresApproval: link.requiresApproval,
    endsAt: link.endsAt,
    codeExpiresAt: link.status === 'offered' ? link.codeExpiresAt : null,
    createdAt: link.createdAt,
    peopleCount: host ? link.approvedCount : link.offeredCount,
    waitingCount: host ? link.waitingCount : 0,
  };
}

const describe = (ctx, filter) =>
  switchScope(ctx, null, (across) => describeLinks(across, ctx.orgId, filter));

/** Those of these links that the organization is a side of. */
export const findLinks = async (ctx, ids) =>
  (await describe(ctx, { ids, limit: ids.length })).map((row) => present(ctx, row));

export const getLink = async (ctx, id) => found((await findLinks(ctx, [id]))[0]);

export async function listLinks(ctx, { groupId, cursor, limit }) {
  const rows = await describe(ctx, { groupId, before: readCursor(cursor, 'id'), limit: limit + 1 });
  return toPage(
    rows,
    limit,
    (row) => [row.id],
    (row) => present(ctx, row),
  );
}

/** The way to a link whose terms or people the host is about to change. */
export async function lockOpenLink(ctx, id) {
  await lockRoster(ctx);
  const link = await loadHostedLink(ctx, id);
  if (statusOf(link, ctx.now) === 'ended') throw new Refusal('LINK_ENDED');
  return link;
}

export async function changeLink(ctx, id, changes) {
  await lockOpenLink(ctx, id);
  checkFuture(ctx, 'endsAt', changes.endsAt);
  await updateLink(ctx.db, id, changes);
  if (changes.endsAt !== undefined) await applyLinks(ctx, await listLinkUserIds(ctx, id));
  await audit(ctx, 'link.changed', id, changes);
  announceLinkChange(ctx, id);
  return getLink(ctx, id);
}

export async function endLink(ctx, id) {
  await lockRoster(ctx);
  const link = await loadLink(ctx, id);
  if (link.status !== 'ended') await closeLink(ctx, link);
  return getLink(ctx, id);
}
