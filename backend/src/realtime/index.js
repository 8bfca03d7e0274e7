import { Server } from 'socket.io';
import { LIMITS } from '#domain/limits.js';
import { asRefusal, refusalEnvelope, successEnvelope } from '#core/envelope.js';
import { notFound } from '#core/errors.js';
import { collectFolder } from '#core/modules.js';
import { validate } from '#core/validate.js';
import { asCaller } from '#services/shared/callers.js';
import { createRoomKeeper } from './access.js';

/**
 * Every file in events/ exports an array of `{ event, access, body, readOnly, run(ctx, body, socket) }`, which are
 * checked and run like routes. With `transaction: false`, `ctx` is only `{ runtime, keeper }`.
 */
export const loadEvents = () => collectFolder(new URL('events/', import.meta.url));

/**
 * Serves socket.io on the HTTP server. The client's callback gets the same envelope as an HTTP reply; a refusal
 * without a callback is emitted as `refusal`.
 */
export async function startRealtime(runtime, httpServer) {
  const events = await loadEvents();
  const { corsOrigins } = runtime.config;
  const io = new Server(httpServer, {
    serveClient: false,
    maxHttpBufferSize: LIMITS.requestBytes,
    ...(corsOrigins.length > 0 && { cors: { origin: corsOrigins } }),
  });
  const keeper = createRoomKeeper(runtime, io);
  const definitions = new Map(events.map((definition) => [definition.event, definition]));

  /** There is no HTTP status here, so the envelope carries one for clients to tell what is worth a retry. */
  function refuse(error, where, languages) {
    const refusal = asRefusal(error, runtime.log, where);
    return { ...refusalEnvelope(refusal, languages), status: refusal.status };
  }

  async function handle(socket, caller, event, payload) {
    await runtime.limitUser(caller.identity.userId);
    if (!definitions.has(event)) throw notFound();
    const { access, body, readOnly, transaction = true, run } = definitions.get(event);
    if (!transaction) return run({ runtime, keeper }, validate(body, payload), socket);
    return asCaller(runtime, caller, access, (ctx) => run(ctx, validate(body, payload), socket), {
      readOnly,
    });
  }

  io.use(async (socket, next) => {
    const { token, orgId } = socket.handshake.auth;
    const caller = { orgId, languages: [] };
    try {
      caller.identity = await runtime.accessTokens.identify(token);
      await runtime.limitUser(caller.identity.userId);
      await keeper.admit(socket, caller);
      next();
    } catch (error) {
      const { message, status, error: why } = refuse(error, 'socket connection', caller.languages);
      next(Object.assign(new Error(message), { data: { ...why, status } }));
    }
  });

  io.on('connection', (socket) => {
    keeper.welcome(socket);
    // A socket's events take turns, so that messages are stored in the order in which they were sent.
    let turn = Promise.resolve();
    socket.onAny((event, ...args) => {
      const reply = typeof args.at(-1) === 'function' ? args.pop() : null;
      turn = turn.then(async () => {
        const caller = { ...socket.data.caller, languages: [] };
        try {
          const result = await handle(socket, caller, event, args[0]);
          reply?.(successEnvelope(result));
        } catch (error) {
          const envelope = refuse(error, 'socket event', caller.languages);
          if (reply) reply(envelope);
          else socket.emit('refusal', envelope);
        }
      });
    });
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
