import { clsx } from 'clsx';
import { requireLabel } from '@/utils/requireLabel';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function IconButton({
  icon,
  label,
  tone = 'ink',
  primary,
  count,
  directional,
  filled,
  className,
  ...props
}) {
  requireLabel(label, 'IconButton');
  const isLit = primary && !props.disabled;
  return (
    <Touchable
      label={label}
      className={clsx(
        'h-touch w-touch items-center justify-center rounded-full',
        primary && ['web:!outline-offset-2', isLit ? 'bg-accent' : 'bg-line'],
        className,
      )}
      {...props}
    >
      <Icon
        icon={icon}
        tone={isLit ? 'onAccent' : tone}
        size={22}
        directional={directional}
        filled={filled}
      />
      <CountBadge count={count} className="absolute end-0 top-0" />
    </Touchable>
  );
}
