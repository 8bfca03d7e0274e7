import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { listFiles } from './lib/files.js';
import { ensureInstalled } from './lib/install.js';
import { MOBILE, node, npm, ROOT, say } from './lib/run.js';
import { ensureWebApp } from './lib/webApp.js';

const concurrency = Math.min(availableParallelism(), 4);

async function nodeTests(folder) {
  const files = listFiles(join(ROOT, folder)).filter((file) => file.endsWith('.test.js'));
  if (files.length === 0) throw new Error(`No tests were found in ${folder}`);
  await node(['--test', '--test-reporter=spec', `--test-concurrency=${concurrency}`, ...files]);
}

const SUITES = {
  lint: () => npm(['run', '--silent', 'lint']),
  domain: () => nodeTests('domain/test'),
  backend: () => nodeTests('backend/test'),
  mobile: () =>
    node([join(ROOT, 'node_modules/jest/bin/jest.js'), '--ci', `--maxWorkers=${concurrency}`], {
      cwd: MOBILE,
    }),
  e2e: () => ensureWebApp().then(() => nodeTests('e2e')),
};

const asked = process.argv.slice(2);
const unknown = asked.find((name) => !Object.hasOwn(SUITES, name));
if (unknown) {
  say(`There is no suite "${unknown}". Choose from: ${Object.keys(SUITES).join(', ')}.`);
  process.exit(2);
}

await ensureInstalled();
for (const name of asked.length ? asked : Object.keys(SUITES)) {
  say(`Running ${name}`);
  const startedAt = Date.now();
  await SUITES[name]();
  say(`${name} passed in ${Math.round((Date.now() - startedAt) / 1000)} s`);
}
