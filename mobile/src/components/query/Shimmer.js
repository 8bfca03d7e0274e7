import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Shimmer } from '@/platform/Shimmer';
import { Card } from '../Card';

const LINE_WIDTHS = [180, 260, 110];

const ShimmerCard = () => (
  <Card>
    {LINE_WIDTHS.map((width) => (
      <Shimmer key={width} width={width} />
    ))}
  </Card>
);

const ShimmerRow = () => (
  <Card flush className="flex-row items-center gap-3 p-3">
    <Shimmer width={44} height={44} />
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
