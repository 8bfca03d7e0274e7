import { sql } from 'kysely';
import { readableBy } from '../items/access.js';
import { personOf } from '../members/people.js';
import { andIf, json, rowsOf } from './sql.js';

export const insertAuditEntry = (db, entry) =>
  db
    .insertInto('auditEntries')
    .values({ ...entry, details: json(entry.details) })
    .execute();

const AREA = sql`split_part(e.action, '.', 1)`;

const ITEM_TITLE = sql`coalesce(
  (select title from tasks where id = e.target_id),
  (select t.title from articles a join article_texts t on t.article_id = a.id and t.language = a.language
    where a.id = e.target_id),
  (select v.title from forms f join form_versions v on v.form_id = f.id and v.version = f.version
    where f.id = e.target_id))`;

const memberName = (userId) =>
  sql`(select display_name from memberships where org_id = e.org_id and user_id = ${userId})`;

const ROSTER_NAME = sql`coalesce(
  ${memberName(sql`e.target_id`)},
  (select name from groups where id = e.target_id),
  (select email from invites where id = e.target_id),
  (select m.display_name from audit_entries accepted
    join memberships m on m.org_id = accepted.org_id and m.user_id = accepted.actor_id
    where accepted.org_id = e.org_id and accepted.target_id = e.target_id and accepted.action = 'invite.accepted'))`;

/** Names are looked up on reading, so that an erased person's name is gone, and a title follows the reader's access. */
export const listAuditEntries = (ctx, { area, before, limit }) =>
  rowsOf(
    ctx.db,
    sql`select e.id, e.created_at, e.action, e.target_id, e.details, ${personOf(ctx, 'e.actor_id')} as actor,
          case when ${AREA} not in ('task', 'article', 'form') then ${ROSTER_NAME}
            when (select ${readableBy(ctx.actor, 'e.target_id')}) then ${ITEM_TITLE} end as target_name,
          case e.action when 'task.reopened' then ${memberName(sql`(e.details ->> 'userId')::uuid`)}
            when 'post.moderated' then ${memberName(sql`(e.details ->> 'authorId')::uuid`)} end as related_name
        from audit_entries e where e.org_id = ${ctx.orgId}
          ${andIf(area, () => sql`${AREA} = ${area}`)}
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
