import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { Platform } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { fontFiles, paperTheme } from '@/theme';
import { Direction } from './Direction';
import { OverlayHost } from './overlay/OverlayHost';

/** All that the kit's parts need above them. */
export function KitProvider({ children }) {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  // A browser swaps a font in when it arrives; a phone would keep the wrong one.
  if (!fontsLoaded && !fontError && Platform.OS !== 'web') return null;
  return (
    <SafeAreaProvider>
      <ThemeProvider theme={paperTheme}>
        <StatusBar style="light" />
        <Direction>
          {children}
          <OverlayHost base />
        </Direction>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
