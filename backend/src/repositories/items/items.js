import { sql } from 'kysely';
import { isActive, personOf } from '../members/people.js';
import { firstOf, json, rowsOf } from '../shared/sql.js';
import { addressedTo, readableBy } from './access.js';

/** The item aliased `i`, for a feature's own queries to select. */
export const itemColumns = (ctx) => sql`i.id, i.org_id, i.kind, i.author_id, i.steward_id, i.co_owner_ids,
  i.audience, i.live, i.published_at, i.created_at, ${personOf(ctx, 'i.author_id')} as author`;

/** Whether the item aliased `i` names the actor as an owner. Cheaper than its audience rows, but blind to admins. */
export const namesAsOwner = ({ userId }) =>
  sql`${userId} = any(i.co_owner_ids || array[i.author_id, i.steward_id])`;

/** Just what presentItem needs, for lists. An audience can name a thousand people, and only its owners are shown it. */
export const itemCardColumns = (
  ctx,
) => sql`i.id, i.author_id, i.steward_id, to_json(i.co_owner_ids) as co_owner_ids,
  case when ${namesAsOwner(ctx.actor)} then i.audience end as audience,
  i.published_at, i.created_at, ${personOf(ctx, 'i.author_id')} as author`;

const item = (ctx, kind, id, extra) => sql`select ${itemColumns(ctx)} ${extra}
  from items i where i.org_id = ${ctx.orgId} and i.kind = ${kind} and i.id = ${id}`;

const locking = (lock) =>
  ({ update: sql`for no key update of i`, share: sql`for share of i` })[lock] ?? sql``;

/** Whatever its audience: for jobs, and for moderation. */
export const findItem = (ctx, kind, id, { lock } = {}) =>
  firstOf(ctx.db, sql`${item(ctx, kind, id, sql``)} ${locking(lock)}`);

const itemForActor = (ctx, kind, id) =>
  item(ctx, kind, id, sql`, ${addressedTo(ctx.actor, 'i.id')} as in_audience`);

export const findReadableItem = (ctx, kind, id, { lock } = {}) =>
  firstOf(ctx.db, sql`${itemForActor(ctx, kind, id)} and ${readableBy(ctx.actor, 'i.id')} ${locking(lock)}`);

/** For the reply to a change that the actor was allowed to make, and that may have ended their access. */
export const findItemAsSaved = (ctx, kind, id) => firstOf(ctx.db, itemForActor(ctx, kind, id));

const insertRows = (stored, { readers, owners }) => sql`
  insert into audience_rows (org_id, kind, item_id, listed_at, principal_id, is_owner)
  select ${stored.orgId}, ${stored.kind}, ${stored.id}, ${stored.publishedAt ?? stored.createdAt}, principal, is_owner
  from (select unnest(${readers}::uuid[]), false union select unnest(${owners}::uuid[]), true) p (principal, is_owner)`;

export const insertItem = (db, stored, principals) =>
  sql`with item as (
        insert into items (id, org_id, kind, author_id, steward_id, co_owner_ids, audience, live, published_at, created_at)
        values (${stored.id}, ${stored.orgId}, ${stored.kind}, ${stored.authorId}, ${stored.stewardId},
          ${stored.coOwnerIds}, ${json(stored.audience)}, ${stored.live}, ${stored.publishedAt}, ${stored.createdAt}))
      ${insertRows(stored, principals)}`.execute(db);

export async function replaceItem(db, stored, principals) {
  const { id, coOwnerIds, audience, live, publishedAt } = stored;
  await db
    .updateTable('items')
    .set({ coOwnerIds, audience: json(audience), live, publishedAt })
    .where('id', '=', id)
    .execute();
  await db.deleteFrom('audienceRows').where('itemId', '=', id).execute();
  await insertRows(stored, principals).execute(db);
}

export const deleteItem = ({ db, orgId }, id) =>
  db.deleteFrom('items').where('orgId', '=', orgId).where('id', '=', id).execute();

/** Whether the schedules of the item aliased `i` may run: whoever answers for it is an active manager. */
export const hasActiveSteward = (now) => sql`exists (select from memberships m
  where m.org_id = i.org_id and m.user_id = i.steward_id and m.role in ('manager', 'admin') and ${isActive(now)})`;

/** Whether `transferItems` would find anything of this person's. */
export const answersForItems = async ({ db, orgId }, userId) =>
  Boolean(
    await firstOf(
      db,
      sql`select 1 as found from audience_rows a
          where a.org_id = ${orgId} and a.kind in ('task', 'article', 'form', 'document') and a.principal_id = ${userId}
            and a.is_owner and (select steward_id from items where id = a.item_id) = ${userId} limit 1`,
    ),
  );

/** Posts are left alone: they have nothing to follow up, and would only become readable. */
export async function transferItems({ db, orgId }, { from, to }) {
  const moved = await rowsOf(
    db,
    sql`with moved as (
          update items set steward_id = ${to}
          where org_id = ${orgId} and steward_id = ${from} and kind <> 'post' returning *),
        released as (
          delete from audience_rows a using moved
          where a.item_id = moved.id and a.is_owner and a.principal_id = ${from}
            and moved.author_id <> ${from} and ${from} <> all(moved.co_owner_ids)),
        granted as (
          insert into audience_rows (org_id, kind, item_id, listed_at, principal_id, is_owner)
          select org_id, kind, id, coalesce(published_at, created_at), ${to}, true from moved on conflict do nothing)
        select id from moved`,
  );
  return moved.map(({ id }) => id);
}
