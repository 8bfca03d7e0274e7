import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { Direction } from '@/components/Direction';
import { shareOf } from '@/components/progress/share';
import { Text } from '@/components/Text';
import { formatDateTime, formatPercent } from '@/i18n/format';
import { colors } from '@/theme/tokens';

const HEIGHT = 140;
const INSET = 8;
const GRID = [1, 0.5, 0];

/** The share of `recipients` who had read at each of `curve`'s times. Time runs left to right in every language. */
export function ReachCurve({ curve, recipients }) {
  const { t } = useTranslation('news');
  const [width, setWidth] = useState(0);
  const [first, last] = [curve[0], curve.at(-1)];
  const elapsed = ({ at }) => Date.parse(at) - Date.parse(first.at);
  const x = (point) => shareOf(elapsed(point), elapsed(last)) * (width - INSET);
  const y = (share) => INSET + (1 - share) * (HEIGHT - 2 * INSET);
  const line = `M${curve.map((point) => `${x(point)} ${y(shareOf(point.read, recipients))}`).join('L')}`;

  return (
    <Direction language="en">
      <View
        accessible
        role="img"
        aria-label={t('reach.readOf', { read: last.read, recipients })}
        className="flex-row gap-2"
      >
        <View style={{ height: HEIGHT }} className="items-end justify-between">
          {GRID.map((share) => (
            <Text key={share} variant="caption">
              {formatPercent(share)}
            </Text>
          ))}
        </View>
        <View className="flex-1 gap-1" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
          <Svg width="100%" height={HEIGHT}>
            {GRID.map((share) => (
              <Line key={share} x1={0} x2={width} y1={y(share)} y2={y(share)} stroke={colors.line} />
            ))}
            <Path d={`${line}V${y(0)}H0Z`} fill={colors.accent.DEFAULT} fillOpacity={0.14} />
            <Path
              d={line}
              fill="none"
              stroke={colors.accent.DEFAULT}
              strokeWidth={2.5}
              strokeLinejoin="round"
            />
            <Circle
              cx={x(last)}
              cy={y(shareOf(last.read, recipients))}
              r={4.5}
              fill={colors.accent.DEFAULT}
            />
          </Svg>
          <View className="flex-row justify-between gap-2">
            <Text variant="caption">{formatDateTime(first.at)}</Text>
            <Text variant="caption">{t('reach.now')}</Text>
          </View>
        </View>
      </View>
    </Direction>
  );
}
