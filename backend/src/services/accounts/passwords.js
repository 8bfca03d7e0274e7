import { problem } from '#domain/validation.js';
import { Refusal } from '#core/errors.js';
import { hashPassword, passwordMatches } from '#core/passwords.js';
import { deleteLinkTokensOf } from '#repositories/accounts/linkTokens.js';
import { findUser, findUserByEmail, updateUser } from '#repositories/accounts/users.js';
import { countAttempt } from '../shared/attempts.js';
import { readLink, spendLink } from './links.js';
import { endSessionsOf, startSession } from './sessions.js';

// Hashing is slow on purpose, so these use cases take `transact` and hash between transactions.

/** The user with this address and password, or null. Failed tries are limited; a store shares one IP address. */
export async function verifyPassword({ transact }, { email, password }, { ip }) {
  const limits = { [`password:${email}:${ip}`]: 10, [`password:${email}`]: 100, [`password-ip:${ip}`]: 1000 };
  const [takeBack, user] = await transact(async (ctx) => [
    await countAttempt(ctx, limits),
    await findUserByEmail(ctx.db, email),
  ]);
  if (!(await passwordMatches(user?.passwordHash, password))) return null;
  await transact(takeBack);
  return user;
}

/** For a signed-in user who must prove it again. `field` names the input that held the password. */
export async function confirmPassword(caller, { password, field }, device) {
  if (await verifyPassword(caller, { email: caller.user.email, password }, device)) return;
  throw new Refusal('WRONG_PASSWORD', { fields: { [field]: problem('errors:WRONG_PASSWORD') } });
}

export async function signIn(caller, credentials, device) {
  const user = await verifyPassword(caller, credentials, device);
  if (!user) throw new Refusal('WRONG_CREDENTIALS');
  return caller.transact((ctx) => startSession(ctx, user, device));
}

export async function signInByLink(ctx, token, device) {
  const { userId } = await spendLink(ctx, 'magic-link', token);
  return startSession(ctx, await findUser(ctx.db, userId), device);
}

/** A new password ends every other way in. */
async function replacePassword(ctx, userId, passwordHash) {
  await deleteLinkTokensOf(ctx.db, userId);
  const user = await updateUser(ctx.db, userId, { passwordHash });
  // Last, since the two above wait for sign-ins that are being made.
  await endSessionsOf(ctx, userId, { except: ctx.sessionId });
  return user;
}

export async function resetPassword({ transact }, { token, password }, device) {
  await transact((ctx) => readLink(ctx, 'reset-password', token));
  const passwordHash = await hashPassword(password);
  return transact(async (ctx) => {
    const { userId } = await spendLink(ctx, 'reset-password', token);
    return startSession(ctx, await replacePassword(ctx, userId, passwordHash), device);
  });
}

export async function changePassword(caller, { currentPassword, password }, device) {
  await confirmPassword(caller, { password: currentPassword, field: 'currentPassword' }, device);
  const passwordHash = await hashPassword(password);
  await caller.transact((ctx) => replacePassword(ctx, ctx.user.id, passwordHash));
}
