import { memo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useTask } from '@/api/tasks';
import { ActionMenu } from '@/components/ActionMenu';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { AttachmentList } from '@/components/files/AttachmentList';
import { PersonRow } from '@/components/PersonRow';
import { DetailScreen } from '@/components/screen/DetailScreen';
import { QueryScreen } from '@/components/screen/QueryScreen';
import { Text } from '@/components/Text';
import { LanguageNote } from '@/components/translations/LanguageNote';
import { FileHolder } from '@/context/FileHolderContext';
import { useOnline } from '@/hooks/useOnline';
import { useOrganizationLine } from '@/hooks/useOrganizationLine';
import { formatRelative } from '@/i18n/format';
import { scrollToView } from '@/utils/scrollToView';

import { labelOfTask, StatePill } from './components/StatePill';
import { Score } from './components/TaskCard';
import { TaskFacts } from './components/TaskFacts';
import { TaskLinks } from './components/TaskLinks';
import { TaskNotices } from './components/TaskNotices';
import { TaskWork } from './components/TaskWork';
import { hasWorkFooter, WorkFooter } from './components/WorkFooter';
import { useTaskActions } from './hooks/useTaskActions';
import { useTaskWork } from './hooks/useTaskWork';

const Summary = memo(function Summary({ task, state }) {
  return (
    <Card>
      <StatePill state={state} className="self-start" />
      <Text variant="heading" language={task.shownLanguage} alignStart selectable>
        {task.title}
      </Text>
      <TaskFacts task={task} assignment={task.assignment} />
      <LanguageNote item={task} />
      {task.description ? (
        <Text language={task.shownLanguage} alignStart selectable>
          {task.description}
        </Text>
      ) : null}
      <FileHolder kind="task" id={task.id}>
        <AttachmentList attachments={task.attachments} />
      </FileHolder>
      <PersonRow person={task.author} size={32} detail={task.sentAt && formatRelative(task.sentAt)} />
    </Card>
  );
});

function Task({ task, navigation }) {
  const { t } = useTranslation('tasks');
  const { id } = task;
  const scrollRef = useRef();
  const [anchors] = useState(() => new Map());
  const work = useTaskWork(task, (name) =>
    name === 'top'
      ? scrollRef.current.scrollTo({ y: 0 })
      : scrollToView(scrollRef.current, anchors.get(name)),
  );
  const state = labelOfTask(task, work.unsent, useOnline());
  const { actions, main } = useTaskActions(task);
  const footer = hasWorkFooter(task, work) ? (
    <WorkFooter task={task} work={work} state={state} />
  ) : (
    main && <Button size="large" icon={main.icon} label={main.label} onPress={main.onPress} />
  );

  return (
    <DetailScreen
      title={t('task')}
      subtitle={useOrganizationLine()}
      actions={<ActionMenu title={task.title} actions={actions} />}
      scrollRef={scrollRef}
      footer={footer}
    >
      <TaskNotices task={task} work={work} />
      <Summary task={task} state={state} />
      {task.progress && (
        <Card onPress={() => navigation.navigate('TaskProgress', { id })}>
          <Score progress={task.progress} detail={t('progress.open')} />
        </Card>
      )}
      <TaskWork
        task={task}
        work={work}
        scrollRef={scrollRef}
        anchor={(name) => (view) => void anchors.set(name, view)}
      />
      <TaskLinks task={task} />
    </DetailScreen>
  );
}

export default function TaskScreen({ route, navigation }) {
  const { t } = useTranslation('tasks');
  return (
    <QueryScreen title={t('task')} query={useTask(route.params.id)}>
      {(task) => <Task task={task} navigation={navigation} />}
    </QueryScreen>
  );
}
