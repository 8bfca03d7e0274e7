import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAudienceBreakdown } from '@/api/audiences';
import { formatNumber, languageName } from '@/i18n/format';
import { FilterChips } from '../FilterChips';
import { ProgressBar } from '../progress/ProgressBar';
import { QueryList } from '../query/QueryList';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { reachText } from './reachText';

/** Who an audience reaches, as bars by location and by language. */
export function BreakdownSheet({ audience, reach, onClose }) {
  const { t } = useTranslation('audience');
  const [view, setView] = useState('locations');
  const breakdown = useAudienceBreakdown(audience);
  const cells = breakdown.data?.[view] ?? [];
  const largest = Math.max(...cells.map(({ count }) => count));
  const nameOf = (cell) =>
    cell.language ? languageName(cell.language) : (cell.name ?? t('breakdown.noLocation'));

  return (
    <Sheet visible tall title={t('breakdown.title')} subtitle={reach && reachText(reach)} onClose={onClose}>
      <View className="px-4 pb-2">
        <FilterChips
          options={['locations', 'languages'].map((value) => ({ value, label: t(`breakdown.${value}`) }))}
          value={view}
          onChange={setView}
        />
      </View>
      <QueryList
        query={breakdown}
        items={cells}
        keyExtractor={(_cell, index) => `${view}${index}`}
        renderItem={({ item: cell }) => (
          <View className="gap-1.5">
            <View className="flex-row gap-3">
              <Text className="flex-1">{nameOf(cell)}</Text>
              <Text variant="strong">{formatNumber(cell.count)}</Text>
            </View>
            <ProgressBar value={cell.count} total={largest} label={nameOf(cell)} />
          </View>
        )}
      />
    </Sheet>
  );
}
