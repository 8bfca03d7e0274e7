import { isManager, isPartner } from '#domain/roles.js';

// A scope is a set of people, which repositories apply with inScope().
export const EVERYONE = { everyone: true };

/** The actor, and the people in the actor's own groups and below. */
export const ownGroupsScope = ({ userId, groupIds }) => ({ userId, groupIds });

/** Whether a figure may be shown that no group bounds, such as the readers of one language. */
export const coversEveryone = (scope) => Boolean(scope.everyone);

/** Whether a group lies wholly within a scope. */
export const coversGroup = (scope, { path }) =>
  scope.everyone || path.some((id) => scope.groupIds.includes(id));

/** Whom the actor can know of: a partner only knows the people in its partner groups. */
export const knownPeopleScope = (actor) => (isPartner(actor.role) ? ownGroupsScope(actor) : EVERYONE);

/** The ids of the groups that the actor can know of, or null for all. */
export const knownGroupIds = (actor) => (isPartner(actor.role) ? actor.groupIds : null);

/** Who is a manager is nothing that a partner learns. */
export const maySearchByRole = (actor) => isManager(actor.role);

export const seesHeadcounts = (actor) => !isPartner(actor.role);
