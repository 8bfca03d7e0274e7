import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { after, before, describe, test } from 'node:test';
import { AwsClient } from 'aws4fetch';
import { createS3Storage } from '#adapters/s3Storage.js';
import { freePort, launch, runCrewline, scratchFolder } from '#testing/processes.js';
import { startServer } from '#testing/server.js';
import { OLD_ARCHIVE, rowsIn } from './archives.js';
import { embeddedOnly, eventually } from './support.js';

const WEED = process.env.WEED_PATH || 'weed';
const noStore =
  spawnSync(WEED, ['version']).error &&
  'no S3 server was found: put SeaweedFS (weed) on PATH or in WEED_PATH';
const keys = {
  accessKeyId: 'crewline',
  secretAccessKey: randomBytes(16).toString('hex'),
  region: 'us-east-1',
};

async function startSeaweed() {
  const folder = scratchFolder();
  const credentials = [{ accessKey: keys.accessKeyId, secretKey: keys.secretAccessKey }];
  const config = join(folder, 's3.json');
  writeFileSync(config, JSON.stringify({ identities: [{ name: 'test', credentials, actions: ['Admin'] }] }));

  const ports = {};
  for (const part of ['master', 'volume', 'filer', 's3']) {
    for (const name of [`${part}.port`, `${part}.port.grpc`]) ports[name] = await freePort();
  }
  const flags = {
    ...ports,
    dir: folder,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    s3: true,
    's3.config': config,
    's3.port.iceberg': 0,
    's3.localSocket': join(folder, 's3.sock'),
    'filer.localSocket': join(folder, 'filer.sock'),
    'master.telemetry': false,
    'master.volumeSizeLimitMB': 64,
    'volume.max': 20,
    'volume.minFreeSpace': '64MiB',
  };
  const weed = launch(
    WEED,
    ['server', ...Object.entries(flags).map(([name, value]) => `-${name}=${value}`)],
    { cwd: folder },
  );

  const url = `http://127.0.0.1:${ports['s3.port']}/crewline`;
  const client = new AwsClient({ ...keys, service: 's3', retries: 0 });
  await eventually(() =>
    client.fetch(url, { method: 'PUT' }).then(
      ({ ok }) => ok,
      () => false,
    ),
  );
  return { url, stop: () => weed.stop('SIGKILL') };
}

describe('files in an S3 store', { skip: embeddedOnly.skip || noStore }, () => {
  let store, settings, server, admin;
  before(async () => {
    store = await startSeaweed();
    settings = {
      S3_URL: store.url,
      S3_ACCESS_KEY_ID: keys.accessKeyId,
      S3_SECRET_ACCESS_KEY: keys.secretAccessKey,
    };
    server = await startServer(settings);
    ({ admin } = await server.addOrganization());
  });
  after(() => Promise.all([server?.close(), store?.stop()]));

  test('an upload comes back byte for byte, and nothing is kept on disk', async () => {
    const bytes = Buffer.concat([Buffer.from('notes'), randomBytes(6_000_000)]);
    const { url } = await admin.upload('notes.bin', bytes);
    assert.ok(bytes.equals(await admin.get(url)));
    assert.equal(existsSync(server.runtime.config.filesDir), false);
  });

  test('a removed key is missing, and removing it again is no error', async () => {
    const { storage } = server.runtime;
    await storage.put('file-1', Buffer.from('x'));
    await storage.remove('file-1');
    await storage.remove('file-1');
    await assert.rejects(storage.get('file-1'), { code: 'ENOENT' });
  });

  test('a wrong secret is not taken for a missing file', async () => {
    const storage = createS3Storage({ ...keys, url: store.url, secretAccessKey: 'wrong' });
    await assert.rejects(storage.get('file-1'), { code: 'STORE_FAILED', message: /SignatureDoesNotMatch/ });
  });

  test("a restore puts an archive's files into the store, and a backup takes them from there", async () => {
    const env = { ...settings, DATA_DIR: scratchFolder() };
    const again = join(scratchFolder(), 'again.jsonl.gz');
    for (const args of [
      ['restore', OLD_ARCHIVE],
      ['backup', again],
    ]) {
      const { code, output } = await runCrewline(args, env);
      assert.equal(code, 0, output);
      assert.match(output, / 18 files/);
    }
    assert.deepEqual(await rowsIn(again), await rowsIn(OLD_ARCHIVE));
    assert.equal(existsSync(join(env.DATA_DIR, 'files')), false);
  });

  test('with the store gone, an upload fails with 503', async () => {
    await store.stop();
    await assert.rejects(admin.upload('rota.txt', 'Monday'), { status: 503 });
  });
});
