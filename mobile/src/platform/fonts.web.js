import latinRegular from '@fontsource/inter/files/inter-latin-400-normal.woff2';
import latinSemibold from '@fontsource/inter/files/inter-latin-600-normal.woff2';
import latinBold from '@fontsource/inter/files/inter-latin-700-normal.woff2';
import ranges from '@fontsource/inter/unicode.json';
import { fontFiles } from '@/theme/fontFiles';
import { fonts } from '@/theme/tokens';

const LATIN_FILES = {
  [fonts.regular]: latinRegular,
  [fonts.semibold]: latinSemibold,
  [fonts.bold]: latinBold,
};
// Without these, a browser that is asked for bold would thicken the bold files again.
const WEIGHTS = { [fonts.regular]: '400', [fonts.semibold]: '600', [fonts.bold]: '700' };
const { latin, ...otherRanges } = ranges;

const addFont = (family, url, unicodeRange) =>
  document.fonts.add(
    new FontFace(family, `url("${url}")`, { unicodeRange, weight: WEIGHTS[family], display: 'swap' }),
  );

// The whole font is many times the size of its basic Latin letters, and is fetched only for a page that has others.
for (const [family, url] of Object.entries(fontFiles)) {
  addFont(family, url, Object.values(otherRanges).join());
  addFont(family, LATIN_FILES[family], latin);
}

/** A browser swaps a font in when it arrives. */
export const useFontsReady = () => true;
