import { existsSync } from 'node:fs';
import { mkdir, open, readdir, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { Engine } from './engine.js';

async function sync(path, { isFolder }) {
  if (isFolder && process.platform === 'win32') return;
  const handle = await open(path, isFolder ? 'r' : 'r+');
  await handle.sync().finally(() => handle.close());
}

async function syncTree(folder) {
  const entries = await readdir(folder, { withFileTypes: true });
  const files = entries.filter((entry) => entry.isFile());
  for (const entry of entries) if (entry.isDirectory()) await syncTree(join(folder, entry.name));
  while (files.length) {
    await Promise.all(files.splice(0, 32).map(({ name }) => sync(join(folder, name), { isFolder: false })));
  }
  await sync(folder, { isFolder: true });
}

/** Makes the cluster beside its place and moves it in once it is whole, so a crash leaves all or nothing. */
export async function ensureCluster(directory) {
  if (existsSync(join(directory, 'PG_VERSION'))) return;
  const staging = `${directory}.new`;
  await rm(staging, { recursive: true, force: true });
  await mkdir(staging, { recursive: true, mode: 0o700 });

  const engine = new Engine(staging);
  await engine.start();
  await engine.stop();

  await syncTree(staging);
  await rename(staging, directory);
  await sync(dirname(directory), { isFolder: true });
}
