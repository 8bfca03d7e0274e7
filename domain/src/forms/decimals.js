const SPACING = /[\s'’\u200E\u200F\u061C]/g;
const PLAIN = /^[+-]?(\d+\.?\d*|\.\d+)$/;
const GROUPED = { '.': /^[+-]?[1-9]\d{0,2}(\.\d{3})+$/, ',': /^[+-]?[1-9]\d{0,2}(,\d{2,3})*,\d{3}$/ };

export const decimalMarkOf = (language) => ((0.5).toLocaleString(language).includes(',') ? ',' : '.');

const inLatin = (text) =>
  text
    .normalize('NFKC')
    .replace(SPACING, '')
    // Arabic and Persian digits end in their value.
    .replace(/[\u0660-\u0669\u06F0-\u06F9]/g, (digit) => digit.charCodeAt(0) % 16)
    .replace('\u2212', '-')
    .replace('\u066B', '.')
    .replaceAll('\u066C', '');

/**
 * A number as `language` writes it, or NaN. The other mark groups thousands where it can (German `1.500` is 1500),
 * and else is read as a decimal mark too (German `1.5`, English `1,5`): a keypad follows the phone, not the app.
 */
export function parseDecimal(text, language) {
  const mark = decimalMarkOf(language);
  const other = mark === ',' ? '.' : ',';
  const [whole, ...fraction] = inLatin(text).split(mark);
  const ungrouped = GROUPED[other].test(whole) ? whole.replaceAll(other, '') : whole;
  const plain = [ungrouped, ...fraction].join('.').replace(',', '.');
  return PLAIN.test(plain) ? Number(plain) : NaN;
}

/** The text that parseDecimal reads back as `value`. */
export const writeDecimal = (value, language) =>
  value
    .toLocaleString('en', { useGrouping: false, maximumFractionDigits: 20 })
    .replace('.', decimalMarkOf(language));
