import { clsx } from 'clsx';
import { View } from 'react-native';
import { TONES } from '@/theme/tones';
import { Icon } from './Icon';

/** An icon in a tinted, rounded square. */
export function IconTile({ icon, tone = 'accent', large }) {
  const shape = large ? 'h-16 w-16 rounded-card' : 'h-10 w-10 rounded-xl';
  return (
    <View className={clsx('items-center justify-center border', shape, TONES[tone].box)}>
      <Icon icon={icon} tone={tone} size={large ? 28 : 20} />
    </View>
  );
}
