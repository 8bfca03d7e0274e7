import { forbidden } from '#core/errors.js';
import { readCursor, toPage } from '#core/paging.js';
import { knownPeopleScope, maySearchByRole } from '#policies/people.js';
import { searchPeople } from '#repositories/members/people.js';

export async function findPeople(ctx, { q, managers, userIds, cursor, limit }) {
  if (managers && !maySearchByRole(ctx.actor)) throw forbidden();
  const rows = await searchPeople(ctx, {
    scope: knownPeopleScope(ctx.actor),
    q,
    roles: managers && ['manager', 'admin'],
    userIds,
    after: readCursor(cursor, 'text', 'id'),
    limit: limit + 1,
  });
  return toPage(
    rows,
    limit,
    (row) => [row.sortName, row.person.userId],
    (row) => row.person,
  );
}

/** Names for ids that the caller already has, such as those in an audience. Unknown ones are left out. */
export const lookUpPeople = (ctx, userIds) => findPeople(ctx, { userIds, limit: userIds.length });
