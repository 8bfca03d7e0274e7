import { audiencePrincipals } from '#domain/audiences.js';
import { isManager, isPartner } from '#domain/roles.js';
import { forbidden, found } from '#core/errors.js';
import { findReadableItem } from '#repositories/items/items.js';
import { findStandings } from '#repositories/members/memberships.js';
import { ADMINS } from './actors.js';
import { EVERYONE, ownGroupsScope } from './people.js';

export const ownersOf = (item) => [
  item.authorId,
  item.stewardId,
  ...item.coOwnerIds,
  ...(item.kind === 'document' ? [ADMINS] : []),
];

/** An item is read by its owners, by its audience while it is live, and by no one else. */
export const itemPrincipals = (item) => ({
  owners: ownersOf(item),
  readers: item.live ? audiencePrincipals(item.orgId, item.audience) : [],
});

export const ownsItem = (actor, item) => ownersOf(item).some((id) => actor.principals.includes(id));

/** An owner who is no longer a manager can still read the item, but no longer runs it. */
export const managesItem = (actor, item) => isManager(actor.role) && ownsItem(actor, item);

const mayRunItems = ({ role, active }) => active && isManager(role);

/** An admin may take over the items of a member who can no longer run them. */
export const mayBeTakenOver = ({ role, status }) => !mayRunItems({ role, active: status === 'active' });

/** Those of these people who can be given an item to run. */
export const eligibleOwners = async (ctx, userIds) =>
  (await findStandings(ctx, userIds)).filter(mayRunItems).map(({ userId }) => userId);

export const seesAudience = (actor, item) => !isPartner(actor.role) && ownsItem(actor, item);

/** Any manager who reads an item sees its totals. */
export const seesTotals = (actor) => isManager(actor.role);

/** Whose names and responses a manager may see, remind and reopen on an item. */
export function followUpScope(actor, item) {
  if (!seesTotals(actor)) throw forbidden();
  return managesItem(actor, item) ? EVERYONE : ownGroupsScope(actor);
}

/** The way to an item: 404 unless the actor may read it. `lock` is 'update' or 'share'. */
export const loadItem = async (ctx, kind, id, options) =>
  found(await findReadableItem(ctx, kind, id, options));

/** The way to an item that is about to be changed: locked, and 403 for a reader who does not manage it. */
export async function loadManagedItem(ctx, kind, id, options = { lock: 'update' }) {
  const item = await loadItem(ctx, kind, id, options);
  if (!managesItem(ctx.actor, item)) throw forbidden();
  return item;
}
