import { sql } from 'kysely';
import { recipientsOf } from '../audiences/recipients.js';
import { andIf, anyOf, rowsOf } from '../shared/sql.js';

export async function pageOfRecipientIds(ctx, audience, { after, limit }) {
  const rows = await rowsOf(
    ctx.db,
    sql`select r.user_id from ${recipientsOf(ctx, audience)} r
        where true ${andIf(after, () => sql`r.user_id > ${after}`)} order by r.user_id limit ${limit}`,
  );
  return rows.map((row) => row.userId);
}

/** Those of `userIds` whom `audience` reaches and who have not turned the topic off, with what words their push. */
export const listWillingRecipients = (ctx, userIds, { audience, topic }) =>
  rowsOf(
    ctx.db,
    sql`select r.user_id, r.language, o.default_language, o.name as org_name
        from ${recipientsOf(ctx, audience)} r join organizations o on o.id = r.org_id
        left join notification_preferences p on p.org_id = r.org_id and p.user_id = r.user_id
        where r.user_id = ${anyOf(userIds)} and ${sql.ref(`p.${topic}`)} is not false`,
  );

export const findItemReach = ({ db }, id) =>
  db.selectFrom('items').select(['live', 'audience']).where('id', '=', id).executeTakeFirst();
