import { hasKeyboard } from './keyboard';

/** Props for a multiline input. With a keyboard and mouse, Enter sends and Shift+Enter makes a new line. */
export const sendOnEnter = (send) => ({
  onKeyPress(event) {
    const { key, shiftKey, isComposing } = event.nativeEvent;
    if (key !== 'Enter' || shiftKey || isComposing || !hasKeyboard()) return;
    event.preventDefault();
    send();
  },
});
