import { ScrollView, View } from 'react-native';
import { formatNumber } from '@/i18n/format';
import { Chip } from './Chip';

/** One choice among `options` of `{ value, label, count }`. The row scrolls, but wraps at a desk, where a mouse could not scroll it. */
export function FilterChips({ options, value, onChange, label }) {
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="wide:shrink"
      >
        <View
          role="tablist"
          aria-label={label}
          className="flex-row gap-x-2 wide:shrink wide:flex-wrap wide:gap-x-1"
        >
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
      </ScrollView>
    </View>
  );
}
