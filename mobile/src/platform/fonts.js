import { useFonts } from 'expo-font';
import { fontFiles } from '@/theme/fontFiles';

/** A phone keeps the font that a text was first drawn in, so nothing is drawn until this is true. */
export function useFontsReady() {
  const [loaded, error] = useFonts(fontFiles);
  return loaded || Boolean(error);
}
