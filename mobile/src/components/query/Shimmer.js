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

export function ShimmerCards({ count = 4 }) {
  const { t } = useTranslation();
  return (
    <View accessible aria-busy role="progressbar" aria-label={t('loading')} className="gap-3">
      {Array.from({ length: count }, (_card, index) => (
        <Card key={index}>
          {LINE_WIDTHS.map((width) => (
            <Shimmer key={width} width={width} />
          ))}
        </Card>
      ))}
    </View>
  );
}
