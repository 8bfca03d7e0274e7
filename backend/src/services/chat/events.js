import { rooms } from '#core/rooms.js';
import { emitAfterCommit } from '../shared/notify.js';

const activeRooms = (orgId, userIds) => userIds.map((id) => rooms.member(orgId, id));

export const othersThanActor = ({ actor }, userIds) => userIds.filter((id) => id !== actor.userId);

/** To these people's sockets in this organization. Only such events carry content. */
export const emitInside = (ctx, userIds, event, payload) =>
  emitAfterCommit(ctx, { to: activeRooms(ctx.orgId, userIds) }, event, payload);

/** To their sockets in other organizations, which learn no more than their badges need. */
export function emitOutside(ctx, userIds, event, conversationId) {
  const { orgId } = ctx;
  const to = userIds.map((id) => rooms.principal(orgId, id));
  const payload = { orgId, kind: 'conversation', id: conversationId };
  emitAfterCommit(ctx, { to, except: activeRooms(orgId, userIds) }, event, payload);
}
