import { LinearGradient } from 'expo-linear-gradient';
import ShimmerPlaceholder from 'react-native-shimmer-placeholder';
import { colors } from '@/theme/tokens';

const COLORS = [colors.shimmer.to, colors.shimmer.from, colors.shimmer.to];

export function Shimmer({ width, height = 14 }) {
  return (
    <ShimmerPlaceholder
      LinearGradient={LinearGradient}
      shimmerColors={COLORS}
      isInteraction={false}
      width={width}
      height={height}
      style={{ borderRadius: height / 2, maxWidth: '100%' }}
    />
  );
}
