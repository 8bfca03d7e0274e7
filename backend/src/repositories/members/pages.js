import { sql } from 'kysely';
import { firstAmong } from '../shared/pages.js';
import { andIf, userIdsOf } from '../shared/sql.js';

// `people` is a subquery with a `user_id` column, which may hold a handful or the whole organization.

const FEW_PEOPLE = 1500;

const pageOf = (orgId, people, { from, order, limit }) =>
  firstAmong({
    rows: sql`(select * from memberships where org_id = ${orgId} ${from})`,
    key: 'user_id',
    keys: people,
    few: FEW_PEOPLE,
    order,
    limit,
  });

/** A subquery with a page of their memberships, by name. */
export const pageByName = (orgId, people, { after, limit }) =>
  pageOf(orgId, people, {
    from: andIf(after, ([name, id]) => sql`(sort_name, user_id) > (${name}, ${id})`),
    order: sql`r.sort_name, r.user_id`,
    limit,
  });

/** Their next ids, for work that goes through them in chunks. */
export function listNextIds({ db, orgId }, people, { after, limit }) {
  const from = andIf(after, () => sql`user_id > ${after}`);
  const page = pageOf(orgId, people, { from, order: sql`r.user_id`, limit });
  return userIdsOf(db, sql`select user_id from ${page} m order by user_id`);
}
