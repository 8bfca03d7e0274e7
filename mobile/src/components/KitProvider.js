import { StatusBar } from 'expo-status-bar';
import { ThemeProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useFontsReady } from '@/platform/fonts';
import { paperTheme } from '@/theme';
import { Direction } from './Direction';
import { OverlayHost } from './overlay/OverlayHost';

/** All that the kit's parts need above them. */
export function KitProvider({ children }) {
  if (!useFontsReady()) return null;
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
