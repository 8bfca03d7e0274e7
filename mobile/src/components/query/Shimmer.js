import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ShimmerPlaceholder from 'react-native-shimmer-placeholder';
import { colors } from '@/theme/tokens';
import { Card } from '../Card';

const COLORS = [colors.shimmer.to, colors.shimmer.from, colors.shimmer.to];
const LINE_WIDTHS = [180, 260, 110];

export function Shimmer({ width, height = 14, radius = 7 }) {
  return (
    <ShimmerPlaceholder
      LinearGradient={LinearGradient}
      shimmerColors={COLORS}
      isInteraction={false}
      width={width}
      height={height}
      style={{ borderRadius: radius, maxWidth: '100%' }}
    />
  );
}

const ShimmerCard = () => (
  <Card>
    {LINE_WIDTHS.map((width) => (
      <Shimmer key={width} width={width} />
    ))}
  </Card>
);

const ShimmerRow = () => (
  <Card flush className="flex-row items-center gap-3 p-3">
    <Shimmer width={44} height={44} radius={22} />
    <View className="flex-1 gap-2">
      <Shimmer width={140} />
      <Shimmer width={220} height={10} />
    </View>
  </Card>
);

/** Stands in for cards, or for the rows of a `dense` list. */
export function ShimmerCards({ dense, count = dense ? 6 : 4 }) {
  const { t } = useTranslation();
  const Shape = dense ? ShimmerRow : ShimmerCard;
  return (
    <View
      accessible
      aria-busy
      role="progressbar"
      aria-label={t('loading')}
      className={dense ? 'gap-2' : 'gap-3'}
    >
      {Array.from({ length: count }, (_shape, index) => (
        <Shape key={index} />
      ))}
    </View>
  );
}
