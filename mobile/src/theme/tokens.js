// CommonJS, because tailwind.config.js reads this file too.
const colors = {
  page: '#020406',
  card: '#131A24',
  sheet: '#111827',
  bar: '#132234',
  input: '#1A1D24',
  line: '#243041',
  ink: '#F8FAFC',
  muted: '#8EA0B6',
  accent: { DEFAULT: '#17CBE8', on: '#020406', tint: '#123B4A', row: '#102A33' },
  success: { DEFAULT: '#37E088', fill: '#0F3426', line: '#1B6F4D' },
  warning: { DEFAULT: '#F5D728', fill: '#3A3512', line: '#776800' },
  danger: { DEFAULT: '#FF5E74', fill: '#3A1920', line: '#703341' },
  draft: { DEFAULT: '#9EC4FF', fill: '#253041', line: '#40506A' },
  shimmer: { from: '#151D28', to: '#1E2937' },
  scrim: '#000000B3',
};

const radii = { card: 20, input: 14, button: 22, sheet: 28, bar: 24 };
const fontSizes = { title: 28, heading: 20, body: 16, secondary: 13, caption: 12 };
const fonts = { regular: 'Inter_400Regular', semibold: 'Inter_600SemiBold', bold: 'Inter_700Bold' };
const icon = { size: 20, strokeWidth: 2.1 };
const layout = { gutter: 16, touchTarget: 44, wideFrom: 900, listPane: 400, contentWidth: 760 };

module.exports = { colors, radii, fontSizes, fonts, icon, layout };
