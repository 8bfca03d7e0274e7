import { ensureInstalled } from './lib/install.js';
import { node } from './lib/run.js';
import { ensureWebApp } from './lib/webApp.js';

await ensureInstalled();
await ensureWebApp();
await node(['e2e/tour/screenshots.js', ...process.argv.slice(2)]);
