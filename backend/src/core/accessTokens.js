import { SignJWT } from 'jose/jwt/sign';
import { jwtVerify } from 'jose/jwt/verify';
import { LRUCache } from 'lru-cache';
import { Refusal } from './errors.js';

const ALGORITHM = 'HS256';
const ACCESS_TOKEN_SECONDS = 15 * 60;

/** A token only proves who is asking. Their sign-in and membership are looked up on every request. */
export async function createAccessTokens(secret) {
  const usage = [{ name: 'HMAC', hash: 'SHA-256' }, false, ['sign', 'verify']];
  const key = await crypto.subtle.importKey('raw', Buffer.from(secret), ...usage);
  const verified = new LRUCache({ max: 20_000 });

  async function check(token) {
    const { payload } = await jwtVerify(token, key, { algorithms: [ALGORITHM] });
    const identity = { userId: payload.sub, sessionId: payload.sid, expiresAt: payload.exp * 1000 };
    verified.set(token, identity);
    return identity;
  }

  return {
    issue: ({ userId, sessionId }, seconds = ACCESS_TOKEN_SECONDS) =>
      new SignJWT({ sid: sessionId })
        .setProtectedHeader({ alg: ALGORITHM })
        .setSubject(userId)
        .setIssuedAt()
        .setExpirationTime(`${seconds}s`)
        .sign(key),

    async identify(token) {
      const identity = verified.get(token) ?? (await check(token).catch(() => null));
      if (!identity || identity.expiresAt <= Date.now()) throw new Refusal('NOT_SIGNED_IN');
      return identity;
    },
  };
}
