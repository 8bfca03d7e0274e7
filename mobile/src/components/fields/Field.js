import { clsx } from 'clsx';
import { View } from 'react-native';
import { Icon } from '../Icon';
import { Text } from '../Text';

/** A label above a control, and its error or hint below. A `question` is a label that people wrote. */
export function Field({ label, question, hideLabel, hint, error, className, children }) {
  return (
    <View className={clsx('gap-2', className)}>
      {label && !hideLabel ? <Text variant={question ? 'strong' : 'label'}>{label}</Text> : null}
      {children}
      {error ? (
        <Text variant="secondary" tone="danger" role="alert" aria-live="polite">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="secondary">{hint}</Text> : null}
    </View>
  );
}

/** Splits a field's props into those of its Field and those of its control. */
export function splitFieldProps({ label, question, hideLabel, hint, error, className, ...control }) {
  return [{ label, question, hideLabel, hint, error, className }, control];
}

/** The bordered box around an input, with its leading icon and `trailing` button. */
export function InputBox({ as: Box = View, icon, invalid, focused, round, trailing, children, ...props }) {
  return (
    <Box
      className={clsx(
        'flex-row items-center gap-2 border bg-input ps-3',
        round ? 'min-h-12 rounded-full' : 'min-h-[52px] rounded-input',
        !trailing && 'pe-3',
        invalid ? 'border-danger' : focused ? 'border-accent' : 'border-line web:focus-within:border-accent',
      )}
      {...props}
    >
      {icon && <Icon icon={icon} tone={round ? 'muted' : 'accent'} />}
      {children}
      {trailing}
    </Box>
  );
}
