import { isPartner } from '#domain/roles.js';
import { inBatches } from '#core/batches.js';
import { Refusal } from '#core/errors.js';
import { rooms } from '#core/rooms.js';
import { loadSignIns } from '#services/shared/callers.js';

const SIGN_INS_AT_ONCE = 250;

const roomsOf = ({ orgId, role, principals }) => [
  ...principals.map((id) => rooms.principal(orgId, id)),
  ...(isPartner(role) ? [rooms.partners(orgId)] : []),
];

/**
 * Returns `grantFor(caller)`: the rooms that a socket's caller may be in, and when that must be looked at again. After
 * a restart everyone connects at once, so the look-ups share statements and leave the other connections to requests.
 */
export function createGrants(runtime) {
  const loadSignIn = inBatches((sessionIds) => loadSignIns(runtime, sessionIds), {
    atMost: SIGN_INS_AT_ONCE,
  });

  return async function grantFor(caller) {
    const { userId, sessionId, expiresAt } = caller.identity;
    const signIn = await loadSignIn(sessionId);
    if (!signIn) throw new Refusal('NOT_SIGNED_IN');
    const { actors, language } = signIn;
    const active = actors.find(({ orgId }) => orgId === caller.orgId);
    caller.languages = [language, active?.organization.defaultLanguage];
    if (!active) throw new Refusal('NO_ACTIVE_MEMBERSHIP');
    const endings = actors
      .filter((actor) => actor.accessEndsAt)
      .map((actor) => actor.accessEndsAt - runtime.now());
    return {
      rooms: [rooms.member(caller.orgId, userId), ...actors.flatMap(roomsOf)],
      reviewInMs: Math.min(expiresAt - Date.now(), ...endings),
    };
  };
}
