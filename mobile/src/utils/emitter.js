/** Lets a higher layer react to a lower one. `emit` resolves when every listener has finished. */
export function createEmitter() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (...values) => Promise.all([...listeners].map((listener) => listener(...values))),
  };
}
