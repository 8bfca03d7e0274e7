import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAddNewcomers, useNewcomers } from '@/api/tasks';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { CopiesRow } from '@/components/copies/CopiesRow';
import { Icon } from '@/components/Icon';
import { ProgressRing } from '@/components/progress/ProgressRing';
import { Text } from '@/components/Text';
import { formatNumber } from '@/i18n/format';

import { STATE_LOOKS, StatePill } from './StatePill';
import { TaskFacts } from './TaskFacts';

/** A tally in four parts that add up to its total. */
export const partsOf = ({ done, late, overdue, pending }) =>
  Object.entries({ done: done - late, late, overdue, pending });

/** The parts that a ring or bar colours. What is pending stays empty. */
export const segmentsOf = (tally) =>
  partsOf(tally)
    .filter(([state]) => state !== 'pending')
    .map(([state, value]) => ({ value, tone: STATE_LOOKS[state].tone }));

function Newcomers({ id }) {
  const { t } = useTranslation('tasks');
  const count = useNewcomers(id).data?.count;
  const adding = useAddNewcomers(id);
  if (!count) return null;
  const action = { label: t('common:add'), busy: adding.isPending, onPress: () => adding.mutate() };
  return <Banner icon={UserPlus} message={t('progress.newcomers', { number: count })} action={action} />;
}

export function ProgressSummary({ task, progress }) {
  const { t } = useTranslation('tasks');
  const score = t('score', progress);
  return (
    <>
      <Card>
        <View className="flex-row flex-wrap items-center gap-x-5 gap-y-3">
          <ProgressRing
            size={128}
            segments={segmentsOf(progress)}
            value={progress.done}
            total={progress.assigned}
            label={t('progress.title')}
          >
            <Text
              weight="bold"
              allowFontScaling={false}
              style={{ fontSize: Math.min(26, 150 / score.length), lineHeight: 32 }}
            >
              {score}
            </Text>
          </ProgressRing>
          <View className="min-w-36 max-w-xs flex-1 gap-2">
            {partsOf(progress).map(([state, count]) => (
              <View key={state} className="flex-row items-center gap-2">
                <Icon {...STATE_LOOKS[state]} size={16} />
                <Text variant="secondary" className="flex-1">
                  {t(`states.${state}`)}
                </Text>
                <Text variant="strong">{formatNumber(count)}</Text>
              </View>
            ))}
          </View>
        </View>
        <TaskFacts task={task} />
        {task.status === 'closed' && <StatePill state="closed" className="self-start" />}
      </Card>
      <CopiesRow id={task.id} />
      {task.canManage && task.status === 'sent' && <Newcomers id={task.id} />}
    </>
  );
}
