import 'react-native-css-interop/dist/runtime/components';
import '@/i18n';

import { configure } from '@testing-library/react-native';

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

afterEach(resetDevice);
afterAll(() => world.closeSockets());
