const MAX_BYTES = 200 * 2 ** 20;
// The index is one stored value, which thumbnails would overfill long before they reach the limit in bytes.
const MAX_ENTRIES = 1000;

/** Those of the `copies`, latest first, that there is room for. A file with several holders counts once. */
export function withinLimits(copies) {
  const counted = new Set();
  let room = MAX_BYTES;
  return copies
    .filter(({ kind }, position) => kind === 'document' || position < MAX_ENTRIES)
    .filter(({ keptKey, sizeBytes }) => {
      if (!counted.has(keptKey)) room -= sizeBytes;
      counted.add(keptKey);
      return room >= 0;
    });
}
