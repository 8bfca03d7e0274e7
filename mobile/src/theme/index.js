import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { MD3DarkTheme } from 'react-native-paper';
import { colors, fonts } from './tokens';

export const fontFiles = {
  [fonts.regular]: Inter_400Regular,
  [fonts.semibold]: Inter_600SemiBold,
  [fonts.bold]: Inter_700Bold,
};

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
