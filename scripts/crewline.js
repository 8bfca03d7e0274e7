import { ensureInstalled } from './lib/install.js';
import { ensureWebApp } from './lib/webApp.js';

// The crewline command, from a checkout. It runs in this process, so that signals reach the server.
await ensureInstalled();
if (['start', 'demo'].includes(process.argv[2])) await ensureWebApp();
await import('../backend/src/cli/crewline.js');
