import { ensureInstalled } from './lib/install.js';
import { expo } from './lib/run.js';

await ensureInstalled();
await expo(['start', '--dev-client', ...process.argv.slice(2)]);
