import { clsx } from 'clsx';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { Divider } from './Divider';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A row of a menu. Without `onPress` it only informs. */
export function SettingsRow({
  label,
  description,
  value,
  icon,
  destructive,
  selected,
  chevron = true,
  trailing,
  ...props
}) {
  const Row = props.onPress ? Touchable : View;
  return (
    <Row
      aria-current={selected || undefined}
      className={clsx(
        'min-h-14 flex-row items-center gap-3 px-4 py-3',
        selected && 'bg-accent-row',
        props.onPress && 'web:focus-visible:rounded-card',
      )}
      {...props}
    >
      {icon && <Icon icon={icon} tone={destructive ? 'danger' : 'accent'} />}
      <View className="flex-1">
        <Text tone={destructive ? 'danger' : 'ink'} weight={selected ? 'semibold' : undefined}>
          {label}
        </Text>
        {description ? <Text variant="secondary">{description}</Text> : null}
      </View>
      {value ? (
        <Text variant="secondary" numberOfLines={1} className="max-w-[40%]">
          {value}
        </Text>
      ) : null}
      {trailing}
      {props.onPress && chevron && <Icon icon={ChevronRight} size={18} directional />}
    </Row>
  );
}

/** One card of rows, with a line between them. */
export function SettingsGroup({ children }) {
  return (
    <Card flush>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
