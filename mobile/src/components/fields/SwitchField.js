import { Pressable, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { colors } from '@/theme/tokens';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Field } from './Field';
import { formField } from './formField';

// Paper's own greys are so light on this page that a switch which is off seems to be on.
const OFF = { thumbColor: colors.muted, trackColor: { false: colors.line } };

export const SwitchField = formField(function SwitchField({
  label,
  hint,
  icon,
  error,
  value,
  onChange,
  disabled,
  className,
}) {
  return (
    <Field error={error} className={className}>
      <View className="min-h-touch flex-row items-center gap-3">
        {icon && <Icon icon={icon} tone="accent" />}
        {/* As on a checkbox, the words can be tapped too. Keyboards and screen readers use the switch. */}
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => disabled || onChange(!value)}
          className="min-h-touch flex-1 justify-center web:outline-none"
        >
          <Text>{label}</Text>
          {hint ? <Text variant="secondary">{hint}</Text> : null}
        </Pressable>
        <Switch
          aria-label={label}
          hitSlop={12}
          value={Boolean(value)}
          onValueChange={onChange}
          disabled={disabled}
          {...(!value && OFF)}
        />
      </View>
    </Field>
  );
});
