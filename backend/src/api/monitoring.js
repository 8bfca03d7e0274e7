import { timingSafeEqual } from 'node:crypto';
import { notFound, Refusal } from '#core/errors.js';
import { hashSecret } from '#core/secrets.js';
import { createReadiness } from '#services/operations/readiness.js';

const digest = (text) => Buffer.from(hashSecret(text));

async function serveMetrics(app, runtime, readiness) {
  const { createMetrics } = await import('#services/operations/metrics.js');
  const { registry, requests } = createMetrics(runtime, readiness);
  const expected = digest(`Bearer ${runtime.config.metricsToken}`);

  app.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    requests.observe(
      { method, route: routeOptions.url ?? 'none', status: reply.statusCode },
      reply.elapsedTime / 1000,
    );
    done();
  });
  app.get('/metrics', (request, reply) => {
    if (!timingSafeEqual(digest(request.headers.authorization ?? ''), expected))
      throw new Refusal('NOT_SIGNED_IN');
    reply.type(registry.contentType).header('cache-control', 'no-store');
    return registry.metrics();
  });
}

/** /health says that the process runs, /ready that it can work, and /metrics, given a token, how it fares. */
export async function serveMonitoring(app, runtime) {
  const readiness = createReadiness(runtime);
  app.get('/health', (_request, reply) => reply.header('cache-control', 'no-store').send({ status: 'ok' }));
  app.get('/ready', async (_request, reply) => {
    const report = await readiness();
    reply.code(report.status === 'unavailable' ? 503 : 200).header('cache-control', 'no-store');
    return report;
  });
  if (runtime.config.metricsToken) await serveMetrics(app, runtime, readiness);
  else app.get('/metrics', () => Promise.reject(notFound()));
}
