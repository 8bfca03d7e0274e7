import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { createWorld, newAddress, PASSWORD } from './world.js';

const CREWLINE = fileURLToPath(new URL('../../src/cli/crewline.js', import.meta.url));
const leftovers = [];
process.on('exit', () => leftovers.reverse().forEach((clear) => clear()));

/** A folder that is removed when this process ends. */
export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'crewline-test-'));
  leftovers.push(() => rmSync(folder, { recursive: true, force: true, maxRetries: 3 }));
  return folder;
}

export async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Starts a program with `env` as its only settings. `ended` gives its `{ code, output }`. */
export function launch(command, args, { env, cwd } = {}) {
  const child = spawn(command, args, {
    cwd,
    env: { PATH: process.env.PATH, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  leftovers.push(() => child.kill('SIGKILL'));
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => child.emit('output', (output += text)));
  }
  const ended = once(child, 'close').then(([code]) => ({ code, output }));

  return {
    pid: child.pid,
    ended,
    output: () => output,
    stop: (signal = 'SIGTERM') => (child.kill(signal), ended),

    async printed(pattern) {
      while (!pattern.test(output)) {
        const { code } = await Promise.race([once(child, 'output'), ended]);
        if (code !== undefined) throw new Error(`${command} ended with ${code}:\n${output}`);
      }
      return pattern.exec(output);
    },
  };
}

export const runCrewline = (args, env) => launch(process.execPath, [CREWLINE, ...args], { env }).ended;

/** `crewline start`, or another `command`, as a process of its own. `bin` is the script to run in place of this checkout's. */
export async function startCrewline(env, { command = 'start', bin = CREWLINE, cwd } = {}) {
  const settings = { PORT: '0', RATE_LIMIT_PER_MINUTE: '1000000', ...env };
  const server = launch(process.execPath, [bin, command], { env: settings, cwd });
  const [, url] = await server.printed(/running at (\S+)\n/);
  const { actAs, stranger } = createWorld(url);

  /** Uses the printed link, and returns the first admin. */
  async function setUp() {
    const session = await stranger.post('/setup', {
      token: /token=([\w-]+)/.exec(server.output())[1],
      email: newAddress('admin'),
      password: PASSWORD,
      displayName: 'Ada Admin',
      organization: { name: 'Sample Retail', defaultLanguage: 'en', sector: 'retail' },
    });
    return actAs(session, session.orgId);
  }

  return { ...server, url, actAs, stranger, setUp };
}
