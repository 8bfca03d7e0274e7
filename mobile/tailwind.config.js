const { colors, fonts, fontSizes, layout, radii } = require('./src/theme/tokens');

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([name, value]) => [name, change(value)]));
const px = (value) => `${value}px`;

module.exports = {
  content: ['./src/**/*.js', './public/index.html'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each weight of Inter is a family of its own, so font-semibold and font-bold choose the family.
  corePlugins: { fontWeight: false },
  theme: {
    colors: { transparent: 'transparent', ...colors },
    // Phones take the first family. Browsers fall back on the rest for scripts that Inter lacks.
    fontFamily: mapValues(fonts, (family) => [family, 'system-ui', 'sans-serif']),
    fontSize: mapValues(fontSizes, (size) => [px(size), px(Math.round(size * 1.35))]),
    screens: { wide: px(layout.wideFrom) },
    extend: {
      borderRadius: mapValues(radii, px),
      spacing: { touch: px(layout.touchTarget) },
      maxWidth: { content: px(layout.contentWidth) },
      keyframes: {
        shimmer: { from: { transform: 'translateX(-100%)' }, to: { transform: 'translateX(100%)' } },
      },
      animation: { shimmer: 'shimmer 1s ease-in-out infinite' },
    },
  },
};
