import { useEffect, useState } from 'react';

/** A mouse is the best sign of one. Without it, focusing an input would cover half the screen. */
export const hasKeyboard = () => matchMedia('(pointer: fine)').matches;

/** An `onKeyDown` for checkboxes, radio buttons and tabs, which react-native-web presses on Enter alone. */
export const pressOnSpace = (onPress) => (event) => {
  if (event.key !== ' ' || event.target !== event.currentTarget) return;
  event.preventDefault();
  onPress?.(event);
};

/** A ref for a page that has just opened, so that the next Tab starts in it. */
export function takeFocus(page) {
  if (page && !page.contains(document.activeElement)) page.focus({ preventScroll: true });
}

/** When the component goes, the focus returns to what had it before, unless something else has taken it. */
export function useFocusReturn() {
  const [opener] = useState(() => document.activeElement);
  useEffect(
    () => () => requestAnimationFrame(() => document.activeElement === document.body && opener.focus()),
    [opener],
  );
}
