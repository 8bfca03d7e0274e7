import { FlashList } from '@shopify/flash-list';
import { startTransition, useLayoutEffect, useRef, useState } from 'react';
import { Platform, View } from 'react-native';
import { layout } from '@/theme/tokens';

// The room at the end keeps the last row clear of a floating button.
const PADDING = { paddingHorizontal: layout.gutter, paddingTop: 4, paddingBottom: 88 };
const NOT_ANCHORED = { disabled: true };
// Each batch is laid out before the next, so a screenful should take few of them.
const BATCHES = { initialDrawBatchSize: 8 };

const Gap = () => <View className="h-3" />;
const SmallGap = () => <View className="h-2" />;
const keyOf = (item) => item.id ?? item.userId;
// FlashList's own defaults, but for a browser's low rows, where 500 would mount twice as many as are in view.
const drawDistanceFor = (dense) => (Platform.OS === 'web' && !dense ? 500 : 250);

/** A row's size arrives late. FlashList throws if it comes under an index that a shrinking list has lost meanwhile. */
function Cell({ onLayout, ...props }) {
  const reportSize = useRef(null);
  useLayoutEffect(() => {
    reportSize.current = onLayout;
    return () => void (reportSize.current = null);
  }, [onLayout]);
  return <View {...props} onLayout={(event) => reportSize.current?.(event)} />;
}

/** A FlashList with the page's gutters. Rows are recycled, so they must not keep state of their own. */
export function List({ dense, ...props }) {
  // The rows in view are painted first, and those beyond the edge follow.
  const [drawDistance, setDrawDistance] = useState(0);
  return (
    <FlashList
      drawDistance={drawDistance}
      onLoad={() => startTransition(() => setDrawDistance(drawDistanceFor(dense)))}
      overrideProps={BATCHES}
      keyExtractor={keyOf}
      CellRendererComponent={Cell}
      ItemSeparatorComponent={dense ? SmallGap : Gap}
      contentContainerStyle={PADDING}
      keyboardShouldPersistTaps="handled"
      // A list with nothing to press must scroll by keyboard too.
      tabIndex={0}
      // Anchored, a new first row would arrive above the visible part.
      maintainVisibleContentPosition={NOT_ANCHORED}
      {...props}
    />
  );
}
