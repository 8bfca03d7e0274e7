import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { IconButton } from '../IconButton';
import { Screen } from '../screen/Screen';
import { Text } from '../Text';
import { ModalLayer } from './ModalLayer';
import { OverlayHost } from './OverlayHost';

/** A Screen over everything else, with a way to close it and `actions` beside its title. Mount it to show it. */
export function FullScreenLayer({ title, actions, onClose, ...screen }) {
  const { t } = useTranslation();
  const header = (
    <View className="min-h-16 flex-row items-center gap-2 px-2">
      <IconButton icon={X} label={t('close')} onPress={onClose} />
      <Text variant="strong" numberOfLines={2} className="flex-1">
        {title}
      </Text>
      {actions}
    </View>
  );
  return (
    <ModalLayer label={title} onClose={onClose}>
      <SafeAreaProvider>
        <Screen header={header} {...screen} />
        <OverlayHost />
      </SafeAreaProvider>
    </ModalLayer>
  );
}
