/** A phone's app is closed without a chance to ask. */
export function askBeforeUnload() {
  return () => {};
}
