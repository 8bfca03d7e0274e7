import { newId } from '#core/ids.js';
import { insertAuditEntry } from '#repositories/shared/audit.js';

/** Records an action such as 'member.changed'. `details` holds ids, roles and counts: no names and no content. */
export const audit = (ctx, action, targetId, details = {}) =>
  insertAuditEntry(ctx.db, {
    id: newId(),
    orgId: ctx.orgId,
    actorId: ctx.actor?.userId ?? ctx.user?.id ?? null,
    action,
    targetId,
    details,
    createdAt: ctx.now,
  });
