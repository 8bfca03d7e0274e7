import compress from '@fastify/compress';
import multipart from '@fastify/multipart';
import Fastify, { LogController } from 'fastify';
import { LIMITS } from '#domain/limits.js';
import { serveMonitoring } from './monitoring.js';
import { sendRefusal } from './refusals.js';
import { protect } from './security.js';
import { API_PREFIX, loadRoutes, registerRoutes } from './v1/routes.js';
import { serveWebApp } from './webApp.js';

function parseBodies(app) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text, done) =>
    text ? parseJson(request, text, done) : done(null, undefined),
  );
  // Any other body stays a stream, for the routes that take a file.
  app.addContentTypeParser('*', (_request, _stream, done) => done(null, undefined));
}

export async function createApp(runtime, { onReply, extendApp }) {
  const app = Fastify({
    loggerInstance: runtime.log.child(
      {},
      { level: runtime.log.level === 'info' ? 'warn' : runtime.log.level },
    ),
    // A request's address can hold a link's token or a search.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: LIMITS.requestBytes,
    trustProxy: runtime.config.trustProxy.length > 0 && runtime.config.trustProxy,
    // Long enough for the largest upload on a weak connection.
    requestTimeout: 10 * 60_000,
    frameworkErrors: sendRefusal,
  });
  app.decorateRequest('caller', null);
  app.addHook('onRequest', (request, _reply, done) => {
    request.caller = { orgId: request.headers['x-org-id'], languages: [] };
    done();
  });
  app.setErrorHandler(sendRefusal);
  await protect(app, runtime.config);
  await serveMonitoring(app, runtime);
  parseBodies(app);
  await app.register(multipart);
  await app.register(compress, {
    encodings: ['gzip'],
    zlibOptions: { level: 1 },
    globalDecompression: false,
    // A trip to the thread pool costs more than compressing a page of a list.
    syncThreshold: 64 * 1024,
  });
  await extendApp?.(app, runtime);

  const routes = await loadRoutes();
  registerRoutes(app, runtime, routes, { onReply });
  let description;
  app.get(
    `${API_PREFIX}/openapi.json`,
    async () => (description ??= (await import('./v1/openapi.js')).describeApi(routes)),
  );
  await serveWebApp(app);
  return app;
}
