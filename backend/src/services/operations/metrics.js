import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { countJobs } from '#repositories/operations/upkeep.js';

/** Labels name routes and queues, never a person, an organization or an item. */
export function createMetrics(runtime, readiness) {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });

  const gauge = (name, help, labelNames, read) =>
    new Gauge({
      name: `crewline_${name}`,
      help,
      labelNames,
      registers: [registry],
      async collect() {
        const samples = await read();
        this.reset();
        for (const [labels, value] of samples) this.set(labels, value);
      },
    });

  const { pool } = runtime.database;
  gauge(
    'dependency_up',
    'Whether the database, the file store and the mail server answer',
    ['part'],
    async () =>
      Object.entries((await readiness()).checks).map(([part, state]) => [{ part }, Number(state === 'ok')]),
  );
  gauge('sockets', 'Connected sockets', [], () => [[{}, runtime.sockets.io.engine.clientsCount]]);
  gauge('database_connections', 'Pooled connections, and requests waiting for one', ['state'], () => [
    [{ state: 'busy' }, pool.totalCount - pool.idleCount],
    [{ state: 'idle' }, pool.idleCount],
    [{ state: 'waiting' }, pool.waitingCount],
  ]);
  gauge('jobs', 'Jobs that are due, running or failed', ['queue', 'state'], async () => {
    // The other figures matter most when the database is away.
    const counts = await countJobs(pool).catch(() => []);
    return counts.map(({ name, state, count }) => [{ queue: name, state }, count]);
  });

  const requests = new Histogram({
    name: 'crewline_http_request_duration_seconds',
    help: 'Time to answer a request',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.005, 0.025, 0.1, 0.5, 2.5, 10],
    registers: [registry],
  });
  return { registry, requests };
}
