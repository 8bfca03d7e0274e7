import pg from 'pg';

/**
 * The two connections by which servers tell each other of events, in the shape of the pool that socket.io's adapter
 * expects. They are apart from the requests' pool, and one sender keeps events in order.
 * `onRelisten` is called when a lost listening connection is back.
 */
export function openNotifications(connectionOptions, { onError, onRelisten }) {
  // An event is not stored, so there is nothing to wait for on disk.
  const options = { ...connectionOptions, options: '-c synchronous_commit=off' };
  let closed = false;
  const report = (error) => closed || onError(error);
  const sender = new pg.Pool({ ...options, max: 1 }).on('error', report);
  let listener;

  return {
    query: (text, values) => sender.query(text, values),

    // The adapter never gives back a connection that broke, so it gets one of its own each time.
    async connect() {
      const client = new pg.Client(options).on('error', report);
      await client.connect();
      if (closed) {
        await client.end();
        return { on() {}, query() {} };
      }
      if (listener) setImmediate(onRelisten);
      listener = Object.assign(client, { release: () => client.end() });
      return listener;
    },

    async close() {
      closed = true;
      // Waits its turn behind the events that are still to be sent.
      await sender.query('SELECT').catch(() => {});
      await Promise.all([listener?.removeAllListeners('end').end(), sender.end()]);
    },
  };
}
