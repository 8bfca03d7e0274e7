import 'react-native-css-interop/dist/runtime/components';
import '@/i18n';

import { configure } from '@testing-library/react-native';

import { resetDevice, world } from './app';

configure({ asyncUtilTimeout: 15_000 });

// The server's replies and events arrive when they will, and tests wait for what they lead to.
const logError = console.error;
console.error = (message, ...rest) => {
  if (!String(message).includes('not wrapped in act(')) logError(message, ...rest);
};

afterEach(resetDevice);
afterAll(() => world.closeSockets());
