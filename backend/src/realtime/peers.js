import { createAdapter } from '@socket.io/postgres-adapter';

// Events of a few milliseconds travel together, so that a busy server does not pay one statement for each.
const BATCH_MS = 5;
// Small enough for one NOTIFY, which later events cannot overtake.
const USERS_PER_MESSAGE = 100;

/** Has `local`'s `emit` and `refreshAccess` happen on every server that shares the PostgreSQL database. */
export function shareWithPeers({ database, log }, io, local) {
  const onError = (err) => log.error({ err }, 'link to other servers failed');
  const notifications = database.openNotifications({
    onError,
    // Events and changes of access may have been missed. Clients come back, are checked again and catch up.
    onRelisten: () => io.sockets.sockets.forEach((socket) => socket.conn.close()),
  });
  io.adapter(createAdapter(notifications, { errorHandler: onError }));
  io.on('peer:events', (events) => JSON.parse(events).forEach((call) => local.emit(...call)));
  io.on('peer:access', (change) => local.refreshAccess(change).catch(onError));

  const batch = [];
  // A request whose client has gone can finish after the server has closed.
  let closed = false;
  function flush() {
    if (batch.length > 0 && !closed) io.serverSideEmit('peer:events', JSON.stringify(batch.splice(0)));
  }

  return {
    emit(...call) {
      local.emit(...call);
      if (batch.push(call) === 1) setTimeout(flush, BATCH_MS);
    },

    refreshAccess({ orgId, userIds }) {
      flush();
      for (let start = 0; start < userIds.length; start += USERS_PER_MESSAGE) {
        io.serverSideEmit('peer:access', { orgId, userIds: userIds.slice(start, start + USERS_PER_MESSAGE) });
      }
      return local.refreshAccess({ orgId, userIds });
    },

    async close() {
      flush();
      closed = true;
      io.sockets.adapter.close();
      await notifications.close();
    },
  };
}
