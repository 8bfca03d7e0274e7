const usable = (query, { tokenHash, purpose, now }) =>
  query.where('tokenHash', '=', tokenHash).where('purpose', '=', purpose).where('expiresAt', '>', now);

export const insertLinkToken = (db, token) => db.insertInto('linkTokens').values(token).execute();

export const findLinkToken = (db, lookup) =>
  usable(db.selectFrom('linkTokens'), lookup).selectAll().executeTakeFirst();

export const takeLinkToken = (db, lookup) =>
  usable(db.deleteFrom('linkTokens'), lookup).returningAll().executeTakeFirst();

export const deleteLinkTokensOf = (db, userId) =>
  db.deleteFrom('linkTokens').where('userId', '=', userId).execute();

export const deleteLapsedLinkTokens = (db, now) =>
  db.deleteFrom('linkTokens').where('expiresAt', '<', now).execute();
