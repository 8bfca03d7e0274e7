import { fileURLToPath } from 'node:url';
import serveStatic from '@fastify/static';
import { notFound } from '#core/errors.js';

const WEB_BUILD = fileURLToPath(new URL('../../../mobile/dist/', import.meta.url));

const isScreenAddress = ({ method, url }) => method === 'GET' && !/^\/api\/|^[^?]*\.\w+(\?|$)/.test(url);

/** Serves the web build. The app routes in the browser, so any screen's address gets its one page. */
export async function serveWebApp(app) {
  await app.register(serveStatic, { root: WEB_BUILD });
  app.setNotFoundHandler((request, reply) => {
    if (!isScreenAddress(request)) throw notFound();
    return reply.sendFile('index.html');
  });
}
