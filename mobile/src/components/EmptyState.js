import { View } from 'react-native';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { Text } from './Text';

/** An icon, one line and the next step. `action` holds a Button's props. */
export function EmptyState({ icon, tone, title, message, action }) {
  return (
    <View className="grow items-center justify-center gap-4 px-6 py-12">
      {icon && <IconTile icon={icon} tone={tone} large />}
      {title && (
        <Text variant="heading" className="text-center">
          {title}
        </Text>
      )}
      <Text tone="muted" className="max-w-sm text-center">
        {message}
      </Text>
      {action && <Button variant="secondary" {...action} />}
    </View>
  );
}
