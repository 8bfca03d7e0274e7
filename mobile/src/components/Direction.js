import { Platform, View } from 'react-native';
import { useDirection } from '@/i18n/direction';

/** Mirrors all that is inside for Arabic. Unlike I18nManager, this needs no restart. */
export function Direction({ children }) {
  const direction = useDirection();
  const mirroring = Platform.OS === 'web' ? { dir: direction } : { style: { direction } };
  return (
    <View className="flex-1" {...mirroring}>
      {children}
    </View>
  );
}
