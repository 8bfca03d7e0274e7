import { clsx } from 'clsx';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TONES } from '@/theme/tones';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A chosen thing. With `onRemove` a tap removes it; with `onPress` it is a small button. */
export function Chip({ label, icon, tone = 'accent', onPress, onRemove, ...props }) {
  const { t } = useTranslation();
  const face = (
    <View
      className={clsx(
        'min-h-9 min-w-touch flex-row items-center justify-center gap-1 rounded-full border px-2.5',
        TONES[tone].box,
      )}
    >
      {icon && <Icon icon={icon} tone={tone} size={15} />}
      <Text variant="secondary" weight="semibold" tone={tone} numberOfLines={1} className="shrink">
        {label}
      </Text>
      {onRemove && <Icon icon={X} tone={tone} size={15} />}
    </View>
  );
  const target = 'min-h-touch max-w-full justify-center rounded-full';
  if (!onPress && !onRemove) return <View className={target}>{face}</View>;
  return (
    <Touchable
      label={onRemove ? t('removeNamed', { name: label }) : label}
      onPress={onRemove ?? onPress}
      className={target}
      {...props}
    >
      {face}
    </Touchable>
  );
}

export function ChipRow({ children }) {
  return <View className="flex-row flex-wrap gap-x-2">{children}</View>;
}
