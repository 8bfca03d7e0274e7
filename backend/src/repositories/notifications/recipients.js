import { sql } from 'kysely';
import { recipientsOf } from '../audiences/recipients.js';
import { listNextIds } from '../members/pages.js';
import { anyOf, rowsOf } from '../shared/sql.js';

export const pageOfRecipientIds = (ctx, audience, page) =>
  listNextIds(ctx, recipientsOf(ctx, audience), page);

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
