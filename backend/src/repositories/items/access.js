import { sql } from 'kysely';
import { andIf, anyOf } from '../shared/sql.js';

// SQL for the rule in policies/items.js: an actor reads the items that name one of its principals.

const named = (actor, column, condition) => sql`exists (select from audience_rows a
  where a.item_id = ${sql.ref(column)} and a.principal_id = ${anyOf(actor.principals)} and ${condition})`;

/** Conditions on the item whose id is in `column`, such as `'t.id'`. */
export const readableBy = (actor, column) => named(actor, column, sql`true`);
export const addressedTo = (actor, column) => named(actor, column, sql`not a.is_owner`);
export const ownedBy = (actor, column) => named(actor, column, sql`a.is_owner`);

const OWNERSHIPS = { reader: [false], owner: [true], any: [false, true] };

/**
 * A subquery with `item_id` and `listed_at` of the actor's newest items of a kind, which costs the same however
 * many items exist. `as` is 'reader', 'owner' or 'any'; `before` is a `[time, id]` cursor; `where` may filter on
 * `a.item_id`. Behind subqueries the planner cannot see the arrays, so it keeps one plan for everybody.
 */
export const feedOf = (actor, { kind, as = 'any', before, limit, where }) => sql`(
  select distinct newest.listed_at, newest.item_id
  from unnest((select ${actor.principals}::uuid[])) principal, unnest((select ${OWNERSHIPS[as]}::boolean[])) ownership,
    lateral (
      select a.listed_at, a.item_id from audience_rows a
      where a.org_id = ${actor.orgId} and a.kind = ${kind} and a.principal_id = principal and a.is_owner = ownership
        ${andIf(before, ([time, id]) => sql`(a.listed_at, a.item_id) < (${time}, ${id})`)}
        ${andIf(where, () => where)}
      order by a.listed_at desc, a.item_id desc limit ${limit}) newest
  order by newest.listed_at desc, newest.item_id desc limit ${limit})`;

/** Whether the audience of the item in `column` names a partner group or a partner. */
export const addressedToPartners = (orgId, column) => sql`exists (select from audience_rows a
  where a.item_id = ${sql.ref(column)} and not a.is_owner and (
    (select kind = 'partner' from groups where id = a.principal_id)
    or (select role = 'partner' from memberships where org_id = ${orgId} and user_id = a.principal_id)))`;
