import { Refusal } from '#core/errors.js';
import { newId } from '#core/ids.js';
import { hashSecret, newSecret } from '#core/secrets.js';
import { deleteLapsedLinkTokens } from '#repositories/accounts/linkTokens.js';
import * as sessions from '#repositories/accounts/sessions.js';
import { findUser, holdUser } from '#repositories/accounts/users.js';
import { deleteLapsedAttempts } from '#repositories/shared/attempts.js';
import { loadActors } from '../shared/callers.js';
import { refreshSockets } from '../shared/notify.js';
import { presentUser } from './profile.js';

export const REFRESH_TOKEN_SECONDS = 90 * 24 * 3600;

async function issueTokens(ctx, user, sessionId, generation) {
  const refreshToken = newSecret();
  const expiresAt = new Date(+ctx.now + REFRESH_TOKEN_SECONDS * 1000);
  await sessions.insertRefreshToken(ctx.db, {
    tokenHash: hashSecret(refreshToken),
    sessionId,
    generation,
    expiresAt,
  });
  const accessToken = await ctx.runtime.accessTokens.issue({ userId: user.id, sessionId });
  return { accessToken, refreshToken, user: presentUser(user) };
}

/** `proven` is the account as it was when its password was checked. A reset or a deletion since then counts. */
export async function startSession(ctx, proven, { userAgent }) {
  const user = await holdUser(ctx.db, proven.id);
  if (user?.passwordHash !== proven.passwordHash || user.deletionRequestedAt)
    throw new Refusal('WRONG_CREDENTIALS');
  const id = newId();
  await sessions.insertSession(ctx.db, {
    id,
    userId: user.id,
    userAgent,
    createdAt: ctx.now,
    refreshedAt: ctx.now,
  });
  return issueTokens(ctx, user, id, 0);
}

export async function endSession(ctx, { sessionId, userId }) {
  await sessions.deleteSession(ctx.db, sessionId);
  refreshSockets(ctx, [userId]);
}

export async function endSessionsOf(ctx, userId, options) {
  await sessions.deleteSessionsOf(ctx.db, userId, options);
  refreshSockets(ctx, [userId]);
}

const lockToken = (ctx, token = '') => sessions.lockRefreshToken(ctx.db, hashSecret(token), ctx.now);

/**
 * A token works until one of a later generation has been used, so a lost reply costs nothing. After that, whoever
 * brings it has a copy, and the sign-in ends.
 */
export async function refreshSession({ transact }, refreshToken) {
  const session = await transact(async (ctx) => {
    const token = await lockToken(ctx, refreshToken);
    if (!token) return null;
    // Returning, not throwing, lets the end of the sign-in commit.
    if (token.generation < token.usedGeneration) return endSession(ctx, token);
    if (!(await loadActors(ctx, token.userId, { limit: 1 })).length)
      throw new Refusal('NO_ACTIVE_MEMBERSHIP');
    await sessions.updateSession(ctx.db, token.sessionId, {
      usedGeneration: token.generation,
      refreshedAt: ctx.now,
    });
    return issueTokens(ctx, await findUser(ctx.db, token.userId), token.sessionId, token.generation + 1);
  });
  if (!session) throw new Refusal('SESSION_ENDED');
  return session;
}

export async function signOut(ctx, refreshToken) {
  const token = await lockToken(ctx, refreshToken);
  if (token) await endSession(ctx, token);
}

export async function deleteLapsedCredentials({ db, now }) {
  await sessions.deleteLapsedSessions(db, now);
  await deleteLapsedLinkTokens(db, now);
  await deleteLapsedAttempts(db, now);
}
