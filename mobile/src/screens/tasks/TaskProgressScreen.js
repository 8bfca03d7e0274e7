import BellRing from 'lucide-react-native/icons/bell-ring';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Table from 'lucide-react-native/icons/table';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isPerLocation } from '#domain/tasks.js';

import { useProgress, useRemind, useTask } from '@/api/tasks';
import { ActionMenu } from '@/components/ActionMenu';
import { Button } from '@/components/Button';
import { Chip, ChipRow } from '@/components/Chip';
import { ExportButton } from '@/components/files/ExportButton';
import { FilterChips } from '@/components/FilterChips';
import { DetailScreen } from '@/components/screen/DetailScreen';
import { QueryScreen } from '@/components/screen/QueryScreen';
import { showToast } from '@/utils/toast';

import { Assignees } from './components/Assignees';
import { GroupBars, nameOfGroup } from './components/GroupBars';
import { ProgressSummary } from './components/ProgressSummary';
import { useTaskActions } from './hooks/useTaskActions';

const VIEWS = ['places', 'pending', 'done', 'withdrawn'];
// Up to this many, the names say more than bars would.
const FEW = 20;

function Actions({ task, navigation }) {
  const { t } = useTranslation('tasks');
  const { id, formId, title } = task;
  const actions = [
    { label: t('progress.viewTask'), icon: ListChecks, onPress: () => navigation.navigate('Task', { id }) },
    formId && {
      label: t('progress.responses'),
      icon: Table,
      onPress: () => navigation.navigate('FormResponses', { id: formId, taskId: id }),
    },
    ...useTaskActions(task).actions,
  ];
  return (
    <>
      <ExportButton path={`/tasks/${id}/export`} name={title} />
      <ActionMenu title={title} actions={actions} />
    </>
  );
}

function RemindButton({ task, group }) {
  const { t } = useTranslation('tasks');
  const remind = useRemind(task.id);
  const onSuccess = ({ count }) =>
    showToast({ tone: 'success', message: t('progress.reminded', { number: count }) });
  return (
    <Button
      size="large"
      icon={BellRing}
      label={group ? t('progress.remindIn', { name: group.name }) : t('progress.remind')}
      busy={remind.isPending}
      onPress={() => remind.mutate({ groupId: group?.groupId }, { onSuccess })}
    />
  );
}

function Progress({ task, progress, navigation }) {
  const { t } = useTranslation('tasks');
  const [view, setView] = useState(isPerLocation(task) || progress.assigned > FEW ? 'places' : 'pending');
  /** The groups that were opened, from the widest down. */
  const [trail, setTrail] = useState([]);
  const group = trail.at(-1);

  const header = (
    <>
      <ProgressSummary task={task} progress={progress} />
      <FilterChips
        label={t('list.filter')}
        options={VIEWS.map((value) => ({
          value,
          label: t(value === 'places' ? 'progress.places' : `states.${value}`),
        }))}
        value={view}
        onChange={(next) => {
          setView(next);
          setTrail([]);
        }}
      />
      {group && (
        <ChipRow>
          {trail.map((step, depth) => (
            <Chip key={depth} label={nameOfGroup(t, step)} onRemove={() => setTrail(trail.slice(0, depth))} />
          ))}
        </ChipRow>
      )}
    </>
  );
  const atLocation = group?.groupId ? { locationId: group.groupId } : { withoutLocation: true };
  const { done, assigned } = group ?? progress;

  return (
    <DetailScreen
      title={task.title}
      scroll={false}
      actions={<Actions task={task} navigation={navigation} />}
      onBack={group ? () => setTrail(trail.slice(0, -1)) : undefined}
      footer={
        task.status === 'sent' &&
        done < assigned && <RemindButton task={task} group={group?.groupId ? group : null} />
      }
    >
      {view === 'places' && !group?.isLocation ? (
        <GroupBars
          task={task}
          groupId={group?.groupId}
          header={header}
          onOpen={(next) => setTrail([...trail, next])}
        />
      ) : (
        <Assignees task={task} filter={group ? atLocation : { state: view }} header={header} />
      )}
    </DetailScreen>
  );
}

export default function TaskProgressScreen({ route, navigation }) {
  const { t } = useTranslation('tasks');
  const [task, progress] = [useTask(route.params.id), useProgress(route.params.id)];
  return (
    <QueryScreen query={progress.data ? task : progress} title={t('progress.title')}>
      {() => <Progress task={task.data} progress={progress.data} navigation={navigation} />}
    </QueryScreen>
  );
}
