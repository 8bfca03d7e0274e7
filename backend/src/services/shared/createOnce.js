import { newId } from '#core/ids.js';
import { claimRequest } from '#repositories/shared/clientRequests.js';

/**
 * Calls `create(id)` unless this person has already sent this `clientId` for `scope` (the kind of request).
 * Returns the record's id either way. Load the record through its policy, as a repeat may have lost access.
 */
export async function createOnce(ctx, scope, clientId, create, recordId = newId()) {
  const request = { orgId: ctx.orgId, userId: ctx.actor.userId, scope, clientId, recordId };
  const standing = clientId ? await claimRequest(ctx.db, request) : recordId;
  if (standing === recordId) await create(recordId);
  return standing;
}
