import { sql } from 'kysely';
import { isActive } from '../members/people.js';
import { rowsOf } from '../shared/sql.js';

const writtenBy = (orgId, userId) => sql`i.org_id = ${orgId} and i.author_id = ${userId}`;

// Others can go on editing such an item, and what they write is not for someone who has left.
const leftToOthers = ({ orgId, now }, userId) => sql`(
  (i.steward_id <> i.author_id or i.co_owner_ids <> '{}' or i.kind = 'document')
  and not exists (select from memberships m where m.org_id = ${orgId} and m.user_id = ${userId} and ${isActive(now)}))`;

/** Whether the item aliased `i` goes into this person's data export with its content. */
export const exportedWithAuthor = (ctx, userId) =>
  sql`${writtenBy(ctx.orgId, userId)} and not ${leftToOthers(ctx, userId)}`;

/** The rest of what they wrote, without content. */
export const listItemsLeftToOthers = (ctx, userId) =>
  rowsOf(
    ctx.db,
    sql`select i.id, i.kind, i.created_at from items i
        where ${writtenBy(ctx.orgId, userId)} and ${leftToOthers(ctx, userId)} order by i.id`,
  );
