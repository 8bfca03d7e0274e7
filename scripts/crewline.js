import { ensureInstalled } from './lib/install.js';
import { ensureWebApp } from './lib/webApp.js';

// The crewline command, from a checkout. It runs in this process, so that signals reach the server.
const parent = process.ppid;
// npm passes a signal to the shell that it started, and Debian's ends without passing it on.
setInterval(() => process.ppid !== parent && process.kill(process.pid, 'SIGTERM'), 250).unref();

await ensureInstalled();
if (['start', 'demo'].includes(process.argv[2])) await ensureWebApp();
await import('../backend/src/cli/crewline.js');
