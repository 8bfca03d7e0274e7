import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

/** One fact on a card: a small icon and its text. */
export function IconText({ icon, tone = 'muted', children, ...textProps }) {
  return (
    <View className="shrink flex-row items-center gap-2">
      <Icon icon={icon} tone={tone} size={16} />
      <Text variant="secondary" tone={tone} className="shrink" {...textProps}>
        {children}
      </Text>
    </View>
  );
}
