import { clsx } from 'clsx';
import { Pressable } from 'react-native';

/** The base of all that can be tapped: it has a role, and shows a press and being disabled. */
export function Touchable({ role = 'button', label, disabled, className, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      className={clsx('active:opacity-60', disabled ? 'opacity-50' : 'web:hover:brightness-110', className)}
      {...props}
    />
  );
}
