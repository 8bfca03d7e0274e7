import { writeSync } from 'node:fs';
import { register } from 'node:module';
import { afterEach, beforeEach } from 'node:test';
import { inspect } from 'node:util';
import { isMainThread } from 'node:worker_threads';

// Loaded before a test file. It notes which checks said no, takes them out if asked to, and reports on descriptor 3.

function watch({ checks, remove }) {
  const refusing = new Set();
  let failure;

  register('./loader.js', import.meta.url, { data: checks });
  globalThis.policyGate = (id, open, value) => {
    const opened = open(value);
    if (opened !== (typeof opened === 'boolean' ? Boolean(value) : value)) refusing.add(id);
    return remove ? opened : value;
  };

  afterEach(({ name, error }) => {
    if (!error || failure) return;
    const { code, message, actual, status } = error.cause ?? error;
    const crashed =
      status === 500 || /answered 500|SERVER_ERROR|^500$/m.test(`${message}\n${inspect(actual)}`);
    failure = { name, crashed, asserted: code === 'ERR_ASSERTION' && !crashed };
  });
  // Unlike an exit, this lets the file close its server and drop its database.
  beforeEach(() => {
    if (failure) throw new Error('An earlier test has failed');
  });
  process.on('exit', () => writeSync(3, JSON.stringify({ refusing: [...refusing], failure })));
}

if (isMainThread) watch(JSON.parse(process.env.POLICY_PROBE));
