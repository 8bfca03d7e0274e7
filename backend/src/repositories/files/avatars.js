import { sql } from 'kysely';
import { readableBy } from '../items/access.js';
import { inScope, isActive } from '../members/people.js';
import { firstOf } from '../shared/sql.js';

/** The avatar of an active member who is in `scope`, or who wrote an item that the actor reads. */
export const findKnownAvatar = ({ db, orgId, now, actor }, userId, scope) =>
  firstOf(
    db,
    sql`select m.avatar_url from memberships m
        where m.org_id = ${orgId} and m.user_id = ${userId} and ${isActive(now)}
          and (${inScope(orgId, 'm.user_id', scope)} or exists (
            select from items i where i.org_id = ${orgId} and i.author_id = m.user_id and ${readableBy(actor, 'i.id')}))`,
  );

export const lockAvatarUrl = async (db, userId) =>
  (await firstOf(db, sql`select avatar_url from users where id = ${userId} for no key update`))?.avatarUrl;
