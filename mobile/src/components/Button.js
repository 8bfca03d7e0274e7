import { clsx } from 'clsx';
import { ActivityIndicator } from 'react-native-paper';
import { TONES } from '@/theme/tones';
import { requireLabel } from '@/utils/requireLabel';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { tone: 'onAccent', box: TONES.onAccent.box },
  secondary: { tone: 'ink', box: TONES.ink.box },
  danger: { tone: 'danger', box: TONES.danger.box },
  text: { tone: 'accent', box: 'border-transparent' },
};
const SIZES = { small: 'min-h-touch px-3', medium: 'min-h-12 px-4', large: 'min-h-14 px-5' };

export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'medium',
  busy,
  onPress,
  className,
  ...props
}) {
  requireLabel(label, 'Button');
  const { tone, box } = VARIANTS[props.disabled && variant === 'primary' ? 'secondary' : variant];
  return (
    <Touchable
      label={label}
      aria-busy={busy}
      onPress={(event) => !busy && onPress?.(event)}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-button border py-2 web:!outline-offset-2',
        SIZES[size],
        box,
        className,
      )}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden size={18} color={TONES[tone].color} />
      ) : (
        icon && <Icon icon={icon} tone={tone} size={18} />
      )}
      <Text
        variant={size === 'small' ? 'secondary' : 'body'}
        weight="semibold"
        tone={tone}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}
