import { found } from '#core/errors.js';
import { listSessionsOf } from '#repositories/privacy/people.js';
import { endSession } from '../accounts/sessions.js';

export async function listSignIns(ctx) {
  const sessions = await listSessionsOf(ctx.db, ctx.user.id);
  return {
    items: sessions.map((session) => ({ ...session, current: session.id === ctx.sessionId })),
    nextCursor: null,
  };
}

export async function endSignIn(ctx, sessionId) {
  found((await listSessionsOf(ctx.db, ctx.user.id)).some(({ id }) => id === sessionId));
  await endSession(ctx, { sessionId, userId: ctx.user.id });
}
