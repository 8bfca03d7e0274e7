import contentDisposition from 'content-disposition';
import { LRUCache } from 'lru-cache';
import { ID_PATTERN } from '#domain/ids.js';
import { Download } from '#core/download.js';
import { successEnvelope } from '#core/envelope.js';
import { notFound } from '#core/errors.js';
import { collectFolder } from '#core/modules.js';
import { validate } from '#core/validate.js';
import { asCaller } from '#services/shared/callers.js';

export const API_PREFIX = '/api/v1';

/**
 * Every file in endpoints/ exports an array of these:
 * - `route`, such as 'POST /tasks/:id/done', and `summary`. Parameters named `id` or `…Id` must be ids.
 * - `access`: public, signedIn, user, operator (across organizations), or member, staff, manager, admin (inside one).
 *   Unlike `user`, `signedIn` lets in someone with no membership left.
 * - `query`, `body`, `returns`: yup schemas. `accepts` and `produces` name media types other than JSON.
 * - `run(ctx, { params, query, body, device, request, reply })`, in one transaction, read-only for a GET unless
 *   `readOnly` says otherwise. With `transaction: false`, for slow work, `ctx` has `transact(work)` in place of `db`.
 * - `shared`: the option of `asCaller`, for the busiest lists. A slow read holds up those that it shares a transaction
 *   with, so a route with a search gives a function of the raw query in place of `true`.
 */
export async function loadRoutes() {
  return (await collectFolder(new URL('endpoints/', import.meta.url))).map((definition) => {
    const [method, path] = definition.route.split(' ');
    return { method, path, readOnly: method === 'GET', transaction: true, ...definition };
  });
}

// Most lists are asked for with the same few queries, and yup takes as long over one as the database over a lookup.
const validQueries = new LRUCache({
  max: 200,
  memoMethod: (_key, _stale, { context: [schema, query] }) => validate(schema, { ...query }),
});

function readQuery(route, { query }) {
  return { ...validQueries.memo(route.route + JSON.stringify(query), { context: [route.query, query] }) };
}

function readCall(route, request, reply) {
  for (const [name, value] of Object.entries(request.params)) {
    if (/^id$|Id$/.test(name) && !ID_PATTERN.test(value)) throw notFound();
  }
  return {
    params: request.params,
    query: route.query && readQuery(route, request),
    body: route.body && validate(route.body, request.body),
    device: { ip: request.ip, userAgent: (request.headers['user-agent'] ?? '').slice(0, 300) },
    request,
    reply,
  };
}

async function runRoute(runtime, route, request, reply) {
  const transact = (work, options) => asCaller(runtime, request.caller, route.access, work, options);
  if (route.transaction) {
    const { readOnly } = route;
    const shared = typeof route.shared === 'function' ? route.shared(request.query) : route.shared;
    return transact((ctx) => route.run(ctx, readCall(route, request, reply)), { readOnly, shared });
  }
  const who = ({ orgId, actor, user }) => ({ orgId, actor, user });
  const caller = route.access === 'public' ? {} : await transact(who, { readOnly: true });
  return route.run({ ...caller, runtime, transact }, readCall(route, request, reply));
}

function sendDownload(reply, { name, mime, body, sizeBytes, inline }) {
  reply.headers({
    'content-type': mime,
    'content-disposition': contentDisposition(name, { type: inline ? 'inline' : 'attachment' }),
    // Whatever the file holds, a browser that opens it runs none of it.
    'content-security-policy': "default-src 'none'; sandbox",
    ...(sizeBytes !== undefined && { 'content-length': sizeBytes }),
  });
  return reply.send(body);
}

/** Runs before the body is read, so that a stranger cannot make the server parse anything. */
async function identifyCaller(runtime, route, request) {
  if (route.access === 'public') return runtime.limitAddress(request.ip);
  const token = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1];
  request.caller.identity = await runtime.accessTokens.identify(token);
  await runtime.limitUser(request.caller.identity.userId);
}

export function registerRoutes(app, runtime, routes, { onReply }) {
  for (const route of routes) {
    app.route({
      method: route.method,
      url: API_PREFIX + route.path,
      exposeHeadRoute: false,
      async onRequest(request, reply) {
        reply.header('cache-control', 'no-store');
        await identifyCaller(runtime, route, request);
      },
      async handler(request, reply) {
        const result = await runRoute(runtime, route, request, reply);
        if (result instanceof Download) return sendDownload(reply, result);
        onReply?.(route, result);
        return successEnvelope(result);
      },
    });
  }
}
