import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { isDataDirInUse, lockDataDir } from '#core/dataDir.js';
import { scratchFolder } from '#testing/processes.js';
import { embeddedOnly } from './support.js';

// In a sleep the clock runs on while timers stand still. A starved process sees the same.
test(
  'after an hour of sleep, the lock is neither lost nor taken for that of a dead server',
  embeddedOnly,
  async (t) => {
    const folder = scratchFolder();
    const onLost = t.mock.fn();
    const release = await lockDataDir(folder, { onLost });
    const wakingAt = Date.now() + 3_600_000;
    t.mock.timers.enable({ apis: ['Date'], now: wakingAt });

    assert.equal(await isDataDirInUse(folder), true);
    assert.ok(statSync(join(folder, 'server.lock')).mtimeMs > wakingAt - 1000);
    assert.equal(onLost.mock.callCount(), 0);
    await release();
    assert.equal(await isDataDirInUse(folder), false);
  },
);
