import ChartBar from 'lucide-react-native/icons/chart-bar';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { List } from '@/components/List';
import { ProgressBar } from '@/components/progress/ProgressBar';
import { Text } from '@/components/Text';
import { formatPercent } from '@/i18n/format';
import { answerText } from './answerText';

function Tally({ field, answered, counts }) {
  const { t } = useTranslation('forms');
  return (
    <Card>
      <View>
        <Text variant="strong">{field.label}</Text>
        <Text variant="secondary">{t('responseCount', { count: answered })}</Text>
      </View>
      {counts.map(({ value, count }) => (
        <View key={String(value)} className="gap-1">
          <View className="flex-row items-center gap-3">
            <Text className="flex-1">{answerText(t, field, value)}</Text>
            <Text variant="secondary">
              {t('responses.share', { number: count, percent: formatPercent(count / answered || 0) })}
            </Text>
          </View>
          <ProgressBar label={answerText(t, field, value)} value={count} total={answered} />
        </View>
      ))}
    </Card>
  );
}

/** Bars for each choice and yes/no field. */
export function Tallies({ summary: { fields, tallies } }) {
  const { t } = useTranslation('forms');
  return (
    <View className="w-full max-w-content flex-1">
      <List
        data={tallies}
        keyExtractor={({ fieldId }) => fieldId}
        ListEmptyComponent={<EmptyState icon={ChartBar} message={t('responses.noChoices')} />}
        renderItem={({ item }) => <Tally field={fields.find(({ id }) => id === item.fieldId)} {...item} />}
      />
    </View>
  );
}
