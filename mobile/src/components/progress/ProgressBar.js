import { View } from 'react-native';
import { TONES } from '@/theme/tones';
import { progressProps, shareOf } from './share';

/** `value` out of `total`, or several `segments` of `{ value, tone }`, of which the first is announced. */
export function ProgressBar({
  value,
  total = 1,
  tone = 'accent',
  segments = [{ value, tone }],
  label,
  height = 8,
}) {
  return (
    <View
      {...progressProps(label, shareOf(segments[0].value, total))}
      style={{ height }}
      className="flex-row overflow-hidden rounded-full bg-line"
    >
      {segments.map((segment) => (
        <View
          key={segment.tone}
          style={{
            width: `${shareOf(segment.value, total) * 100}%`,
            backgroundColor: TONES[segment.tone].color,
          }}
        />
      ))}
    </View>
  );
}
