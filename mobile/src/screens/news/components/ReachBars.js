import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/progress/ProgressBar';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { formatName, formatNumber } from '@/i18n/format';
import { readShare } from './ArticlePills';

const BARS_AT_FIRST = 8;
const MORE_BARS = 50;
const NAMES_PER_BAR = 4;

// In Arabic, the halves of a Latin name that is broken over two lines end up beside other names.
const unbroken = (name) => formatName(name).replaceAll(' ', '\u00A0');

function Bar({ cell, names }) {
  const { t } = useTranslation('news');
  const { read, recipients } = cell;
  const all = [
    ...names,
    cell.withoutLocation && t('reach.withoutLocation'),
    cell.addedLater && t('reach.addedLater'),
  ].filter(Boolean);
  const hidden = all.length - NAMES_PER_BAR;
  const shown = all.slice(0, NAMES_PER_BAR).map(unbroken).join(' + ');
  const label = hidden > 0 ? `${shown} ${t('common:andMore', { number: hidden })}` : shown;
  return (
    <View className="gap-1.5">
      <View className="flex-row items-end gap-3">
        <Text variant="secondary" tone="ink" className="flex-1">
          {label}
        </Text>
        <Text variant="caption">{`${formatNumber(read)}/${formatNumber(recipients)}`}</Text>
        <Text variant="secondary" weight="semibold" tone={read ? 'ink' : 'danger'}>
          {readShare(cell)}
        </Text>
      </View>
      <ProgressBar
        value={read}
        total={recipients}
        label={label}
        tone={read === recipients ? 'success' : 'accent'}
      />
    </View>
  );
}

/** One bar for each cell, the least reached first. `namesOf(cell)` lists what was merged into it. */
export function ReachBars({ title, cells, namesOf }) {
  const { t } = useTranslation('news');
  const [limit, setLimit] = useState(BARS_AT_FIRST);
  if (!cells.length) return null;
  return (
    <Section title={title}>
      <Card className="gap-4">
        {cells.slice(0, limit).map((cell, index) => (
          <Bar key={index} cell={cell} names={namesOf(cell)} />
        ))}
        {cells.length > limit && (
          <Button
            variant="text"
            size="small"
            label={t('reach.showMore')}
            onPress={() => setLimit(limit + MORE_BARS)}
          />
        )}
      </Card>
    </Section>
  );
}
