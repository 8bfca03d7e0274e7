import { ADMINS } from '#policies/actors.js';
import { placeByLinks } from '#repositories/members/groupMembers.js';
import * as people from '#repositories/partners/linkPeople.js';
import { updateLink } from '#repositories/partners/links.js';
import { rosterChanged } from '../members/roster.js';
import { audit } from '../shared/audit.js';
import { switchScope } from '../shared/context.js';
import { announceChange } from '../shared/notify.js';
import { tellAdmins } from './adminMail.js';

export const announceLinkChange = (ctx, id) => announceChange(ctx, { kind: 'link', id }, [ADMINS]);

/** Works in the link's other organization as nobody, so that its log never names this one's people. */
export const onOtherSide = (ctx, orgId, work) => switchScope({ ...ctx, user: undefined }, orgId, work);

/** In the host: gives these people the access that its links now add up to. */
export async function applyLinks(ctx, userIds) {
  if (!userIds.length) return;
  await people.settleLinkedMemberships(ctx, userIds);
  await placeByLinks(ctx, userIds);
  await rosterChanged({ ...ctx, causedByLink: true }, userIds);
  announceChange(ctx, { kind: 'member' }, [ADMINS]);
}

export async function setBarred(ctx, userId, barred) {
  await people.barPeople(ctx, [userId], barred);
  await applyLinks(ctx, [userId]);
}

/** In the guest: carries its group's staff over to the host, all of them or those `among` some. */
export async function syncLink(ctx, link, among) {
  const profiles = await people.listCrossingProfiles(ctx, link.guestGroupId, among);
  await onOtherSide(ctx, link.orgId, async (host) => {
    const added = await people.addLinkPeople(host, link, profiles);
    const removed = await people.removeLinkPeople(host, link.id, {
      among,
      keep: profiles.map(({ userId }) => userId),
    });
    if (!added.length && !removed.length) return;
    await applyLinks(host, [...added, ...removed]);
    await audit(host, 'link.rosterChanged', link.id, { added, removed });
    announceLinkChange(host, link.id);
    if (!added.length) return;
    const facts = { linkId: link.id, groupId: link.groupId, number: added.length };
    await tellAdmins(host, link.requiresApproval ? 'waiting' : 'added', facts);
  });
}

/** Ends a link from either side, and with it all the access that it gave. */
export async function closeLink(ctx, link) {
  const inSide = (orgId, work) => (orgId === ctx.orgId ? work(ctx) : onOtherSide(ctx, orgId, work));
  await inSide(link.orgId, async (host) => {
    await updateLink(host.db, link.id, { status: 'ended', codeHash: null });
    await applyLinks(host, await people.removeLinkPeople(host, link.id));
  });
  for (const orgId of [link.orgId, link.guestOrgId].filter(Boolean)) {
    await inSide(orgId, async (side) => {
      await audit(side, 'link.ended', link.id);
      announceLinkChange(side, link.id);
    });
  }
}
