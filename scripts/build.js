import { ensureInstalled } from './lib/install.js';
import { ensureWebApp } from './lib/webApp.js';

await ensureInstalled();
await ensureWebApp();
