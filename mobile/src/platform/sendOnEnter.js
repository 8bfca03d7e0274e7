/** Props for a multiline input. On a phone, Enter makes a new line. */
export const sendOnEnter = () => ({});
