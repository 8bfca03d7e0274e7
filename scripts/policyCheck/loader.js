import { fileURLToPath } from 'node:url';

// Passes the value of each check through the gate in probe.js while its module loads. No file is ever changed.

let checks;

export function initialize(data) {
  checks = data;
}

export async function load(url, context, nextLoad) {
  const loaded = await nextLoad(url, context);
  const own = url.startsWith('file:') ? checks.filter(({ file }) => file === fileURLToPath(url)) : [];
  if (!own.length) return loaded;

  const pieces = String(loaded.source).split('');
  for (const { id, range, opener } of own.toReversed()) {
    pieces[range[0]] = `policyGate(${id}, ${opener}, ${pieces[range[0]]}`;
    pieces[range[1] - 1] += ')';
  }
  return { ...loaded, source: pieces.join('') };
}
