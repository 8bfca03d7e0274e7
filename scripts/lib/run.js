import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

export const ROOT = join(import.meta.dirname, '../..');
export const MOBILE = join(ROOT, 'mobile');

/** Runs a program to its end, and ends this script if it fails. */
export async function run(command, args, { cwd = ROOT, env, ...options } = {}) {
  const child = spawn(command, args, { cwd, env: { ...process.env, ...env }, stdio: 'inherit', ...options });
  const [code] = await once(child, 'exit');
  if (code !== 0) process.exit(code ?? 1);
}

export const node = (args, options) => run(process.execPath, args, options);

// On Windows npm is a batch file, which only a shell can start.
export const npm = (args, options) => run('npm', args, { shell: process.platform === 'win32', ...options });

export const expo = (args, { env, ...options } = {}) =>
  node([join(ROOT, 'node_modules/expo/bin/cli'), ...args], {
    cwd: MOBILE,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    ...options,
  });

// Progress goes to stderr, so that `npm pack --json` and piped output stay clean.
export const TO_STDERR = { stdio: ['ignore', 2, 2] };
export const say = (message) => console.error(`> ${message}`);
