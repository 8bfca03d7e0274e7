import { Platform } from 'react-native';
import { colors, fonts, fontSizes, radii } from '@/theme/tokens';

const reading = { fontSize: fontSizes.body + 1, lineHeight: 27 };
const heading = (fontSize) => ({ fontFamily: fonts.bold, fontSize, lineHeight: Math.round(fontSize * 1.35) });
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
  strong: { fontFamily: fonts.bold },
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
  thead: { backgroundColor: colors.input, fontFamily: fonts.semibold },
  tr: { flexDirection: 'row', marginTop: -1, borderTopWidth: 1, borderColor: colors.line },
  th: cell,
  td: cell,
};
