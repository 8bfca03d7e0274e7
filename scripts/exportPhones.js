import { ensureInstalled } from './lib/install.js';
import { expo } from './lib/run.js';

await ensureInstalled();
// Expo's Hermes compiler for Linux is built for x64 only.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
for (const platform of ['android', 'ios']) {
  await expo(['export', '--platform', platform, '--output-dir', `dist-${platform}`, ...bytecode]);
}
