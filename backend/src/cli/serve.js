import { isOutage } from '#core/outages.js';
import { startServer } from '../server.js';

const SHUTDOWN_LIMIT_MS = 25_000;

/** Starts the server, and on a signal lets requests and jobs finish before the process ends. */
export async function serve(config) {
  console.log('Starting Crewline. The first start also creates the database.');
  const server = await startServer(config);

  // pg-boss does not await the statement that ends a job. If an outage fails it, the job is recovered later.
  process.on('unhandledRejection', (err) => {
    if (!isOutage(err)) throw err;
    server.runtime.log.error({ err }, 'an outage left unfinished database work');
  });

  let stopping;
  async function stop() {
    setTimeout(() => {
      console.error('Crewline did not stop in time. Unfinished jobs run again at the next start.');
      process.exit(1);
    }, SHUTDOWN_LIMIT_MS);
    await server.close();
    process.exit(0);
  }
  // Ctrl+C under npm arrives twice: from the terminal, and passed on by npm.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => (stopping ??= stop()));
  return server;
}
