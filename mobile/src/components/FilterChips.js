import { clsx } from 'clsx';
import { ScrollView, View } from 'react-native';
import { useWide } from '@/hooks/useWide';
import { formatNumber } from '@/i18n/format';
import { Chip } from './Chip';

const MOST_THAT_WRAP = 6;

/**
 * One choice among `options` of `{ value, label, count }`. The row wraps, since nothing would tell of a chip beyond
 * the edge. Only a long one scrolls, and not at a desk, where a mouse could not scroll it.
 */
export function FilterChips({ options, value, onChange, label }) {
  const scrolls = !useWide() && options.length > MOST_THAT_WRAP;
  const row = (
    <View role="tablist" aria-label={label} className={clsx('flex-row gap-x-1', !scrolls && 'flex-wrap')}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="tab"
          aria-selected={option.value === value}
          label={option.count ? `${option.label} · ${formatNumber(option.count)}` : option.label}
          icon={option.icon}
          tone={option.value === value ? 'onAccent' : 'muted'}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (!scrolls) return row;
  return (
    <View>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
        {row}
      </ScrollView>
    </View>
  );
}
