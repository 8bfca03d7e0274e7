import AsyncStorage from '@react-native-async-storage/async-storage';

export { AsyncStorage as rawStorage };

const keysUnder = async (prefix) => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

/** One person's JSON records on a device that others may share. A name is a path: `draft/<orgId>/post`. */
export function storageOf(userId) {
  const root = `user/${userId}/`;
  return {
    read: async (name) => JSON.parse(await AsyncStorage.getItem(root + name)),
    write: (name, value) => AsyncStorage.setItem(root + name, JSON.stringify(value)),
    remove: (name) => AsyncStorage.removeItem(root + name),
    async readAll(prefix) {
      const pairs = await AsyncStorage.multiGet(await keysUnder(root + prefix));
      return pairs.map(([key, json]) => [key.slice(root.length), JSON.parse(json)]);
    },
    async removeAll(prefix = '') {
      const keys = await keysUnder(root + prefix);
      await Promise.all(keys.map((key) => AsyncStorage.removeItem(key)));
    },
  };
}
