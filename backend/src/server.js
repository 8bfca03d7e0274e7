import { Session } from 'node:inspector/promises';
import { createMail } from '#adapters/mail.js';
import { openStorage } from '#adapters/storage.js';
import { createAccessTokens } from '#core/accessTokens.js';
import { lockDataDir } from '#core/dataDir.js';
import { serveSnapshots } from '#core/database/embedded/snapshots.js';
import { openDatabase } from '#core/database/index.js';
import { prepareRestrictedRole } from '#core/database/restrictedRole.js';
import { openJobs } from '#core/jobs.js';
import { createLogger } from '#core/logging.js';
import { createRateLimit } from '#core/rateLimit.js';
import { issueSetupLink } from '#services/accounts/organizations.js';
import { resumeJobs } from '#services/operations/upkeep.js';
import { loadHooks } from '#services/shared/hooks.js';
import { installationSecret } from '#services/shared/installationSecret.js';
import { createSharedReads } from '#services/shared/sharedReads.js';
import { createApp } from './api/app.js';
import { startRealtime } from './realtime/index.js';
import { loadJobs } from './workers/index.js';

// A whole store or hospital signs in from one address.
const USERS_PER_ADDRESS = 10;
// After a restart every open app connects at once. Past this queue a connection waits seconds for TCP to try again.
const WAITING_CONNECTIONS = 4096;

/** Opens the parts that services reach through `ctx.runtime`, adding to `closers` what must be closed again. */
async function openRuntime(config, options, closers) {
  const log = options.log ?? createLogger(config);
  const runtime = {
    config,
    log,
    now: options.now ?? (() => new Date()),
    hooks: await loadHooks(),
    mail: createMail(config),
    storage: await openStorage(config),
    limitUser: createRateLimit(config.rateLimitPerMinute),
    limitAddress: createRateLimit(config.rateLimitPerMinute * USERS_PER_ADDRESS),
  };
  // On PostgreSQL the folder holds nothing that two servers could damage, so a fault of its disk is survived.
  const onLost = config.databaseUrl ? () => log.error('lock on DATA_DIR lost') : undefined;
  closers.push(await lockDataDir(config.dataDir, { onLost }), runtime.mail.close);

  runtime.database = await openDatabase(config, { ...options, log });
  closers.push(runtime.database.close);
  runtime.readShared = createSharedReads(runtime);
  const { pool, needsRestrictedRole, directory } = runtime.database;
  if (directory) closers.push(await serveSnapshots({ dataDir: config.dataDir, directory, pool, log }));

  runtime.jobs = await openJobs({ pool, definitions: await loadJobs(), log });
  closers.push(runtime.jobs.stop);
  await resumeJobs(runtime);

  if (needsRestrictedRole) await prepareRestrictedRole(pool);
  runtime.accessTokens = await createAccessTokens(await installationSecret(runtime, 'access-tokens'));
  return runtime;
}

function localUrl(host, port) {
  const reachable = { '0.0.0.0': '127.0.0.1', '::': '::1' }[host] ?? host;
  return `http://${reachable.includes(':') ? `[${reachable}]` : reachable}:${port}`;
}

/** Loading the code leaves about 25 MiB of garbage, which V8 would hold on to for another half minute. */
async function releaseStartUpMemory() {
  const session = new Session();
  session.connect();
  await session.post('HeapProfiler.collectGarbage');
  // Not from within the inspector's own callback, which would hang.
  setImmediate(() => session.disconnect());
}

/** `options` are for tests: `inMemory`, `now`, `log`, `onStatement`, `onReply` and `extendApp`. */
export async function startServer(config, options = {}) {
  const closers = [];
  async function close() {
    while (closers.length) await closers.pop()();
  }

  try {
    const runtime = await openRuntime(config, options, closers);
    const app = await createApp(runtime, options);
    runtime.sockets = await startRealtime(runtime, app.server);
    // Requests end first, then jobs, and only then the link that carries their events to other servers.
    closers.push(runtime.sockets.close, runtime.jobs.stop);
    closers.push(() => Promise.all([app.close(), runtime.sockets.dropClients()]));

    await releaseStartUpMemory();
    await app.listen({ host: config.host, port: config.port, backlog: WAITING_CONNECTIONS });
    const url = localUrl(config.host, app.server.address().port);
    runtime.publicUrl = config.publicUrl ?? url;
    await runtime.jobs.startWorkers(runtime);
    return { url, setupLink: await issueSetupLink(runtime), runtime, close };
  } catch (error) {
    await close();
    throw error;
  }
}
