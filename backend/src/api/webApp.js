import { fileURLToPath } from 'node:url';
import serveStatic from '@fastify/static';
import { notFound } from '#core/errors.js';

const WEB_BUILD = fileURLToPath(new URL('../../../mobile/dist/', import.meta.url));
const HAS_CONTENT_HASH = /[-.][0-9a-f]{32}[.@][^/\\]*$/;

const isScreenAddress = ({ method, url }) =>
  ['GET', 'HEAD'].includes(method) && !/^\/api\/|^[^?]*\.\w+(\?|$)/.test(url);

/** Serves the web build. The app routes in the browser, so any screen's address gets its one page. */
export async function serveWebApp(app) {
  await app.register(serveStatic, {
    root: WEB_BUILD,
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, path) {
      response.setHeader(
        'cache-control',
        HAS_CONTENT_HASH.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
      response.setHeader('vary', 'accept-encoding');
    },
  });
  app.setNotFoundHandler((request, reply) => {
    if (!isScreenAddress(request)) throw notFound();
    return reply.sendFile('index.html');
  });
}
