import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBackButton } from '@/platform/backButton';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Screen } from './Screen';

/** A screen with a way back. `leading` stands before the title, and `actions` at the header's end. */
export function DetailScreen({ title, subtitle, leading, actions, onBack, scroll = true, ...props }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useBackButton(onBack, navigation.isFocused);
  const header = (
    <View className="min-h-16 flex-row items-center gap-2 px-2 py-1">
      <IconButton
        icon={ArrowLeft}
        directional
        label={t('back')}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      {leading}
      <View className="flex-1">
        {title ? (
          <Text variant="heading" numberOfLines={2} maxFontSizeMultiplier={1.5}>
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="secondary" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
  return <Screen header={header} scroll={scroll} {...props} />;
}
