/** The list with `value` added, or removed if it was there. */
export const toggled = (list, value) =>
  list.includes(value) ? list.filter((entry) => entry !== value) : [...list, value];
