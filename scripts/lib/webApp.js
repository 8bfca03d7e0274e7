import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join, relative, sep } from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { listFiles } from './files.js';
import { expo, MOBILE, ROOT, say, TO_STDERR } from './run.js';
import { splitSharedChunk } from './sharedChunk.js';

const DIST = join(MOBILE, 'dist');
const STAMP = '.source-hash';
const NOT_SOURCE = /^(node_modules|dist.*|android|ios|test|\.expo)$|\.test\.js$/;
const COMPRESSIBLE = /\.(js|mjs|css|html|json|svg|ttf|ico)$/;
const ENCODERS = {
  br: promisify(zlib.brotliCompress),
  gz: (bytes) => promisify(zlib.gzip)(bytes, { level: 9 }),
};

function hashSources() {
  const hash = createHash('sha256');
  const sources = [MOBILE, join(ROOT, 'domain')].flatMap((folder) => listFiles(folder, NOT_SOURCE));
  for (const file of [...sources, join(ROOT, 'package-lock.json')]) {
    hash.update(relative(ROOT, file)).update(readFileSync(file));
  }
  const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  return hash.update(JSON.stringify(settings.sort())).digest('hex');
}

async function precompress(file) {
  const bytes = await readFile(file);
  await Promise.all(
    Object.entries(ENCODERS).map(async ([suffix, encode]) =>
      writeFile(`${file}.${suffix}`, await encode(bytes)),
    ),
  );
}

/** Tells the service worker which files to keep for a start without network. */
async function listFilesInServiceWorker(folder) {
  const worker = join(folder, 'service-worker.js');
  if (!existsSync(worker)) return;
  const paths = ['_expo', 'assets']
    .flatMap((part) => listFiles(join(folder, part), /^\./))
    .map((file) => `/${relative(folder, file).replaceAll(sep, '/')}`);
  const source = await readFile(worker, 'utf8');
  await writeFile(
    worker,
    source.replaceAll('self.APP_FILES', () => JSON.stringify(paths)),
  );
}

/** Builds the web app into mobile/dist, unless that was made from the same sources. */
export async function ensureWebApp() {
  const sourceHash = hashSources();
  if (existsSync(join(DIST, STAMP)) && readFileSync(join(DIST, STAMP), 'utf8') === sourceHash) return;

  say('Building the web app. This takes a minute or two the first time.');
  const staging = `${DIST}-new`;
  await expo(['export', '--platform', 'web', '--output-dir', staging], TO_STDERR);
  splitSharedChunk(staging);
  await listFilesInServiceWorker(staging);
  await Promise.all(
    listFiles(staging, /^\./)
      .filter((file) => COMPRESSIBLE.test(file))
      .map(precompress),
  );
  await writeFile(join(staging, STAMP), sourceHash);
  await rm(DIST, { recursive: true, force: true });
  await rename(staging, DIST);
}
