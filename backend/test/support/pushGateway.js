import { EventEmitter, once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

const MAX_NOTIFICATIONS = 100;

/**
 * A stand-in for Gorush's `POST /api/push`, written from its README and source, as it answers with `core.sync` on
 * and `log.hide_token` off. `errors` maps tokens to what Apple or Google says; `outages` is how many calls fail.
 */
export async function startPushGateway() {
  const arrivals = new EventEmitter();
  const gateway = { pushes: [], errors: new Map(), outages: 0 };

  const server = createServer(async (request, response) => {
    const reply = (status, body) => response.writeHead(status).end(JSON.stringify(body));
    const { notifications } = await json(request);
    if (request.url !== '/api/push') return reply(404, {});
    if (gateway.outages > 0) return reply(503, { left: --gateway.outages });
    if (!notifications?.length || notifications.length > MAX_NOTIFICATIONS) return reply(400, { code: 400 });

    const { authorization } = request.headers;
    const pushes = notifications.flatMap(({ tokens, ...push }) =>
      tokens.map((token) => ({ ...push, token, authorization })),
    );
    const logs = pushes
      .filter(({ token }) => gateway.errors.has(token))
      .map(({ token, message }) => ({
        type: 'failed-push',
        token,
        message,
        error: gateway.errors.get(token),
      }));
    gateway.pushes.push(...pushes);
    reply(200, { success: 'ok', counts: pushes.length, logs });
    arrivals.emit('push');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(gateway, {
    url: `http://127.0.0.1:${server.address().port}/api/push`,

    /** Takes the oldest push to a token, waiting for one if need be. */
    async next(token) {
      const signal = AbortSignal.timeout(20_000);
      for (;;) {
        const index = gateway.pushes.findIndex((push) => push.token === token);
        if (index >= 0) return gateway.pushes.splice(index, 1)[0];
        await once(arrivals, 'push', { signal });
      }
    },

    close: () => server.close().closeAllConnections(),
  });
}
