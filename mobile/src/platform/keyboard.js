// What a hardware keyboard needs in a browser. A phone's system does this by itself.

export const hasKeyboard = () => false;

export const pressOnSpace = () => undefined;

export const takeFocus = () => {};

export const useFocusReturn = () => {};
