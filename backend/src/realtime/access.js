import { isPartner } from '#domain/roles.js';
import { Refusal } from '#core/errors.js';
import { rooms } from '#core/rooms.js';
import { asCaller, loadActors } from '#services/shared/callers.js';

const roomsOf = ({ orgId, role, principals }) => [
  ...principals.map((id) => rooms.principal(orgId, id)),
  ...(isPartner(role) ? [rooms.partners(orgId)] : []),
];

/** The rooms that a socket's caller may be in, and the time at which that must be looked at again. */
async function grantFor(runtime, caller) {
  const { userId, expiresAt } = caller.identity;
  const actors = await asCaller(runtime, caller, 'user', (ctx) => loadActors(ctx, userId), {
    readOnly: true,
  });
  if (!actors.some(({ orgId }) => orgId === caller.orgId)) throw new Refusal('NO_ACTIVE_MEMBERSHIP');
  const endings = actors
    .filter((actor) => actor.accessEndsAt)
    .map((actor) => actor.accessEndsAt - runtime.now());
  return {
    rooms: [rooms.member(caller.orgId, userId), ...actors.flatMap(roomsOf)],
    reviewInMs: Math.min(expiresAt - Date.now(), ...endings),
  };
}

/** Keeps each socket in exactly the rooms that its user may hear. */
export function createRoomKeeper(runtime, io) {
  function leaveGranted(socket) {
    for (const room of socket.data.grant.rooms) socket.leave(room);
    clearTimeout(socket.data.reviewTimer);
  }

  function enter(socket, grant) {
    leaveGranted(socket);
    socket.data.grant = grant;
    socket.join(grant.rooms);
    socket.data.reviewTimer = setTimeout(() => review(socket, { orgId: null }), grant.reviewInMs).unref();
  }

  async function review(socket, { orgId }) {
    // The socket hears nothing until the answer is in, and only the newest answer counts.
    leaveGranted(socket);
    const turn = ++socket.data.reviews;
    const { caller } = socket.data;
    const expired = caller.identity.expiresAt <= Date.now();
    const outcome = expired ? new Error('expired') : await grantFor(runtime, caller).catch((error) => error);
    if (turn !== socket.data.reviews || !socket.connected) return;
    const lostAccess = outcome instanceof Refusal;
    if (orgId || lostAccess) socket.emit('access:changed', { orgId: orgId ?? caller.orgId });
    if (lostAccess) socket.disconnect(true);
    // Closing only the transport has the client come back by itself, with a fresh token.
    else if (outcome instanceof Error) socket.conn.close();
    else {
      enter(socket, outcome);
      // Its access is as it was, but it heard nothing for a moment and may have missed a message.
      if (!orgId) socket.emit('resumed');
    }
  }

  // Counts changes of access, so that a socket that was connecting during one can tell.
  let changes = 0;

  return {
    async admit(socket, caller) {
      const changesBefore = changes;
      socket.data = { caller, changesBefore, reviews: 0, grant: await grantFor(runtime, caller) };
    },

    welcome(socket) {
      socket.join(rooms.user(socket.data.caller.identity.userId));
      socket.on('disconnect', () => clearTimeout(socket.data.reviewTimer));
      if (socket.data.changesBefore === changes) enter(socket, socket.data.grant);
      else review(socket, { orgId: null });
    },

    /** Takes a fresher token of the same user without leaving any room, so that no event is missed. */
    async renew(socket, identity) {
      const caller = { ...socket.data.caller, identity };
      const { reviews } = socket.data;
      const changesBefore = changes;
      const grant = await grantFor(runtime, caller);
      socket.data.caller = caller;
      if (reviews !== socket.data.reviews || changesBefore !== changes) await review(socket, { orgId: null });
      else if (socket.connected) enter(socket, grant);
    },

    async reviewUsers({ orgId, userIds }) {
      changes += 1;
      const { adapter, sockets } = io.sockets;
      const open = userIds
        .flatMap((id) => [...(adapter.rooms.get(rooms.user(id)) ?? [])])
        .map((id) => sockets.get(id));
      open.forEach(leaveGranted);
      // One after the other, so that moving a large group leaves the database to other requests too.
      for (const socket of open) await review(socket, { orgId });
    },
  };
}
