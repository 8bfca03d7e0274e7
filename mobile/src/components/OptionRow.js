import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A bordered row that can be chosen: a radio button, or with `multiple` a checkbox. */
export function OptionRow({
  label,
  description,
  selected,
  multiple,
  invalid,
  leading,
  trailing,
  className,
  ...props
}) {
  return (
    <Touchable
      role={multiple ? 'checkbox' : 'radio'}
      label={label}
      accessibilityHint={description}
      aria-checked={Boolean(selected)}
      className={clsx(
        'min-h-[52px] flex-row items-center gap-3 rounded-input border px-3 py-2',
        selected ? 'border-accent bg-accent-row' : ['bg-card', invalid ? 'border-danger' : 'border-line'],
        className,
      )}
      {...props}
    >
      {leading}
      <View className="flex-1">
        <Text>{label}</Text>
        {description ? <Text variant="secondary">{description}</Text> : null}
      </View>
      {trailing}
      <View
        className={clsx(
          'h-6 w-6 items-center justify-center border-2',
          multiple ? 'rounded-md' : 'rounded-full',
          selected ? 'border-accent bg-accent' : 'border-muted',
        )}
      >
        {selected && <Icon icon={Check} tone="onAccent" size={16} />}
      </View>
    </Touchable>
  );
}
