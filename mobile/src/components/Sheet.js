import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { SheetSurface } from '@/platform/SheetSurface';
import { IconButton } from './IconButton';
import { ModalLayer } from './overlay/ModalLayer';
import { OverlayHost } from './overlay/OverlayHost';
import { Text } from './Text';

/** A bottom sheet, as high as its content. A `tall` one is for a list, and pins its `footer`. */
export function Sheet({ visible, onClose, title, subtitle, tall, footer, children }) {
  const { t } = useTranslation();
  if (!visible) return null;
  return (
    <ModalLayer label={title} onClose={onClose}>
      <SafeAreaProvider>
        <SheetSurface tall={tall} onClose={onClose}>
          <View className="flex-row items-center gap-2 pb-2 pe-2 ps-4">
            <View className="flex-1">
              <Text variant="heading" numberOfLines={2}>
                {title}
              </Text>
              {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
            </View>
            <IconButton icon={X} tone="muted" label={t('close')} onPress={onClose} />
          </View>
          <View className={tall ? 'flex-1' : 'gap-3 px-4 pb-4'}>{children}</View>
          {footer && <View className="gap-2 border-t border-line px-4 py-3">{footer}</View>}
        </SheetSurface>
        <OverlayHost />
      </SafeAreaProvider>
    </ModalLayer>
  );
}
