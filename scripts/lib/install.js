import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { npm, ROOT, say, TO_STDERR } from './run.js';

const packagesIn = (lockfile) => (existsSync(lockfile) ? JSON.parse(readFileSync(lockfile)).packages : {});

function isInstalled() {
  // npm writes this record last, so an interrupted install has none.
  const installed = packagesIn(join(ROOT, 'node_modules/.package-lock.json'));
  return Object.entries(packagesIn(join(ROOT, 'package-lock.json'))).every(
    ([path, wanted]) =>
      path === '' ||
      wanted.optional ||
      wanted.extraneous ||
      (path in installed && installed[path].version === wanted.version),
  );
}

export async function ensureInstalled() {
  if (isInstalled()) return;
  say('Installing dependencies. This takes a minute or two, once.');
  // No dependency needs its install script, and some would download binaries from outside the registry.
  await npm(['ci', '--include=dev', '--ignore-scripts', '--no-audit', '--no-fund'], TO_STDERR);
}
