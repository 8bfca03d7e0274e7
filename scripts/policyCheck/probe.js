import { writeSync } from 'node:fs';
import { register } from 'node:module';
import { afterEach, beforeEach } from 'node:test';
import { inspect } from 'node:util';
import { isMainThread } from 'node:worker_threads';

// Loaded before a test file. It notes which checks said no, takes them out if asked to, and reports on descriptor 3.

const showsServerError = ({ status, message, actual }) =>
  status >= 500 || /answered 5\d\d|^5\d\d$/m.test(`${message}\n${inspect(actual)}`);

function watch({ checks, remove }) {
  const refusing = new Set();
  let metInThisTest = false;
  let failure;

  register('./loader.js', import.meta.url, { data: checks });
  globalThis.policyGate = (id, open, value) => {
    const opened = open(value);
    if (opened !== (typeof opened === 'boolean' ? Boolean(value) : value)) {
      refusing.add(id);
      metInThisTest = true;
    }
    return remove ? opened : value;
  };

  beforeEach(() => {
    // Unlike an exit, this lets the file close its server and drop its database.
    if (failure) throw new Error('An earlier test has failed');
    metInThisTest = false;
  });
  afterEach(({ name, error }) => {
    if (!error || failure) return;
    const cause = error.cause ?? error;
    const crashed = showsServerError(cause);
    const asserted = cause.code === 'ERR_ASSERTION' && !crashed;
    failure = { name, message: cause.message, crashed, asserted, metInThisTest };
  });
  process.on('exit', () => writeSync(3, JSON.stringify({ refusing: [...refusing], failure })));
}

if (isMainThread) watch(JSON.parse(process.env.POLICY_PROBE));
