import { View } from 'react-native';
import { Text } from './Text';

/** A small spaced label over its content, with room for one `action` element at its end. */
export function Section({ title, action, children }) {
  return (
    <View className="gap-2">
      <View className="flex-row items-center justify-between gap-2">
        <Text variant="label" role="heading" className="shrink">
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}
