import { getRandomValues } from 'expo-crypto';

/** A random id. `randomUUID` is not used, because browsers offer it only over HTTPS. */
export const newId = () =>
  Array.from(getRandomValues(new Uint8Array(16)), (byte) => byte.toString(16).padStart(2, '0')).join('');
