import { listGuestLinks, listLinksOfGroup } from '#repositories/partners/links.js';
import { closeLink, syncLink } from './linkedRoster.js';

export async function membersChanged(ctx, userIds) {
  // A change that a link brought about stops at the host.
  if (ctx.causedByLink) return;
  for (const link of await listGuestLinks(ctx)) await syncLink(ctx, link, userIds);
}

export async function groupChanged(ctx, group) {
  if (!group.archived) return;
  for (const link of await listLinksOfGroup(ctx, group.id)) await closeLink(ctx, link);
}
