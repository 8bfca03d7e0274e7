import { newAccountSchema } from '#domain/schemas/accounts.js';
import { problem } from '#domain/validation.js';
import { Refusal } from '#core/errors.js';
import { newId } from '#core/ids.js';
import { hashPassword } from '#core/passwords.js';
import { validate } from '#core/validate.js';
import { findUserByEmail, insertUser } from '#repositories/accounts/users.js';
import { deleteInvite, findInviteWithOrganization } from '#repositories/members/invites.js';
import { announceMemberChange } from '../members/members.js';
import { admit, lockRoster } from '../members/roster.js';
import { audit } from '../shared/audit.js';
import { switchScope } from '../shared/context.js';
import { readLink, spendLink } from './links.js';
import { verifyPassword } from './passwords.js';
import { startSession } from './sessions.js';

export async function createUser(ctx, account) {
  const user = await insertUser(ctx.db, { id: newId(), createdAt: ctx.now, ...account });
  // The address got an account while the password was being hashed, so that account's password is needed.
  if (!user) throw new Refusal('WRONG_CREDENTIALS');
  return user;
}

async function readInvite(ctx, token) {
  const { inviteId } = await readLink(ctx, 'invite', token);
  const invite = await findInviteWithOrganization(ctx.db, inviteId);
  if (!invite) throw new Refusal('LINK_INVALID');
  return { invite, hasAccount: Boolean(await findUserByEmail(ctx.db, invite.email)) };
}

/** Only the owner of the mailbox has the token, so they may learn that the address has an account. */
export async function previewInvite(ctx, token) {
  const { invite, hasAccount } = await readInvite(ctx, token);
  const { orgName, role, email, displayName } = invite;
  return {
    orgName,
    role,
    email,
    displayName,
    language: invite.language ?? invite.defaultLanguage,
    hasAccount,
  };
}

async function existingAccount(caller, { email }, { password }, device) {
  const user = await verifyPassword(caller, { email, password }, device);
  if (!user)
    throw new Refusal('WRONG_CREDENTIALS', { fields: { password: problem('errors:WRONG_PASSWORD') } });
  return () => user;
}

async function newAccount({ email, language }, input) {
  const { displayName, password } = validate(newAccountSchema, input);
  const passwordHash = await hashPassword(password);
  return (ctx) => createUser(ctx, { email, language: input.language ?? language, displayName, passwordHash });
}

export async function acceptInvite(caller, input, device) {
  const { invite, hasAccount } = await caller.transact((ctx) => readInvite(ctx, input.token));
  const obtainUser = await (hasAccount
    ? existingAccount(caller, invite, input, device)
    : newAccount(invite, input));
  return caller.transact(async (ctx) => {
    // The roster before the invite, which is the order in which an import takes them.
    await lockRoster({ ...ctx, orgId: invite.orgId });
    await spendLink(ctx, 'invite', input.token);
    const user = await obtainUser(ctx);
    await switchScope({ ...ctx, user }, invite.orgId, async (inside) => {
      const offer = await deleteInvite(inside, invite.id);
      if (!offer) throw new Refusal('LINK_INVALID');
      await admit(inside, user, offer);
      await audit(inside, 'invite.accepted', invite.id, { role: offer.role });
      announceMemberChange(inside, user.id);
    });
    return { ...(await startSession(ctx, user, device)), orgId: invite.orgId };
  });
}
