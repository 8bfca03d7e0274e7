import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { newId } from '#core/ids.js';
import { hashSecret } from '#core/secrets.js';

// Lets a person's mail be found in the outbox without parsing any.
const endingFor = (address) => `-${hashSecret(address).slice(0, 16)}.eml`;

/** Sends plain-text mail through SMTP. Without a mail server it writes to the outbox, and prints the mail's link. */
export function createMail({ smtpUrl, mailFrom, publicUrl, dataDir }) {
  const from = mailFrom ?? {
    name: 'Crewline',
    address: `crewline@${new URL(publicUrl ?? 'http://localhost').hostname}`,
  };
  const outbox = join(dataDir, 'outbox');
  let transport;

  async function connect() {
    const { createTransport } = await import('nodemailer');
    return (transport ??= createTransport(smtpUrl ?? { streamTransport: true, buffer: true }));
  }

  return {
    connect,

    async send({ to, subject, text, link }) {
      // As an object, the address is never read as a list of several.
      const { message } = await (
        await connect()
      ).sendMail({ from, to: { name: '', address: to }, subject, text });
      if (smtpUrl) return;
      await mkdir(outbox, { recursive: true, mode: 0o700 });
      await writeFile(join(outbox, newId() + endingFor(to)), message, { mode: 0o600 });
      if (link) console.log(`Mail to ${to} is in the outbox: ${link}`);
    },

    async forget(address) {
      await mkdir(outbox, { recursive: true, mode: 0o700 });
      const names = (await readdir(outbox)).filter((name) => name.endsWith(endingFor(address)));
      await Promise.all(names.map((name) => rm(join(outbox, name))));
    },

    check: async () => smtpUrl && (await connect()).verify(),

    close: () => transport?.close(),
  };
}
