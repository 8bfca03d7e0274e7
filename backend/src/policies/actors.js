import { isAdmin, isManager, isPartner, isStaff } from '#domain/roles.js';
import { forbidden, Refusal } from '#core/errors.js';
import { listActiveMemberships } from '#repositories/members/actors.js';

/** The principal that stands for an organization's admins. */
export const ADMINS = '00000000-0000-0000-0000-000000000001';

/**
 * A person acting in one organization. `groupIds` are the groups they were put in, `reachIds` adds the groups
 * above those, and `principals` are all the ids by which an audience can name them.
 */
export function toActor(membership) {
  const { userId, orgId, role, groupIds, reachIds, accessEndsAt, language } = membership;
  const { orgName, defaultLanguage, timeZone, readTracking, membersPostToAll } = membership;
  return {
    userId,
    orgId,
    role,
    groupIds,
    reachIds,
    accessEndsAt,
    language: language ?? defaultLanguage,
    principals: [
      userId,
      ...reachIds,
      ...(isPartner(role) ? [] : [orgId]),
      ...(isAdmin(role) ? [ADMINS] : []),
    ],
    organization: { name: orgName, defaultLanguage, timeZone, readTracking, membersPostToAll },
  };
}

/** The values of a route's `access` that need a membership, and the roles that each lets in. */
export const MEMBER_ACCESS = { member: () => true, staff: isStaff, manager: isManager, admin: isAdmin };

/** A job that acts for someone may find that they no longer have an `actor` at all. */
export const mayActAs = (actor, access) => Boolean(actor) && MEMBER_ACCESS[access](actor.role);

export function requireAccess(actor, access) {
  if (!mayActAs(actor, access)) throw forbidden();
}

function requireOperator(user) {
  if (!user.isOperator) throw forbidden();
}

/** Someone with no membership left may only export or delete their data. The operator's work needs no membership. */
async function requireAccountInUse(user, ctx) {
  const inUse = user.isOperator || (await listActiveMemberships(ctx, user.id, { limit: 1 })).length > 0;
  if (!inUse) throw new Refusal('NO_ACTIVE_MEMBERSHIP');
}

/** The values of a route's `access` that need a sign-in and no organization, and what each checks beyond that. */
export const ACCOUNT_ACCESS = { signedIn: () => {}, user: requireAccountInUse, operator: requireOperator };
