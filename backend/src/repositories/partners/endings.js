import { sql } from 'kysely';
import { rowsOf } from '../shared/sql.js';

/** What ends by `time`: partners who were invited, and links, once for each side. Across organizations. */
const endingBy = (time) => sql`
  select org_id, 'partner' as kind, user_id as subject_id, access_ends_at as ends_at from memberships
  where access_ends_at <= ${time} and status = 'active' and not linked
  union all
  select side, 'link', id, ends_at from group_links, unnest(array[org_id, guest_org_id]) side
  where ends_at <= ${time} and status = 'active'`;

export const listLapsed = ({ db, now }) => rowsOf(db, endingBy(now));

/** Records a warning for each end by `time` that has had none, and counts the new ones by organization. */
export const claimEndWarnings = ({ db }, time) =>
  rowsOf(
    db,
    sql`with ending as (${endingBy(time)}),
        claimed as (
          insert into end_warnings select org_id, subject_id, ends_at from ending on conflict do nothing returning *)
        select org_id, count(*) filter (where kind = 'partner') as partners, count(*) filter (where kind = 'link') as links
        from claimed join ending using (org_id, subject_id, ends_at) group by org_id`,
  );

export const deactivateIfLapsed = async ({ db, orgId, now }, userId) =>
  (
    await rowsOf(
      db,
      sql`update memberships set status = 'deactivated'
          where org_id = ${orgId} and user_id = ${userId} and status = 'active' and access_ends_at <= ${now}
          returning user_id`,
    )
  ).length > 0;
