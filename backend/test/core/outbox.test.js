import assert from 'node:assert/strict';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { simpleParser } from 'mailparser';
import { createMail } from '#adapters/mail.js';

test('without a mail server, a mail lands in the outbox and its link is printed', async (t) => {
  const dataDir = await mkdtemp(join(tmpdir(), 'crewline-outbox-'));
  t.after(() => rm(dataDir, { recursive: true }));
  const printed = t.mock.method(console, 'log', () => {}).mock;
  const link = 'http://127.0.0.1:8000/invite?token=abc';

  await createMail({ dataDir }).send({ to: 'mia@example.test', subject: 'Join', text: link, link });

  const [name, ...others] = await readdir(join(dataDir, 'outbox'));
  const mail = await simpleParser(await readFile(join(dataDir, 'outbox', name)));
  assert.deepEqual([mail.to.text, mail.text.trim(), others], ['mia@example.test', link, []]);
  assert.ok(printed.calls[0].arguments[0].endsWith(link));
});
