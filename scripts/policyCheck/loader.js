import { register } from 'node:module';
import { fileURLToPath } from 'node:url';
import { isMainThread } from 'node:worker_threads';

// Applies one removal while the module loads, so that no file is ever changed.
if (isMainThread) register(import.meta.url);

const { file, range, replacement } = JSON.parse(process.env.POLICY_REMOVAL);

export async function load(url, context, nextLoad) {
  const loaded = await nextLoad(url, context);
  if (!url.startsWith('file:') || fileURLToPath(url) !== file) return loaded;
  const source = String(loaded.source);
  return { ...loaded, source: source.slice(0, range[0]) + replacement + source.slice(range[1]) };
}
