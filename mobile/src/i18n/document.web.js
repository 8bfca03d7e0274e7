import { isRightToLeft } from '#domain/languages.js';

/** Tells screen readers and the browser's own controls which language and direction the page has. */
export function announceLanguage(language) {
  document.documentElement.lang = language;
  document.documentElement.dir = isRightToLeft(language) ? 'rtl' : 'ltr';
}
