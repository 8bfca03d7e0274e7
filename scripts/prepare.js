import { relative } from 'node:path';
import { ROOT } from './lib/run.js';

// npm runs this before it packs a tarball or installs from a git URL, and both need the built web app.
// It also runs it after an install inside the checkout, which does not.
const { npm_command: command, INIT_CWD: startedIn = ROOT } = process.env;
const isPacking = ['pack', 'publish'].includes(command) || relative(ROOT, startedIn).startsWith('..');

if (isPacking) await import('./build.js');
