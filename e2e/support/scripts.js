import { readFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';

const WEB_BUILD = new URL('../../mobile/dist', import.meta.url);

/** Gzipped kilobytes of the scripts that a page began to fetch before a moment of its own clock. */
export async function scriptsFetched(page, before = Infinity) {
  const fetched = await page.evaluate(() =>
    performance.getEntriesByType('resource').map(({ name, startTime }) => ({ name, startTime })),
  );
  const paths = fetched
    .filter(({ name, startTime }) => name.endsWith('.js') && startTime < before)
    .map(({ name }) => new URL(name).pathname);
  const sizes = [...new Set(paths)].map(
    (path) => gzipSync(readFileSync(new URL(WEB_BUILD + path)), { level: 9 }).length,
  );
  return sizes.reduce((sum, size) => sum + size) / 1000;
}
