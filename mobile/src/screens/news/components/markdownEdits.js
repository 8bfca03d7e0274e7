// Each edit takes the text with its selection, `{ text, start, end }`, and returns the next.

function replace({ text }, from, to, inserted, [start, end] = [inserted.length, inserted.length]) {
  return { text: text.slice(0, from) + inserted + text.slice(to), start: from + start, end: from + end };
}

/** Puts `mark` around the selected words, or takes it away. Markdown allows no space just inside it. */
export const toggleMark = (mark) => (state) => {
  const selected = state.text.slice(state.start, state.end);
  const words = selected.trim();
  const from = state.start + selected.indexOf(words);
  const to = from + words.length;
  return state.text.slice(0, from).endsWith(mark) && state.text.startsWith(mark, to)
    ? replace(state, from - mark.length, to + mark.length, words, [0, words.length])
    : replace(state, from, to, mark + words + mark, [mark.length, mark.length + words.length]);
};

const LINE_PREFIX = /^(#{1,6}|[-*>]|\d+\.) /;

/** Starts the selected lines with `prefixOf(index)`, or takes that away if they all have it. */
export const togglePrefix = (prefixOf) => (state) => {
  const { text, start, end } = state;
  const from = text.slice(0, start).lastIndexOf('\n') + 1;
  const to = `${text}\n`.indexOf('\n', end);
  const lines = text.slice(from, to).split('\n');
  const isSet = lines.every((line, index) => line.startsWith(prefixOf(index)));
  const changed = lines.map((line, index) => (isSet ? '' : prefixOf(index)) + line.replace(LINE_PREFIX, ''));
  return replace(state, from, to, changed.join('\n'));
};

/** Leaves the address selected, to be typed or pasted over. */
export const insertLink = (fallbackLabel) => (state) => {
  const link = `[${state.text.slice(state.start, state.end) || fallbackLabel}](https://)`;
  return replace(state, state.start, state.end, link, [link.lastIndexOf('(') + 1, link.length - 1]);
};

export const insertImage = (url) => (state) => {
  const gap = /(^|\n\n)$/.test(state.text.slice(0, state.end)) ? '' : '\n\n';
  return replace(state, state.end, state.end, `${gap}![](${url})\n\n`);
};
