import { sql } from 'kysely';
import { firstOf } from './sql.js';

/** Returns the record id that stands for this request. A twin in flight is waited for. */
export async function claimRequest(db, { orgId, userId, scope, clientId, recordId }) {
  const claim = await firstOf(
    db,
    sql`insert into client_requests (org_id, user_id, scope, client_id, record_id)
        values (${orgId}, ${userId}, ${scope}, ${clientId}, ${recordId})
        on conflict (org_id, user_id, scope, client_id) do update set record_id = client_requests.record_id
        returning record_id`,
  );
  return claim.recordId;
}
