import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';
import { POSTGRES_URL } from '#testing/database.js';

export const needsPostgres = {
  skip: !POSTGRES_URL && 'set TEST_DATABASE_URL to a PostgreSQL server to run this',
};
export const embeddedOnly = {
  skip: Boolean(POSTGRES_URL) && 'this runs in the pass without TEST_DATABASE_URL',
};

/** The first truthy result of `look`, for a state that announces itself by no event. */
export async function eventually(look, limitMs = 60_000) {
  for (const deadline = Date.now() + limitMs; Date.now() < deadline; await delay(100)) {
    const result = await look();
    if (result) return result;
  }
  throw new Error(`Never came true: ${look}`);
}

export async function allOf(client, path) {
  const items = [];
  let cursor = '';
  do {
    const page = await client.get(`${path}?limit=100${cursor && `&cursor=${encodeURIComponent(cursor)}`}`);
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

/** Makes groups from four writers at once, until told to stop or the server is gone. */
export function keepWriting(admin, prefix = 'Store') {
  const acknowledged = [];
  let count = 0;
  let stopped = false;
  async function write() {
    while (!stopped)
      acknowledged.push((await admin.post('/groups', { name: `${prefix} ${count++}`, kind: 'location' })).id);
  }
  const writers = Promise.allSettled([write(), write(), write(), write()]);
  return {
    acknowledged,
    /** Gives the errors that ended writers early. */
    async stop() {
      stopped = true;
      return (await writers).flatMap(({ reason }) => reason ?? []);
    },
  };
}

/** A relay on loopback in front of one of the test's own servers, which can be cut like a cable. */
export async function startCable(targetUrl) {
  const url = new URL(targetUrl);
  const target = { host: url.hostname, port: url.port || 5432 };
  const sockets = new Set();
  const relay = createServer((near) => {
    const far = connect(target);
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      sockets.add(from);
      from
        .on('error', () => {})
        .on('close', () => to.destroy())
        .pipe(to);
    }
  });
  const listen = (port) => once(relay.listen(port, '127.0.0.1').unref(), 'listening');
  await listen(0);
  url.host = `127.0.0.1:${relay.address().port}`;

  return {
    url: url.href,
    mend: () => listen(Number(url.port)),
    cut() {
      relay.close();
      sockets.forEach((socket) => socket.destroy());
    },
  };
}
