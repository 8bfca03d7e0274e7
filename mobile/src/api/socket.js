import { io } from 'socket.io-client';

import { backoffDelay } from '@/utils/backoff';
import { createEmitter } from '@/utils/emitter';

import { membershipRefused } from './client';
import { unreachable, unwrap } from './errors';
import { serverUrl } from './server';
import { accessTokenOf, heldAccessToken, tokenChanged } from './tokens';

const ACK_TIMEOUT_MS = 10_000;

/** Fires with the name and payload of each event from the server, and with `connect`. */
export const socketEvent = createEmitter();

let current = null;

/** Keeps one connection as that person in that organization, until the returned function is called. */
export function connectSocket(userId, orgId) {
  // Its own reconnection gives up when the server refuses or ends a connection, so one loop here serves all.
  const socket = io(serverUrl(), {
    transports: ['websocket'],
    autoConnect: false,
    reconnection: false,
    forceNew: true,
  });
  let failures = 0;
  let timer = null;
  let rejectedToken;

  async function connect() {
    clearTimeout(timer);
    const token = await accessTokenOf(userId, rejectedToken).catch(() => null);
    if (current?.socket !== socket) return;
    if (!token) return connectLater();
    socket.auth = { token, orgId };
    socket.connect();
  }

  function connectLater() {
    clearTimeout(timer);
    timer = setTimeout(connect, backoffDelay(failures++));
  }

  socket.on('connect', () => {
    failures = 0;
    socketEvent.emit('connect');
  });
  socket.on('connect_error', ({ data }) => {
    if (data?.code === 'NO_ACTIVE_MEMBERSHIP') membershipRefused.emit(orgId);
    if (data?.code === 'NOT_SIGNED_IN' || data?.code === 'SESSION_ENDED') rejectedToken = socket.auth.token;
    connectLater();
  });
  socket.on('disconnect', connectLater);
  socket.onAny(socketEvent.emit);

  const stopRenewing = tokenChanged.subscribe(() => {
    if (socket.connected && heldAccessToken()) socket.emit('auth:renew', { token: heldAccessToken() });
  });

  current = { socket, orgId, connect };
  connect();

  return () => {
    if (current?.socket === socket) current = null;
    stopRenewing();
    socket.off().offAny().disconnect();
    clearTimeout(timer);
  };
}

/** Skips the rest of the backoff, for when the network or the app has just come back. */
export function reconnectSocket() {
  if (current && !current.socket.connected) current.connect();
}

/** Sends an event that is worthless later, such as typing. Without a connection it is dropped. */
export function emitVolatile(event, payload) {
  if (current?.socket.connected) current.socket.emit(event, payload);
}

export const isSocketIn = (orgId) => current?.orgId === orgId && current.socket.connected;

/** Sends an event in that organization and resolves to its reply's data. Fails as a request does. */
export async function emitAndWait(orgId, event, payload) {
  if (!isSocketIn(orgId)) throw unreachable();
  const reply = await current.socket
    .timeout(ACK_TIMEOUT_MS)
    .emitWithAck(event, payload)
    .catch(() => null);
  return unwrap(reply, reply?.status);
}
