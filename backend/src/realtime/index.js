import { Server } from 'socket.io';
import { LIMITS } from '#domain/limits.js';
import { createRoomKeeper } from './access.js';
import { createAnswering, refuse } from './answering.js';

// An event must be read whole before it can be refused. Past this the WebSocket closes, with 1009 "message too big".
const READ_LIMIT_BYTES = 4 * LIMITS.requestBytes;

/** Serves socket.io on the HTTP server. */
export async function startRealtime(runtime, httpServer) {
  const { corsOrigins } = runtime.config;
  const io = new Server(httpServer, {
    serveClient: false,
    maxHttpBufferSize: READ_LIMIT_BYTES,
    ...(corsOrigins.length > 0 && { cors: { origin: corsOrigins } }),
  });
  const keeper = createRoomKeeper(runtime, io);
  const answerEvents = await createAnswering(runtime, keeper);

  io.use(async (socket, next) => {
    const { token, orgId } = socket.handshake.auth;
    const caller = { orgId, languages: [] };
    try {
      caller.identity = await runtime.accessTokens.identify(token);
      await runtime.limitUser(caller.identity.userId);
      await keeper.admit(socket, caller);
      next();
    } catch (error) {
      const { message, status, error: why } = refuse(runtime, error, 'socket connection', caller.languages);
      next(Object.assign(new Error(message), { data: { ...why, status } }));
    }
  });

  io.on('connection', (socket) => {
    keeper.welcome(socket);
    answerEvents(socket);
  });

  const local = {
    emit: ({ to, except }, event, payload) => io.local.to(to).except(except).emit(event, payload),
    refreshAccess: keeper.reviewUsers,
  };
  const everywhere = runtime.database.embedded
    ? local
    : (await import('./peers.js')).shareWithPeers(runtime, io, local);

  return {
    io,
    emit: everywhere.emit,
    refreshAccess: everywhere.refreshAccess,
    // Closing transports, not sockets, has clients reconnect when a server is back.
    dropClients: () => io.engine.close(),
    close: () => everywhere.close?.(),
  };
}
