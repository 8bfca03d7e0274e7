import { clsx } from 'clsx';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TONES } from '@/theme/tones';
import { Button } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

const ICONS = { danger: CircleAlert, warning: CircleAlert, success: CircleCheck };

export function Banner({ message, tone = 'accent', icon, action, onDismiss, className, ...props }) {
  const { t } = useTranslation();
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      className={clsx(
        'flex-row items-center gap-2 rounded-input border ps-3',
        !onDismiss && 'pe-3',
        TONES[tone].box,
        className,
      )}
      {...props}
    >
      <Icon icon={icon ?? ICONS[tone] ?? Info} tone={tone} size={18} />
      <Text variant="secondary" tone="ink" className="flex-1 py-3">
        {message}
      </Text>
      {action && <Button variant="text" size="small" className="max-w-[45%]" {...action} />}
      {onDismiss && <IconButton icon={X} tone="muted" label={t('close')} onPress={onDismiss} />}
    </View>
  );
}
