import { Platform, View } from 'react-native';
import { isRightToLeft } from '#domain/languages.js';
import { useDirection } from '@/i18n/direction';

/**
 * Mirrors all that is inside for Arabic. Unlike I18nManager, this needs no restart. It fills its parent and follows
 * the interface, or wraps content in a `language` of its own.
 */
export function Direction({ language, children }) {
  const ofInterface = useDirection();
  const direction = language ? (isRightToLeft(language) ? 'rtl' : 'ltr') : ofInterface;
  const mirroring = Platform.OS === 'web' ? { dir: direction } : { style: { direction } };
  return (
    <View className={language ? undefined : 'flex-1'} {...mirroring}>
      {children}
    </View>
  );
}
