import { Refusal } from '#core/errors.js';
import { hashSecret, newSecret } from '#core/secrets.js';
import { findLinkToken, insertLinkToken, takeLinkToken } from '#repositories/accounts/linkTokens.js';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

/** By purpose, which is also the path of the screen that the link opens. */
const LIFETIMES = {
  setup: 7 * DAY,
  invite: 14 * DAY,
  'magic-link': 15 * MINUTE,
  'reset-password': 60 * MINUTE,
};

/** Makes a single-use link for a `userId` or an `inviteId`. Only the token's hash is stored. */
export async function issueLink(ctx, purpose, subject = {}) {
  const token = newSecret();
  const expiresAt = new Date(+ctx.now + LIFETIMES[purpose]);
  await insertLinkToken(ctx.db, { tokenHash: hashSecret(token), purpose, ...subject, expiresAt });
  return `${ctx.runtime.publicUrl}/${purpose}?token=${token}`;
}

const linkBy = (lookUp) => async (ctx, purpose, token) => {
  const link = await lookUp(ctx.db, { tokenHash: hashSecret(token), purpose, now: ctx.now });
  if (!link) throw new Refusal('LINK_INVALID');
  return link;
};

export const readLink = linkBy(findLinkToken);
export const spendLink = linkBy(takeLinkToken);
