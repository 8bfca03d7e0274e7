import { foldText, searchWords } from '#domain/text.js';

/** A test for text that holds every word of `query`, whatever its case and accents. */
export function matchesSearch(query) {
  const words = searchWords(query);
  return (text) => {
    const folded = foldText(text);
    return words.every((word) => folded.includes(word));
  };
}
