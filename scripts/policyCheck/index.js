import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { basename } from 'node:path';
import { listRemovals } from './removals.js';

// Takes each policy check out in turn, and fails if the tests do not notice. Arguments pick checks by "file:line".

const TESTS = 'backend/test';
const LOADER = new URL('loader.js', import.meta.url).href;
const PROOFS = [`${TESTS}/sweep/leaks.test.js`, `${TESTS}/partners/randomWorlds.test.js`];
const FEATURES =
  /^(accounts|members|partners|tasks|forms|files|news|posts|documents|chat|notifications|privacy)\b.*\.test\.js$/;

const featureTests = readdirSync(TESTS, { recursive: true })
  .filter((name) => FEATURES.test(name))
  .map((name) => `${TESTS}/${name}`)
  .filter((path) => !PROOFS.includes(path));

function fails(test, removal) {
  const flags = removal ? ['--import', LOADER] : [];
  const env = { ...process.env, POLICY_REMOVAL: JSON.stringify(removal) };
  return spawnSync(process.execPath, [...flags, test], { env, stdio: 'ignore' }).status !== 0;
}

const broken = [...PROOFS, ...featureTests].find((test) => fails(test));
if (broken) throw new Error(`${broken} fails with every check in place`);

const placeOf = ({ file, line }) => `${basename(file)}:${line}`;
const wanted = process.argv.slice(2);
const removals = listRemovals().filter(
  (removal) => !wanted.length || wanted.some((start) => placeOf(removal).startsWith(start)),
);

const catchers = removals.map((removal) => {
  const isOwn = (test) => test.includes(basename(removal.file, '.js'));
  const catcher = [...PROOFS, ...featureTests.toSorted((a, b) => isOwn(b) - isOwn(a))].find((test) =>
    fails(test, removal),
  );
  console.log(`${placeOf(removal)} ${removal.was}\n  ${catcher ? `caught by ${catcher}` : 'MISSED'}`);
  return catcher;
});

const caught = catchers.filter(Boolean).length;
const byProofs = catchers.filter((test) => PROOFS.includes(test)).length;
console.log(
  `${caught} of ${removals.length} removals caught, ${byProofs} of them by the sweep or the random worlds`,
);
process.exitCode = caught === removals.length ? 0 : 1;
