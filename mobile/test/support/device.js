const networkListeners = new Set();
const linkListeners = new Set();
const secrets = new Map();

export const device = { isConnected: true, launchUrl: null, secrets };

const networkState = () => ({ isConnected: device.isConnected, isInternetReachable: device.isConnected });

export const netInfo = {
  configure() {},
  refresh() {},
  addEventListener(listener) {
    networkListeners.add(listener);
    listener(networkState());
    return () => networkListeners.delete(listener);
  },
};

export const secureStore = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: async (key) => secrets.get(key) ?? null,
  setItemAsync: async (key, value) => void secrets.set(key, value),
  deleteItemAsync: async (key) => void secrets.delete(key),
};

export const linking = {
  getInitialURL: async () => device.launchUrl,
  openSettings: jest.fn(),
  openURL: jest.fn(),
  addEventListener(_event, listener) {
    linkListeners.add(listener);
    return { remove: () => linkListeners.delete(listener) };
  },
};

export function announceNetwork(isConnected) {
  device.isConnected = isConnected;
  networkListeners.forEach((listener) => listener(networkState()));
}

export const announceLink = (url) => linkListeners.forEach((listener) => listener({ url }));
