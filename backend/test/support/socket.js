import { io } from 'socket.io-client';

/** A connected socket that keeps all it hears in `events`, as `{ event, payload }`. */
export async function connectSocket(serverUrl, auth) {
  const socket = io(serverUrl, { auth, transports: ['websocket'], reconnection: false, forceNew: true });
  const events = [];
  const unseen = [];
  const waiting = new Set();
  const hear = (event, payload) => {
    events.push({ event, payload });
    unseen.push({ event, payload });
    waiting.forEach((look) => look());
  };
  socket.onAny(hear).on('disconnect', (reason) => hear('disconnect', reason));
  await new Promise((resolve, reject) => socket.once('connect', resolve).once('connect_error', reject));

  /** The payload of the oldest such event that no earlier call has taken, waiting for one if need be. */
  const next = (name, matches = () => true) =>
    new Promise((resolve, reject) => {
      const timer = setTimeout(() => reject(new Error(`No ${name} event came`)), 20_000);
      const look = () => {
        const index = unseen.findIndex(({ event, payload }) => event === name && matches(payload));
        if (index < 0) return;
        clearTimeout(timer);
        waiting.delete(look);
        resolve(unseen.splice(index, 1)[0].payload);
      };
      waiting.add(look);
      look();
    });

  /** A round trip, after which all that the server had emitted has arrived. */
  const settled = () => socket.emitWithAck('auth:renew', { token: auth.token });

  return Object.assign(socket, { events, next, settled });
}
