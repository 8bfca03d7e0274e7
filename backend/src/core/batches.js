/**
 * Makes `loadAll(keys)`, which gives a result for each key, callable with one key. One batch runs at a time, and calls
 * made meanwhile share the next, so that no answer is older than its question.
 */
export function inBatches(loadAll, { atMost }) {
  const waiting = [];
  let running = false;

  async function drain() {
    running = true;
    while (waiting.length) {
      const batch = waiting.splice(0, atMost);
      try {
        const results = await loadAll(batch.map(({ key }) => key));
        batch.forEach(({ resolve }, n) => resolve(results[n]));
      } catch (error) {
        batch.forEach(({ reject }) => reject(error));
      }
    }
    running = false;
  }

  return (key) =>
    new Promise((resolve, reject) => {
      waiting.push({ key, resolve, reject });
      if (!running) drain();
    });
}
