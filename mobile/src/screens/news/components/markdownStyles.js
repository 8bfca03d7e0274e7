import { Platform } from 'react-native';
import { colors, fonts, fontSizes, radii } from '@/theme/tokens';

// As in Text: a browser draws a script that Inter lacks in another font, which must be told the weight.
const bold = { fontFamily: fonts.bold, ...Platform.select({ web: { fontWeight: '700' } }) };
const reading = { fontSize: fontSizes.body + 1, lineHeight: 27 };
const heading = (fontSize) => ({ ...bold, fontSize, lineHeight: Math.round(fontSize * 1.35) });
const code = {
  fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
  fontSize: fontSizes.body - 1,
  backgroundColor: colors.input,
};
const codeBlock = {
  ...code,
  lineHeight: 22,
  padding: 12,
  borderRadius: radii.input,
  writingDirection: 'ltr',
};
const cell = { width: 140, flexGrow: 1, paddingHorizontal: 12, paddingVertical: 8 };

export const MARKDOWN_STYLES = {
  body: { ...reading, fontFamily: fonts.regular, color: colors.ink, gap: 14 },
  textgroup: { lineHeight: reading.lineHeight },
  paragraph: { gap: 8 },
  heading1: heading(fontSizes.heading + 2),
  heading2: heading(fontSizes.heading),
  ...Object.fromEntries([3, 4, 5, 6].map((level) => [`heading${level}`, heading(reading.fontSize)])),
  strong: bold,
  link: { color: colors.accent.DEFAULT, textDecorationLine: 'underline' },
  bullet_list: { gap: 6 },
  ordered_list: { gap: 6 },
  list_item: {},
  blockquote: { gap: 8, padding: 14, borderRadius: radii.input, backgroundColor: colors.accent.row },
  code_inline: code,
  code_block: codeBlock,
  fence: codeBlock,
  hr: { height: 1, backgroundColor: colors.line },
  hardbreak: { height: 0 },
  table: { fontSize: fontSizes.body - 1 },
  thead: { backgroundColor: colors.input, ...bold },
  tr: { flexDirection: 'row', marginTop: -1, borderTopWidth: 1, borderColor: colors.line },
  th: cell,
  td: cell,
};
