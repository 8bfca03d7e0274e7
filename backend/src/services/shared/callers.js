import { isPartner } from '#domain/roles.js';
import { ID_PATTERN } from '#domain/ids.js';
import { Refusal } from '#core/errors.js';
import { ACCOUNT_ACCESS, requireAccess, toActor } from '#policies/actors.js';
import { findSessionUser } from '#repositories/accounts/sessions.js';
import {
  findActiveMembership,
  findActiveMemberships,
  findSessionMemberships,
  listActiveMemberships,
  listSessionMemberships,
} from '#repositories/members/actors.js';
import { updateMembership } from '#repositories/members/memberships.js';
import { acrossOrganizations, inOrganization } from './context.js';
import { workEagerly } from './eagerWork.js';

// A caller is `{ identity, orgId, languages }`: who a request or socket event comes from.
// The languages of the person and the organization go to its front, so that a refusal is worded for them.

function asUser(runtime, caller, access, work, options) {
  const authorized = async (ctx) => {
    const user = await findSessionUser(ctx.db, caller.identity.sessionId);
    if (!user) throw new Refusal('NOT_SIGNED_IN');
    caller.languages = [user.language, ...caller.languages];
    await ACCOUNT_ACCESS[access](user, ctx);
    return work({ ...ctx, user, sessionId: caller.identity.sessionId });
  };
  return acrossOrganizations(runtime, authorized, options);
}

const ACTIVITY_PRECISION_MS = 5 * 60_000;

/** In a transaction of its own, since the request's may be read-only. */
function noteActivity({ runtime, orgId, now, afterCommit }, { userId, lastActiveAt }) {
  if (now - lastActiveAt < ACTIVITY_PRECISION_MS) return;
  afterCommit(() =>
    inOrganization(runtime, orgId, (ctx) => updateMembership(ctx, userId, { lastActiveAt: now })),
  );
}

function admit(ctx, caller, access, membership) {
  if (!membership) throw new Refusal('NOT_SIGNED_IN');
  if (!membership.role) throw new Refusal('NO_ACTIVE_MEMBERSHIP');
  const actor = toActor(membership);
  caller.languages = [actor.language, actor.organization.defaultLanguage];
  requireAccess(actor, access);
  if (isPartner(actor.role)) noteActivity(ctx, membership);
  return actor;
}

function asMember(runtime, caller, access, work, { readOnly, shared, eager } = {}) {
  const { orgId, identity } = caller;
  if (!ID_PATTERN.test(orgId)) throw new Refusal('NO_ACTIVE_MEMBERSHIP');
  if (shared) {
    return runtime.readShared(orgId, identity.sessionId, (ctx, membership) =>
      work({ ...ctx, actor: admit(ctx, caller, access, membership) }),
    );
  }
  const check = async (ctx) =>
    admit(ctx, caller, access, (await findSessionMemberships(ctx, [identity.sessionId]))[0]);
  if (eager) return workEagerly(runtime, caller, { check, work });
  const authorized = async (ctx) => work({ ...ctx, actor: await check(ctx) });
  return inOrganization(runtime, orgId, authorized, { readOnly });
}

/**
 * Runs `work` in a transaction in which the caller's sign-in, membership and role are checked. Two options are for
 * busy work that does nothing outside its transaction: `shared` for a quick read (sharedReads.js), and `eager` for a
 * change (eagerWork.js).
 */
export async function asCaller(runtime, caller, access, work, options) {
  if (access === 'public') return acrossOrganizations(runtime, work, options);
  const authorize = access in ACCOUNT_ACCESS ? asUser : asMember;
  return authorize(runtime, caller, access, work, options);
}

/** The actor that a person would be in the context's organization, or null without access. */
export async function loadActor(ctx, userId) {
  const membership = await findActiveMembership(ctx, userId);
  return membership ? toActor(membership) : null;
}

/** The same for many people at once, leaving out those without access. */
export const loadActorsHere = async (ctx, userIds) =>
  (await findActiveMemberships(ctx, userIds)).map(toActor);

/** One actor for each organization that a person has access to. Needs a context across organizations. */
export const loadActors = async (ctx, userId, page) =>
  (await listActiveMemberships(ctx, userId, page)).map(toActor);

/** For each sign-in its person's `language` and `actors`, or undefined if it has ended. */
export async function loadSignIns(runtime, sessionIds) {
  const rows = await acrossOrganizations(runtime, (ctx) => listSessionMemberships(ctx, sessionIds), {
    readOnly: true,
  });
  const signIns = new Map(rows.map((row) => [row.sessionId, { language: row.userLanguage, actors: [] }]));
  for (const row of rows) if (row.role) signIns.get(row.sessionId).actors.push(toActor(row));
  return sessionIds.map((id) => signIns.get(id));
}
