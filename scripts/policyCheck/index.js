import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { join, relative } from 'node:path';
import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { listFiles } from '../lib/files.js';
import { ROOT } from '../lib/run.js';
import { listChecks } from './checks.js';

// Takes each access check out in turn, and fails if no assertion notices. Arguments narrow the run: test files, and
// checks by their place, such as `policies/posts.js` or `policies/posts.js:29`.

const TESTS = join(ROOT, 'backend/test');
const PROBE = new URL('probe.js', import.meta.url).href;
const SWEEPS = /^sweep/;
const PROOFS = /^(sweep|partners\/randomWorlds)/;
const NOT_ABOUT_ACCESS = /^(core|operations|imports|speed|sweep\/badInput)/;
const TIME_LIMIT_MS = 600_000;

// Half the cores: the database needs the others.
const inParallel = (values, work) =>
  Readable.from(values)
    .map(work, { concurrency: Math.ceil(availableParallelism() / 2), highWaterMark: values.length })
    .toArray();

async function run(test, checks, remove) {
  const startedAt = Date.now();
  const child = spawn(process.execPath, ['--import', PROBE, join(TESTS, test)], {
    env: { ...process.env, POLICY_PROBE: JSON.stringify({ checks, remove }) },
    stdio: ['ignore', 'ignore', 'ignore', 'pipe'],
    timeout: TIME_LIMIT_MS,
  });
  const [report, [status]] = await Promise.all([text(child.stdio[3]), once(child, 'close')]);
  return { test, passed: status === 0, ms: Date.now() - startedAt, ...JSON.parse(report || '{}') };
}

/** A test file with every check in place: it must pass, and tells which checks it ever made say no. */
async function runUntouched(test, checks) {
  const result = await run(test, checks, false);
  if (!result.passed) throw new Error(`${test} fails with every check in place`, { cause: result.failure });
  console.log(`${test} passes, and meets ${result.refusing.length} of the checks`);
  return result;
}

/** A test that failed without meeting the check may have had another cause, so it must fail twice. */
const isDueTo = async (check, test, { name, metInThisTest }) =>
  metInThisTest || (await run(test, [check], true)).failure?.name === name;

async function tryRemoval(check, untouched) {
  // Taking out a check changes nothing for a test in which it never said no.
  for (const { test } of untouched.filter(({ refusing }) => refusing.includes(check.id))) {
    const { failure } = await run(test, [check], true);
    if (failure?.asserted && (await isDueTo(check, test, failure))) {
      return { outcome: PROOFS.test(test) ? 'proof' : 'feature', test, failure };
    }
    // Without its record a request often cannot go on at all.
    if (failure?.crashed && check.needsRecord) return { outcome: 'crash', test, failure };
  }
  return { outcome: 'missed' };
}

const OUTCOMES = {
  proof: 'caught by a sweep or the random worlds',
  feature: "caught by a feature's test",
  crash: 'left with no record to give, so that the request fails',
  missed: 'MISSED',
};

const named = process.argv.slice(2);
const places = named.filter((name) => !name.endsWith('.test.js'));
const chosenTests = named.filter((name) => name.endsWith('.test.js'));
const isAt = ({ place }, wanted) => `/${place}:`.includes(`/${wanted}${/\d$/.test(wanted) ? ':' : ''}`);

const checks = listChecks().filter((check) => !places.length || places.some((place) => isAt(check, place)));
if (!checks.length) throw new Error(`There is no check at ${places.join(', ')}`);
const tests = (chosenTests.length ? chosenTests : listFiles(TESTS))
  .map((file) => relative(TESTS, file))
  .filter((test) => test.endsWith('.test.js') && !NOT_ABOUT_ACCESS.test(test));

const untouched = await inParallel(tests, (test) => runUntouched(test, checks));
untouched.sort((a, b) => SWEEPS.test(b.test) - SWEEPS.test(a.test) || a.ms - b.ms);

const outcomes = await inParallel(checks, async (check) => {
  const { outcome, test, failure } = await tryRemoval(check, untouched);
  const catcher = test ? `: ${test}, "${failure.name}"` : '';
  console.log(`${check.place} ${check.text.slice(0, 80)}\n  ${OUTCOMES[outcome]}${catcher}`);
  return outcome;
});

console.log(`Of ${checks.length} removals:`);
for (const [outcome, words] of Object.entries(OUTCOMES)) {
  console.log(`  ${outcomes.filter((other) => other === outcome).length} ${words}`);
}
process.exitCode = outcomes.includes('missed') ? 1 : 0;
