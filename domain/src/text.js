// Letters that carry their mark inside them, which Unicode decomposition leaves whole.
const PLAIN_LETTERS = { ß: 'ss', ł: 'l', ı: 'i', ø: 'o', đ: 'd', æ: 'ae', œ: 'oe', ς: 'σ' };

/** The form in which text is searched and sorted: without case or accents. */
export const foldText = (text) =>
  text
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .replace(/[ßłıøđæœς]/g, (letter) => PLAIN_LETTERS[letter]);

export const searchWords = (query) => foldText(query).split(/\s+/).filter(Boolean);

export const normalizeEmail = (address) => address.trim().toLowerCase();
