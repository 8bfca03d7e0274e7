import { sql } from 'kysely';

/**
 * A subquery with the first `limit` of `rows` by `order`, among those whose `key` column is in the subquery `keys`.
 *
 * Up to `few` keys are each looked up and sorted. With more, the rows are read in the order of an index and each is
 * tested, which soon fills a page. The planner would choose between the two by statistics, and those know nothing
 * of an item that was sent a minute ago. The two cost the same where `few` is the root of `limit` times all rows.
 */
export function firstAmong({ rows, key, keys, few, order, limit }) {
  const [own, wanted] = [sql.ref(`r.${key}`), sql.ref(`k.${key}`)];
  const areFew = sql`(select count(*) from found) <= ${sql.lit(few)}`;
  return sql`(
    with found as materialized (select ${wanted} from ${keys} k limit ${sql.lit(few + 1)})
    (select r.* from (select distinct * from found) k, lateral (select * from ${rows} r where ${own} = ${wanted} offset 0) r
      where ${areFew} order by ${order} limit ${limit})
    union all
    (select r.* from ${rows} r where not ${areFew} and (select true from ${keys} k where ${wanted} = ${own} limit 1)
      order by ${order} limit ${limit}))`;
}
