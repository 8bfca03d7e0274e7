import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

// iOS refuses to present anything while a Modal is being dismissed, and a picker that opens just before is
// dismissed in the Modal's place. A Modal that is unmounted reports no end of this, so a pause stands in for it.
const PAUSE_MS = 250;
const mustPause = Platform.OS === 'ios';

let lastClosedAt = -Infinity;

/** Await this before opening a system picker: the menu that asked for it may be closing. */
export const letModalsClose = async () =>
  mustPause && new Promise((resolve) => setTimeout(resolve, PAUSE_MS));

/** Whether a Modal that has just mounted may show. */
export function useMayPresent() {
  const [mayPresent, setMayPresent] = useState(!mustPause);

  useEffect(() => {
    const wait = Math.max(0, lastClosedAt + PAUSE_MS - performance.now());
    const timer = setTimeout(setMayPresent, wait, true);
    return () => {
      clearTimeout(timer);
      lastClosedAt = performance.now();
    };
  }, []);

  return mayPresent;
}
