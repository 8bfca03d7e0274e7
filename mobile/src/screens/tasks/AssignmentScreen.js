import { useTranslation } from 'react-i18next';
import { isPerLocation } from '#domain/tasks.js';

import { useAssignment, useTask } from '@/api/tasks';
import { Card } from '@/components/Card';
import { DetailScreen } from '@/components/screen/DetailScreen';
import { QueryScreen } from '@/components/screen/QueryScreen';

import { AssigneeRow } from './components/Assignees';
import { HistoryEntry } from './components/HistoryEntry';
import { ReopenButton } from './components/ReopenButton';
import { TaskFacts } from './components/TaskFacts';

function reopenButtons(task, assignment) {
  if (isPerLocation(task) && assignment.locationNames.length) {
    return assignment.locations
      .filter(({ doneAt }) => doneAt)
      .map((location) => <ReopenButton key={location.id} assignment={assignment} location={location} />);
  }
  return assignment.doneAt && assignment.counted ? [<ReopenButton key="own" assignment={assignment} />] : [];
}

function Assignment({ task, assignment }) {
  const { t } = useTranslation('tasks');
  const { history } = assignment;
  // Only managers are given a task's progress.
  const buttons = task.progress && task.status === 'sent' ? reopenButtons(task, assignment) : [];
  return (
    <DetailScreen title={t('history.title')} subtitle={task.title} footer={buttons.length > 0 && buttons}>
      <Card>
        <AssigneeRow assignee={assignment} />
        <TaskFacts task={task} assignment={{ ...assignment, doneAt: null }} />
      </Card>
      <Card>
        {history.map((entry, index) => (
          <HistoryEntry
            key={index}
            entry={entry}
            checklist={task.checklist}
            isLast={index === history.length - 1}
          />
        ))}
      </Card>
    </DetailScreen>
  );
}

export default function AssignmentScreen({ route }) {
  const { t } = useTranslation('tasks');
  const { id, userId } = route.params;
  const [task, assignment] = [useTask(id), useAssignment(id, userId)];
  return (
    <QueryScreen title={t('history.title')} query={assignment.data ? task : assignment}>
      {() => <Assignment task={task.data} assignment={assignment.data} />}
    </QueryScreen>
  );
}
