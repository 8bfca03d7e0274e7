/** Phones have no document: there, `Direction` alone mirrors the layout. */
export function announceLanguage() {}
