import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isPerLocation } from '#domain/tasks.js';

import { useBreakdown } from '@/api/tasks';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ProgressBar } from '@/components/progress/ProgressBar';
import { QueryList } from '@/components/query/QueryList';
import { Text } from '@/components/Text';

import { partsOf, segmentsOf } from './ProgressSummary';
import { STATE_LOOKS, StatePill } from './StatePill';

export const nameOfGroup = (t, group) => group.name ?? t('tasks:progress.noLocation');

const keyOf = ({ groupId }) => groupId ?? 'none';

function GroupBar({ group, settledByOne, onPress }) {
  const { t } = useTranslation('tasks');
  const name = nameOfGroup(t, group);
  const parts = partsOf(group).filter(([, count]) => count > 0);
  return (
    <Card onPress={onPress}>
      <View className="flex-row items-center gap-2">
        <Text variant="strong" numberOfLines={2} className="flex-1">
          {name}
        </Text>
        {settledByOne ? <StatePill state={parts[0][0]} /> : <Text variant="strong">{t('score', group)}</Text>}
        <Icon icon={ChevronRight} size={18} directional />
      </View>
      {!settledByOne && (
        <>
          <ProgressBar total={group.assigned} segments={segmentsOf(group)} label={name} />
          <View className="flex-row flex-wrap gap-x-3">
            {parts.map(([state, count]) => (
              <Text key={state} variant="caption" tone={STATE_LOOKS[state].tone}>
                {t('progress.part', { state: t(`states.${state}`), number: count })}
              </Text>
            ))}
          </View>
        </>
      )}
    </Card>
  );
}

/** The regions or locations below `groupId`, furthest behind first. */
export function GroupBars({ task, groupId, header, onOpen }) {
  const { t } = useTranslation('tasks');
  const breakdown = useBreakdown(task.id, groupId);
  return (
    <QueryList
      dense
      query={breakdown}
      items={breakdown.data?.groups}
      keyExtractor={keyOf}
      header={header}
      empty={{ icon: MapPin, message: t('progress.nobody') }}
      renderItem={({ item }) => (
        <GroupBar
          group={item}
          settledByOne={isPerLocation(task) && item.isLocation && Boolean(item.groupId)}
          onPress={() => onOpen(item)}
        />
      )}
    />
  );
}
