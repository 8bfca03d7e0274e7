import { audiencePrincipals } from '#domain/audiences.js';
import { rooms } from '#core/rooms.js';
import { itemPrincipals } from '#policies/items.js';
import { callHooks } from './hooks.js';

/** Emits to socket rooms once the transaction has committed. */
export function emitAfterCommit(ctx, { to, except = [] }, event, payload) {
  // socket.io takes an empty list of rooms to mean everyone.
  if (to.length) ctx.afterCommit(() => ctx.runtime.sockets.emit({ to, except }, event, payload));
}

const roomsOf = (orgId, principals) => principals.map((id) => rooms.principal(orgId, id));

/** Tells the people in `audience`, but for the actor, that something new awaits them. It carries no content. */
export async function notify(ctx, { kind, id, audience }) {
  const { orgId, actor } = ctx;
  const to = roomsOf(orgId, audiencePrincipals(orgId, audience));
  const except = actor ? roomsOf(orgId, [actor.userId]) : [];
  emitAfterCommit(ctx, { to, except }, 'inbox:new', { orgId, kind, id });
  await callHooks(ctx, 'notified', { kind, id, audience });
}

/** Has the open apps of these principals fetch something again. `staffOnly` keeps even that from partners. */
export function announceChange(ctx, { kind, id }, principals, { staffOnly } = {}) {
  const { orgId } = ctx;
  const except = staffOnly ? [rooms.partners(orgId)] : [];
  emitAfterCommit(ctx, { to: roomsOf(orgId, principals), except }, 'changed', { orgId, kind, id });
}

/** announceChange for everyone who reads the item. */
export function announceItemChange(ctx, item, options) {
  const { owners, readers } = itemPrincipals(item);
  announceChange(ctx, item, [...owners, ...readers], options);
}

/** Has these people's open sockets look again at what they may hear. */
export function refreshSockets(ctx, userIds) {
  ctx.afterCommit(() => ctx.runtime.sockets.refreshAccess({ orgId: ctx.orgId, userIds }));
}
