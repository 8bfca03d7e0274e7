import { sql } from 'kysely';
import { personOf } from '../members/people.js';
import { andIf, json, rowsOf } from './sql.js';

export const insertAuditEntry = (db, entry) =>
  db
    .insertInto('auditEntries')
    .values({ ...entry, details: json(entry.details) })
    .execute();

/** Names are looked up on reading, so that an erased person's name is gone from the log too. */
export const listAuditEntries = (ctx, { area, before, limit }) =>
  rowsOf(
    ctx.db,
    sql`select e.id, e.created_at, e.action, e.target_id, e.details, ${personOf(ctx, 'e.actor_id')} as actor,
          coalesce(
            (select display_name from memberships where org_id = e.org_id and user_id = e.target_id),
            (select name from groups where id = e.target_id),
            (select email from invites where id = e.target_id),
            (select m.display_name from audit_entries accepted
              join memberships m on m.org_id = accepted.org_id and m.user_id = accepted.actor_id
              where accepted.org_id = e.org_id and accepted.target_id = e.target_id
                and accepted.action = 'invite.accepted')) as target_name
        from audit_entries e where e.org_id = ${ctx.orgId}
          ${andIf(area, () => sql`split_part(e.action, '.', 1) = ${area}`)}
          ${andIf(before, ([id]) => sql`e.id < ${id}`)}
        order by e.id desc limit ${limit}`,
  );

/** What a person did, and what was done to their membership. */
export const listAuditEntriesAbout = ({ db, orgId }, userId) =>
  rowsOf(
    db,
    sql`select created_at, action, actor_id = ${userId} as by_you from audit_entries
        where org_id = ${orgId} and ${userId} in (actor_id, target_id) order by id`,
  );
