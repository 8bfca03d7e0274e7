import i18next from 'i18next';
import { useSyncExternalStore } from 'react';
import { isRightToLeft } from '#domain/languages.js';

const direction = () => (isRightToLeft(i18next.language) ? 'rtl' : 'ltr');

function subscribe(onChange) {
  i18next.on('languageChanged', onChange);
  return () => i18next.off('languageChanged', onChange);
}

/** `rtl` or `ltr`, by the interface's language. Every icon asks, and `useTranslation` is slow to mount. */
export const useDirection = () => useSyncExternalStore(subscribe, direction);
