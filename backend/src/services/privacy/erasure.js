import { isAdmin } from '#domain/roles.js';
import { Refusal } from '#core/errors.js';
import { deleteLinkTokensOf } from '#repositories/accounts/linkTokens.js';
import { avatarKey } from '#repositories/files/files.js';
import { hasOtherAdmin } from '#repositories/members/memberships.js';
import * as people from '#repositories/privacy/people.js';
import { confirmPassword } from '../accounts/passwords.js';
import { endSessionsOf } from '../accounts/sessions.js';
import { deleteFromStorage, sweepFiles } from '../files/removal.js';
import { announceMemberChange } from '../members/members.js';
import { lockRoster, rosterChanged } from '../members/roster.js';
import { audit } from '../shared/audit.js';
import { acrossOrganizations, switchScope } from '../shared/context.js';
import { callHooks } from '../shared/hooks.js';

async function leave(ctx, userId, { role, status, organization }) {
  if (isAdmin(role) && status === 'active' && !(await hasOtherAdmin(ctx, userId))) {
    throw new Refusal('LAST_ADMIN_OF', { values: { organization } });
  }
  await people.anonymizeMembership(ctx, userId);
  await audit(ctx, 'member.erased', userId);
  await rosterChanged(ctx, [userId]);
  announceMemberChange(ctx, userId);
}

/** Ends all access and hides the name at once. The job below removes the rest. */
export async function requestDeletion(caller, { password }, device) {
  await confirmPassword(caller, { password, field: 'password' }, device);
  await caller.transact(async (ctx) => {
    const { db, user } = ctx;
    const orgIds = (await people.listAllMemberships(db, user.id)).map(({ orgId }) => orgId);
    if (orgIds.length) await lockRoster({ ...ctx, orgId: orgIds[0] }, orgIds);
    // Read again under the lock, since the last other admin may just have gone.
    for (const membership of await people.listAllMemberships(db, user.id)) {
      await switchScope(ctx, membership.orgId, (inside) => leave(inside, user.id, membership));
    }
    await deleteLinkTokensOf(db, user.id);
    await people.markForErasure(db, user.id, ctx.now);
    await endSessionsOf(ctx, user.id);
    await ctx.enqueue('erase-accounts', {});
  });
}

async function eraseNextAccount(ctx) {
  const user = await people.lockNextUserToErase(ctx.db);
  if (!user) return false;
  for (const { orgId } of await people.listAllMemberships(ctx.db, user.id)) {
    await switchScope(ctx, orgId, async (inside) => {
      await callHooks(inside, 'erasePerson', user.id);
      await people.deleteTracesIn(inside, user.id);
      await people.anonymizeMembership(inside, user.id);
    });
  }
  if (user.avatarUrl) await deleteFromStorage(ctx, [avatarKey(user.avatarUrl)]);
  await people.deleteAccount(ctx.db, user);
  // Before the commit, since afterwards nothing knows the address any more.
  await ctx.runtime.mail.forget(user.email);
  return true;
}

export async function eraseAccounts(runtime) {
  while (await acrossOrganizations(runtime, eraseNextAccount)) await sweepFiles(runtime);
}
