import { found, Refusal } from '#core/errors.js';

import { deleteInvite, touchInvite, upsertInvites } from '#repositories/members/invites.js';
import { findInvitee, findMemberByEmail } from '#repositories/members/memberships.js';
import { countAttempt } from '../shared/attempts.js';
import { audit } from '../shared/audit.js';
import { createOnce } from '../shared/createOnce.js';
import { announceMemberChange, presentMember } from './members.js';
import { checkAccessEnd, checkGroupsFor, holdRoster } from './roster.js';

const MAILS_PER_INVITE = 10;

async function mailInvite(ctx, inviteId) {
  await countAttempt(ctx, { [`invite:${inviteId}`]: MAILS_PER_INVITE });
  await ctx.enqueue('mail-invite', { inviteId });
  announceMemberChange(ctx, inviteId);
}

/** Stores and mails an invite. Whether the address has an account is not even looked up. */
export async function issueInvite(ctx, offer) {
  const [id] = await upsertInvites(ctx, [offer]);
  await mailInvite(ctx, id);
  await audit(ctx, 'invite.sent', id, { role: offer.role, groupIds: offer.groupIds });
}

export async function invite(ctx, { clientId, ...offer }) {
  // An invite made just as its person joins would stay open, and later undo an admin's changes to them.
  await holdRoster(ctx);
  if (await findMemberByEmail(ctx, offer.email)) throw new Refusal('ALREADY_MEMBER');
  await checkGroupsFor(ctx, offer.role, offer.groupIds);
  checkAccessEnd(ctx, offer);
  await createOnce(ctx, 'invite', clientId, () => issueInvite(ctx, offer));
  return presentMember(found(await findInvitee(ctx, offer.email)));
}

export async function resendInvite(ctx, id) {
  found(await touchInvite(ctx, id));
  await mailInvite(ctx, id);
  await audit(ctx, 'invite.resent', id);
}

export async function revokeInvite(ctx, id) {
  // Accepting locks the link and then the invite, and this the other way round, so they must take turns.
  await holdRoster(ctx);
  found(await deleteInvite(ctx, id));
  await audit(ctx, 'invite.revoked', id);
  announceMemberChange(ctx, id);
}
