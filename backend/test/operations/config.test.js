import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { loadConfig } from '#core/config.js';
import { runCrewline } from '#testing/processes.js';

const SMTP_URL = 'smtp://127.0.0.1:25';

test('by default the server is reachable from this machine alone, and trusts no proxy or other origin', () => {
  const { host, trustProxy, corsOrigins, metricsToken } = loadConfig({});
  assert.deepEqual([host, trustProxy, corsOrigins, metricsToken], ['127.0.0.1', [], [], null]);
});

for (const [env, reason] of [
  [{ PUBLIC_URL: 'http://crew.example.com', SMTP_URL }, /PUBLIC_URL must start with https.*--lan/],
  [{ PUBLIC_URL: 'http://192.168.1.20:8000', SMTP_URL }, /--lan/],
  [{ PUBLIC_URL: 'http://localhost.example.com', SMTP_URL }, /must start with https/],
  [{ PUBLIC_URL: 'http://crew.example.com', LOCAL_NETWORK: 'true' }, /needs a private address/],
  [{ PUBLIC_URL: 'https://crew.example.com' }, /needs SMTP_URL/],
  [{ PUBLIC_URL: 'https://example.com/crew', SMTP_URL }, /no path/],
  [{ HOST: '0.0.0.0' }, /PUBLIC_URL must name/],
  [{ PORT: '80a' }, /PORT must be/],
  [{ TRUST_PROXY: 'true' }, /TRUST_PROXY takes/],
  [{ TRUST_PROXY: '0.0.0.0/0' }, /TRUST_PROXY takes/],
  [{ CORS_ORIGINS: '*' }, /CORS_ORIGINS takes/],
  [{ METRICS_TOKEN: 'short' }, /at least 16/],
  [{ S3_URL: 'https://s3.example.com/files' }, /S3_ACCESS_KEY_ID/],
  [{ LOG_LEVEL: 'loud' }, /LOG_LEVEL must be one of/],
]) {
  test(`refuses ${JSON.stringify(env)}`, () => assert.throws(() => loadConfig(env), reason));
}

for (const [env, host] of [
  [{ PUBLIC_URL: 'https://crew.example.com', SMTP_URL }, '127.0.0.1'],
  [{ PUBLIC_URL: 'http://[::1]:8000' }, '127.0.0.1'],
  [{ PUBLIC_URL: 'http://localhost:8000', HOST: '0.0.0.0' }, '0.0.0.0'],
  [{ PUBLIC_URL: 'http://192.168.1.20:8000', LOCAL_NETWORK: 'true' }, '0.0.0.0'],
]) {
  test(`accepts ${JSON.stringify(env)}`, () => {
    const config = loadConfig({ ...env, PUBLIC_URL: `${env.PUBLIC_URL}/` });
    assert.deepEqual([config.host, config.publicUrl], [host, env.PUBLIC_URL]);
  });
}

test('every setting that is read is documented', () => {
  const read = new Set();
  loadConfig(new Proxy({}, { get: (_env, name) => void read.add(name) }));
  const page = readFileSync(new URL('../../../docs/configuration.md', import.meta.url), 'utf8');
  assert.ok(read.has('DATA_DIR'));
  assert.deepEqual(
    [...read].filter((name) => !page.includes(`\`${name}\``)),
    [],
  );
});

test('every test that the privacy page names exists', () => {
  const page = readFileSync(new URL('../../../docs/privacy.md', import.meta.url), 'utf8');
  const named = page.match(/\w+\/[\w/]+\.test\.js/g);
  assert.deepEqual(
    named.filter((path) => !existsSync(new URL(`../${path}`, import.meta.url))),
    [],
  );
});

test('the command answers a wrong setting in one line, and a wrong call with its help', async () => {
  const [setting, call] = await Promise.all([runCrewline(['start'], { PORT: 'x' }), runCrewline(['backup'])]);
  assert.deepEqual(setting, {
    code: 1,
    output: 'crewline start: PORT must be a whole number from 0 to 65535.\n',
  });
  assert.equal(call.code, 2);
  assert.match(call.output, /crewline backup <file>[^]*Usage/);
});
