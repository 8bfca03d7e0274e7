import { Refusal } from '#core/errors.js';
import { rooms } from '#core/rooms.js';
import { createGrants } from './grants.js';

/** Keeps each socket in exactly the rooms that its user may hear. */
export function createRoomKeeper(runtime, io) {
  const grantFor = createGrants(runtime);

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
    const outcome = expired ? new Error('expired') : await grantFor(caller).catch((error) => error);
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
      socket.data = { caller, changesBefore, reviews: 0, grant: await grantFor(caller) };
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
      const grant = await grantFor(caller);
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
      await Promise.all(open.map((socket) => review(socket, { orgId })));
    },
  };
}
