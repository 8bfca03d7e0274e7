import { clsx } from 'clsx';
import { Pressable } from 'react-native';
import { pressOnSpace } from '@/platform/keyboard';

// Drawn inside the edge, because cards and lists cut off what lies outside them.
const FOCUS_RING =
  'web:-outline-offset-2 web:outline-ink web:focus-visible:outline web:focus-visible:outline-2';

/** The base of all that can be tapped: it has a role, and shows a press, the focus and being disabled. */
export function Touchable({ role = 'button', label, disabled, className, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onKeyDown={role === 'button' || disabled ? undefined : pressOnSpace(props.onPress)}
      className={clsx(
        'active:opacity-60',
        FOCUS_RING,
        disabled ? 'opacity-50' : 'web:hover:brightness-110',
        className,
      )}
      {...props}
    />
  );
}
