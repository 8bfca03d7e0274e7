import { createSignal } from './signal';

/** The interface's language while nobody is signed in, when it is not the device's: chosen, or an invitation's. */
export const visitorLanguage = createSignal(null);
