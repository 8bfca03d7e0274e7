import { clsx } from 'clsx';
import { View } from 'react-native';
import { formatNumber } from '@/i18n/format';
import { Text } from './Text';

const MOST = 99;

export function CountBadge({ count, className }) {
  if (!count) return null;
  return (
    <View className={clsx('min-h-5 min-w-5 justify-center rounded-full bg-accent px-1', className)}>
      <Text
        variant="caption"
        weight="bold"
        tone="onAccent"
        maxFontSizeMultiplier={1.3}
        numberOfLines={1}
        className="text-center"
      >
        {count > MOST ? `${formatNumber(MOST)}+` : formatNumber(count)}
      </Text>
    </View>
  );
}
