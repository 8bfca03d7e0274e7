import 'react-native-css-interop/dist/runtime/components';
import '@/i18n';

import { configure } from '@testing-library/react-native';

import { ROUTES } from '@/stack/registry';
import { loadAuthStack } from '@/stack/signedOutScreens';

import { resetDevice, world } from './app';

configure({ asyncUtilTimeout: 15_000 });

const EXPECTED_NOISE = [
  // The server's replies and events arrive when they will, and tests wait for what they lead to.
  'not wrapped in act(',
  // A bottom sheet looks for a native view.
  "Couldn't find the scrollable node handle id",
];
for (const level of ['error', 'warn']) {
  const log = console[level];
  console[level] = (message, ...rest) => {
    if (!EXPECTED_NOISE.some((noise) => String(message).includes(noise))) log(message, ...rest);
  };
}

// A retry or a cache's expiry that is still pending must not keep jest from ending.
for (const name of ['setTimeout', 'setInterval']) {
  const start = globalThis[name];
  globalThis[name] = Object.assign((...args) => start(...args).unref(), start);
}

// With an empty cache, jest takes longer to compile the screens than a test waits for one.
beforeAll(() => Promise.all([loadAuthStack(), ...ROUTES.map(({ load }) => load())]), 600_000);
afterEach(resetDevice);
afterAll(() => world.closeSockets());
