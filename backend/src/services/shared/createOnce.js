import { NIL as NO_ORGANIZATION } from 'uuid';
import { newId } from '#core/ids.js';
import { claimRequest } from '#repositories/shared/clientRequests.js';

/**
 * Calls `create(id)` unless this person has already sent this `clientId` for `scope` (the kind of request).
 * Returns the record's id either way. Load the record through its policy, as a repeat may have lost access.
 */
export async function createOnce(ctx, scope, clientId, create, recordId = newId()) {
  const sender = ctx.actor ?? { orgId: NO_ORGANIZATION, userId: ctx.user.id };
  const request = { orgId: sender.orgId, userId: sender.userId, scope, clientId, recordId };
  const standing = clientId ? await claimRequest(ctx.db, request) : recordId;
  if (standing === recordId) await create(recordId);
  return standing;
}
