import { createSignal } from './signal';

export const currentToast = createSignal(null);

/** Shows `{ message, tone, action: { label, onPress } }` in place of any earlier toast. */
export const showToast = (toast) => currentToast.set(toast);

export const hideToast = () => currentToast.set(null);
