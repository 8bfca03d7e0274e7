import { useTranslation } from 'react-i18next';
import { isRightToLeft } from '#domain/languages.js';

/** `rtl` or `ltr`, by the interface's language. */
export function useDirection() {
  return isRightToLeft(useTranslation().i18n.language) ? 'rtl' : 'ltr';
}
