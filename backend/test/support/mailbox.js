import { EventEmitter, once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback that keeps what it gets. */
export async function startMailbox({ port = 0 } = {}) {
  const unread = [];
  const arrivals = new EventEmitter().setMaxListeners(0);
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, { envelope }, done) {
      const { subject, text } = await simpleParser(stream);
      const [link, token] = /\S+token=([\w-]+)/.exec(text) ?? [];
      unread.push({ to: envelope.rcptTo.map(({ address }) => address), subject, text, link, token });
      arrivals.emit('mail');
      done();
    },
  });
  await once(smtp.listen(port, '127.0.0.1'), 'listening');

  return {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    unread,

    /** Takes the oldest unread mail to an address, waiting for one if need be. */
    async next(address) {
      const signal = AbortSignal.timeout(20_000);
      for (;;) {
        const index = unread.findIndex(({ to }) => to.includes(address));
        if (index >= 0) return unread.splice(index, 1)[0];
        await once(arrivals, 'mail', { signal });
      }
    },

    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
