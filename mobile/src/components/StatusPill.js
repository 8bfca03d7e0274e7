import { clsx } from 'clsx';
import { View } from 'react-native';
import { TONES } from '@/theme/tones';
import { Icon } from './Icon';
import { Text } from './Text';

export function StatusPill({ label, tone = 'muted', icon, className }) {
  return (
    <View
      className={clsx(
        'flex-row items-center gap-1 rounded-full border px-2 py-0.5',
        TONES[tone].box,
        className,
      )}
    >
      {icon && <Icon icon={icon} tone={tone} size={12} />}
      <Text variant="caption" weight="semibold" tone={tone}>
        {label}
      </Text>
    </View>
  );
}
