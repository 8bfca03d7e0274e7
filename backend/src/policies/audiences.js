import { isAdmin, isManager, isStaff } from '#domain/roles.js';

/** Managers address anyone. Others address their own groups, and members the whole organization if it lets them. */
export function mayAddress(actor, { allOrg, groupIds, userIds }) {
  if (isManager(actor.role)) return true;
  if (allOrg && !(isStaff(actor.role) && actor.organization.membersPostToAll)) return false;
  return userIds.length === 0 && groupIds.every((id) => actor.reachIds.includes(id));
}

export const mayDeleteSavedAudience = (actor, saved) =>
  saved.creatorId === actor.userId || isAdmin(actor.role);
