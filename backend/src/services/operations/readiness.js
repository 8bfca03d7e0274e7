import { ping } from '#repositories/operations/upkeep.js';

const PROBE_LIMIT_MS = 5000;
const PROBE_KEY = 'readiness-probe';

async function writeAndRemove(storage) {
  await storage.put(PROBE_KEY, Buffer.from('ready'));
  await storage.remove(PROBE_KEY);
}

// Without database or files a server should get no traffic. Mail waits in its queue, so the rest goes on without it.
const PARTS = {
  database: { essential: true, freshMs: 0, probe: ({ database }) => ping(database.pool) },
  files: { essential: true, freshMs: 2000, probe: ({ storage }) => writeAndRemove(storage) },
  mail: { essential: false, freshMs: 10_000, probe: ({ mail }) => mail.check() },
};

function answersInTime(probe) {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, PROBE_LIMIT_MS, false).unref();
    probe()
      .then(
        () => resolve(true),
        () => resolve(false),
      )
      .finally(() => clearTimeout(timer));
  });
}

/** Anyone may ask, so callers share a running probe, and for a moment its result. */
function watchPart(runtime, name, { freshMs, probe }) {
  let result;
  let staleAt = 0;
  let wasUp = true;
  return () => {
    if (runtime.now() < staleAt) return result;
    staleAt = Infinity;
    return (result = answersInTime(async () => probe(runtime)).then((up) => {
      if (up !== wasUp)
        runtime.log[up ? 'info' : 'error']({ part: name }, up ? 'available again' : 'unavailable');
      wasUp = up;
      staleAt = +runtime.now() + freshMs;
      return up;
    }));
  };
}

/** Returns a function that gives `{ status: 'ready' | 'degraded' | 'unavailable', checks }`. */
export function createReadiness(runtime) {
  const parts = Object.entries(PARTS).map(([name, part]) => ({
    ...part,
    name,
    isUp: watchPart(runtime, name, part),
  }));
  return async () => {
    const up = await Promise.all(parts.map((part) => part.isUp()));
    const down = parts.filter((_part, index) => !up[index]);
    const trouble = down.some((part) => part.essential) ? 'unavailable' : 'degraded';
    return {
      status: down.length ? trouble : 'ready',
      checks: Object.fromEntries(parts.map(({ name }, index) => [name, up[index] ? 'ok' : 'unavailable'])),
    };
  };
}
