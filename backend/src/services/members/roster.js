import { isPartner } from '#domain/roles.js';
import { problem } from '#domain/validation.js';
import { invalid } from '#core/errors.js';
import { profileCopy } from '#repositories/accounts/users.js';
import { placeInGroups } from '#repositories/members/groupMembers.js';
import { findGroups } from '#repositories/members/groups.js';
import { upsertMembership } from '#repositories/members/memberships.js';
import { listHostIds } from '#repositories/partners/links.js';
import { lockExclusively, lockShared } from '#repositories/shared/locks.js';
import { callHooks } from '../shared/hooks.js';
import { refreshSockets } from '../shared/notify.js';

/**
 * Taken before any change to roles, groups or who is in them, so that such changes take turns. A change carries over
 * to the hosts of linked groups, so theirs are locked too, in one order for all to rule out a deadlock.
 */
export async function lockRoster(ctx, otherOrgIds = []) {
  const orgIds = new Set([ctx.orgId, ...otherOrgIds, ...(await listHostIds(ctx))]);
  for (const orgId of [...orgIds].sort()) await lockExclusively(ctx.db, `roster:${orgId}`);
}

/** Keeps the roster from changing until the transaction ends, for work that copies from it. Take it first. */
export const holdRoster = (ctx) => lockShared(ctx.db, `roster:${ctx.orgId}`);

/** Every change of someone's role, status or groups ends here, so that features and open sockets follow. */
export async function rosterChanged(ctx, userIds) {
  if (!userIds.length) return;
  // Queued first, so that sockets have left their rooms before a hook's events go out.
  refreshSockets(ctx, userIds);
  await callHooks(ctx, 'membersChanged', userIds);
}

export async function checkGroupsFor(ctx, role, groupIds) {
  const groups = await findGroups(ctx, groupIds);
  if (groups.length < groupIds.length) throw invalid({ groupIds: problem('validation:unknownGroup') });
  if (isPartner(role) && groups.some(({ kind }) => kind !== 'partner')) {
    throw invalid({ groupIds: problem('groups:partnerGroupsOnly') });
  }
}

export function checkFuture(ctx, field, time) {
  if (time && new Date(time) <= ctx.now) throw invalid({ [field]: problem('partners:endInPast') });
}

export function checkAccessEnd(ctx, { role, accessEndsAt }) {
  if (accessEndsAt && !isPartner(role)) throw invalid({ accessEndsAt: problem('partners:endForPartners') });
  checkFuture(ctx, 'accessEndsAt', accessEndsAt);
}

/** Makes a user an active member in their own right. */
export async function admit(ctx, user, { role, groupIds, accessEndsAt = null }) {
  await lockRoster(ctx);
  await upsertMembership(ctx, {
    userId: user.id,
    email: user.email,
    ...profileCopy(user),
    role,
    status: 'active',
    accessEndsAt,
    linked: false,
    joinedAt: ctx.now,
  });
  await placeInGroups(ctx, [{ userId: user.id, groupIds }]);
  await rosterChanged(ctx, [user.id]);
}
