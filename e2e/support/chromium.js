import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const HOW_TO = 'Browser tests need Chromium: install it (apt install chromium), or set CHROMIUM_PATH.';

const onPath = process.env.PATH.split(delimiter).flatMap((folder) => NAMES.map((name) => join(folder, name)));

export const chromiumPath = process.env.CHROMIUM_PATH || onPath.find(existsSync);

if (!chromiumPath && process.env.CI === 'true') throw new Error(HOW_TO);

/** node:test's `skip` option. */
export const skip = chromiumPath ? false : HOW_TO;
