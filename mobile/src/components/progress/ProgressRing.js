import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { formatPercent } from '@/i18n/format';
import { colors } from '@/theme/tokens';
import { TONES } from '@/theme/tones';
import { Text } from '../Text';
import { progressProps, shareOf, wholePercent } from './share';

/**
 * `value` out of `total`, drawn as one arc or as `segments` of `{ value, tone }`. The middle holds `children`, or
 * else the percentage.
 */
export function ProgressRing({
  value,
  total,
  label,
  size = 112,
  tone = 'accent',
  segments = [{ value, tone }],
  children,
}) {
  const share = shareOf(value, total);
  const strokeWidth = Math.max(3, size / 11);
  const ring = { cx: size / 2, cy: size / 2, r: (size - strokeWidth) / 2, strokeWidth, fill: 'none' };
  const length = 2 * Math.PI * ring.r;
  // Each arc starts at the top, and the shorter ones lie over the longer.
  const arcs = segments
    .filter((segment) => segment.value > 0)
    .map((segment, index, all) => ({
      tone: segment.tone,
      end: shareOf(
        all.slice(0, index + 1).reduce((sum, part) => sum + part.value, 0),
        total,
      ),
    }))
    .reverse();
  return (
    <View
      {...progressProps(label, share)}
      style={{ width: size, height: size }}
      className="items-center justify-center"
    >
      <View style={[StyleSheet.absoluteFill, { transform: [{ rotate: '-90deg' }] }]}>
        <Svg width={size} height={size}>
          <Circle {...ring} stroke={colors.line} />
          {arcs.map((arc) => (
            <Circle
              key={arc.tone}
              {...ring}
              stroke={TONES[arc.tone].color}
              strokeLinecap="round"
              strokeDasharray={[length * arc.end, length]}
            />
          ))}
        </Svg>
      </View>
      {children ?? (
        <Text weight="bold" allowFontScaling={false} style={{ fontSize: size / 4.6, lineHeight: size / 3.4 }}>
          {formatPercent(wholePercent(share) / 100)}
        </Text>
      )}
    </View>
  );
}
