import assert from 'node:assert/strict';
import { after, afterEach, test as nodeTest } from 'node:test';
import { chromium } from 'playwright-core';
import { startServer } from '#testing/server.js';
import { chromiumPath, skip } from './chromium.js';
import { openDevice } from './device.js';

export * from './page.js';

/** node:test's `test`, skipped where there is no Chromium. */
export const test = (name, run) => nodeTest(name, { skip, timeout: 180_000 }, run);

/**
 * A real server (see backend/test/support) and a Chromium for one test file. Build the world inside tests or
 * `before`-style helpers, not at the top of the file: without Chromium nothing is started.
 */
export async function useApp(env) {
  if (skip) return {};
  const [server, browser] = await Promise.all([
    startServer(env),
    chromium.launch({ executablePath: chromiumPath }),
  ]);
  const pageErrors = [];

  afterEach(async () => {
    await Promise.all(browser.contexts().map((context) => context.close()));
    assert.deepEqual(pageErrors.splice(0), [], 'A page threw an error');
  });
  after(() => browser.close().then(server.close));

  /** A page on a device of its own (see `openDevice`), closed after the test. */
  const open = (person, options) =>
    openDevice({ server, browser, onError: (stack) => pageErrors.push(stack) }, person, options);

  return { server, open };
}
