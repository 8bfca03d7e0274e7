export const insertSession = (db, session) => db.insertInto('sessions').values(session).execute();

export const updateSession = (db, id, changes) =>
  db.updateTable('sessions').set(changes).where('id', '=', id).execute();

export const deleteSession = (db, id) => db.deleteFrom('sessions').where('id', '=', id).execute();

export const deleteSessionsOf = (db, userId, { except = null } = {}) =>
  db.deleteFrom('sessions').where('userId', '=', userId).where('id', 'is distinct from', except).execute();

export const findSessionUser = (db, sessionId) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .selectAll('users')
    .where('sessions.id', '=', sessionId)
    .executeTakeFirst();

export const insertRefreshToken = (db, token) => db.insertInto('refreshTokens').values(token).execute();

/** Locks the token's session, so that refreshes of one sign-in take turns. */
export const lockRefreshToken = (db, tokenHash, now) =>
  db
    .selectFrom('refreshTokens')
    .innerJoin('sessions', 'sessions.id', 'refreshTokens.sessionId')
    .select(['sessionId', 'userId', 'generation', 'usedGeneration'])
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', now)
    .forUpdate('sessions')
    .executeTakeFirst();

export async function deleteLapsedSessions(db, now) {
  await db.deleteFrom('refreshTokens').where('expiresAt', '<', now).execute();
  await db
    .deleteFrom('sessions')
    .where(({ not, exists, selectFrom }) =>
      not(exists(selectFrom('refreshTokens').select('sessionId').whereRef('sessionId', '=', 'sessions.id'))),
    )
    .execute();
}
