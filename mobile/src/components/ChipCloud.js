import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Chip, ChipRow } from './Chip';

export const MOST_CHIPS = 12;

/** The first of `chips` and a count of the rest. With `oneLine` they scroll sideways, and always take that line. */
export function ChipCloud({ chips, oneLine }) {
  const { t } = useTranslation();
  const hidden = chips.length - MOST_CHIPS;
  const shown = [
    ...chips.slice(0, MOST_CHIPS).map(({ id, ...chip }) => <Chip key={id} {...chip} />),
    hidden > 0 && <Chip key="rest" tone="muted" label={t('andMore', { number: hidden })} />,
  ];
  if (!oneLine) return chips.length > 0 && <ChipRow>{shown}</ChipRow>;
  return (
    <View>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
        <View className="min-h-touch flex-row gap-2 px-4">{shown}</View>
      </ScrollView>
    </View>
  );
}
