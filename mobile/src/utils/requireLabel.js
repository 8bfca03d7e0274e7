/** A control without a label is invisible to a screen reader, so making one is a programming error. */
export function requireLabel(label, control) {
  if (!label) throw new Error(`${control} needs a label`);
}
