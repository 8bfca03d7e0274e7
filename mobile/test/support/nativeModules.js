// Stand-ins for what only a phone has. Everything else, the server included, is the real thing.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () => require('./device').netInfo);
jest.mock('expo-secure-store', () => require('./device').secureStore);
jest.mock('expo-linking', () => require('./device').linking);
jest.mock('expo-crypto', () => ({ getRandomValues: (bytes) => globalThis.crypto.getRandomValues(bytes) }));
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), useFonts: () => [true, null] }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => require('./media').imageManipulator);
jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn(), launchImageLibrary: jest.fn() }));
jest.mock('react-native-signature-canvas', () => require('./media').SignatureCanvas);
jest.mock('@/platform/push/channel', () => ({
  pushChannel: require('@/platform/push/local').createLocalPushChannel(require('react-native').Platform.OS),
}));
jest.mock('expo-task-manager', () => ({
  defineTask: (_name, run) => (require('./device').device.refreshInBackground = run),
}));
jest.mock('expo-background-task', () => ({
  registerTaskAsync: async () => {},
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
}));
jest.mock('@/platform/presenting', () => ({ letModalsClose: async () => {}, useMayPresent: () => true }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success', Error: 'error' },
  notificationAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

// Without a layout pass, a list would think that it has no room and show nothing.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(2000),
    measureFirstChildLayout: box(2000),
    measureItemLayout: box(100),
  };
});

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
