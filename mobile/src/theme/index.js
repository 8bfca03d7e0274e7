// Paper's Babel plugin does not know this export, and would take the whole library for it.
import { MD3DarkTheme } from 'react-native-paper/lib/module/styles/themes/v3/DarkTheme';
import { colors, fonts } from './tokens';

export const paperTheme = {
  ...MD3DarkTheme,
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.accent.DEFAULT,
    onPrimary: colors.accent.on,
    background: colors.page,
    surface: colors.card,
    surfaceVariant: colors.line,
    onSurface: colors.ink,
    onSurfaceVariant: colors.muted,
    outline: colors.muted,
    outlineVariant: colors.line,
    error: colors.danger.DEFAULT,
  },
};

const font = (fontFamily) => ({ fontFamily, fontWeight: 'normal' });

export const navigationTheme = {
  dark: true,
  colors: {
    primary: colors.accent.DEFAULT,
    background: colors.page,
    card: colors.bar,
    text: colors.ink,
    border: colors.line,
    notification: colors.accent.DEFAULT,
  },
  fonts: {
    regular: font(fonts.regular),
    medium: font(fonts.semibold),
    bold: font(fonts.bold),
    heavy: font(fonts.bold),
  },
};
