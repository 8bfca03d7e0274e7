import { clsx } from 'clsx';
import { View } from 'react-native';
import { Touchable } from './Touchable';

/** With `onPress` the whole card is a button, so keep other controls out of it. */
export function Card({ selected, flush, className, ...props }) {
  const Box = props.onPress ? Touchable : View;
  return (
    <Box
      className={clsx(
        'rounded-card border',
        flush ? 'overflow-hidden' : 'gap-3 p-4',
        selected ? 'border-accent bg-accent-row' : 'border-line bg-card',
        className,
      )}
      {...props}
    />
  );
}
