import { useSyncExternalStore } from 'react';

/** A value that any code can set and components can follow. */
export function createSignal(initial) {
  let value = initial;
  const listeners = new Set();
  const get = () => value;
  const subscribe = (listener) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  };
  const set = (next) => {
    value = next;
    listeners.forEach((listener) => listener());
  };
  return { get, set, subscribe };
}

export const useSignal = (signal) => useSyncExternalStore(signal.subscribe, signal.get);
