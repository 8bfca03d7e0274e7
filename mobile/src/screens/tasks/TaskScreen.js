import Check from 'lucide-react-native/icons/check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import History from 'lucide-react-native/icons/history';
import Languages from 'lucide-react-native/icons/languages';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { matchLanguage } from '#domain/languages.js';

import { useTask } from '@/api/tasks';
import { ActionMenu } from '@/components/ActionMenu';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { AttachmentList } from '@/components/files/AttachmentList';
import { IconText } from '@/components/IconText';
import { OfflineBanner } from '@/components/OfflineBanner';
import { PersonRow } from '@/components/PersonRow';
import { DetailScreen } from '@/components/screen/DetailScreen';
import { QueryScreen } from '@/components/screen/QueryScreen';
import { SettingsGroup, SettingsRow } from '@/components/SettingsRow';
import { Text } from '@/components/Text';
import { useOnline } from '@/hooks/useOnline';
import { useOrganizationLine } from '@/hooks/useOrganizationLine';
import { useMembership, useUser } from '@/hooks/useSession';
import { formatRelative, languageName } from '@/i18n/format';
import { scrollToView } from '@/utils/scrollToView';

import { labelOfTask, StatePill } from './components/StatePill';
import { Score } from './components/TaskCard';
import { TaskFacts } from './components/TaskFacts';
import { Outcome, TaskNotices } from './components/TaskNotices';
import { TaskWork } from './components/TaskWork';
import { useTaskActions } from './hooks/useTaskActions';
import { useTaskWork } from './hooks/useTaskWork';

function Summary({ task, state }) {
  const { t } = useTranslation('tasks');
  const { defaultLanguage } = useMembership();
  const readable = matchLanguage(useUser().language ?? defaultLanguage, [task.shownLanguage]);
  return (
    <Card>
      <StatePill state={state} className="self-start" />
      <Text variant="heading" language={task.shownLanguage} selectable>
        {task.title}
      </Text>
      <TaskFacts task={task} assignment={task.assignment} />
      {!readable && (
        <IconText icon={Languages}>
          {t('facts.untranslated', { language: languageName(task.language) })}
        </IconText>
      )}
      {task.description ? (
        <Text language={task.shownLanguage} selectable>
          {task.description}
        </Text>
      ) : null}
      <AttachmentList attachments={task.attachments} />
      <PersonRow person={task.author} size={32} detail={task.sentAt && formatRelative(task.sentAt)} />
    </Card>
  );
}

function Links({ task: { id, assignment, form }, navigation }) {
  const { t } = useTranslation('tasks');
  const rows = [
    form && !assignment?.counted && { icon: ClipboardList, label: form.title, description: t('form') },
    assignment?.responseId && {
      icon: ClipboardList,
      label: t('history.viewResponse'),
      onPress: () => navigation.navigate('FormResponse', { id: assignment.responseId }),
    },
    assignment && {
      icon: History,
      label: t('history.title'),
      onPress: () => navigation.navigate('Assignment', { id, userId: assignment.userId }),
    },
  ].filter(Boolean);
  if (!rows.length) return null;
  return (
    <SettingsGroup>
      {rows.map((row) => (
        <SettingsRow key={row.label} {...row} />
      ))}
    </SettingsGroup>
  );
}

function Task({ task, navigation }) {
  const { t } = useTranslation('tasks');
  const { id, assignment } = task;
  const scrollRef = useRef();
  const [anchors] = useState(() => new Map());
  const work = useTaskWork(task, (name) =>
    name === 'top'
      ? scrollRef.current.scrollTo({ y: 0 })
      : scrollToView(scrollRef.current, anchors.get(name)),
  );
  const state = labelOfTask(task, work.unsent, useOnline());
  const { completion, refusal } = work.unsent;

  const button = work.canWork
    ? {
        label: t(assignment.counted ? 'work.markDone' : 'work.stopFollowing'),
        icon: Check,
        onPress: work.markDone,
      }
    : task.status === 'draft' &&
      task.canManage && {
        label: t('common:edit'),
        onPress: () => navigation.navigate('TaskComposer', { id }),
      };
  const hasOutcome = refusal || completion || (assignment?.doneAt && !work.canWork);
  const footer = (button || hasOutcome) && (
    <>
      {work.canWork && <OfflineBanner message={t('work.offline')} />}
      {hasOutcome && <Outcome state={state} work={work} />}
      {button && <Button size="large" {...button} />}
    </>
  );

  return (
    <DetailScreen
      title={t('task')}
      subtitle={useOrganizationLine()}
      actions={<ActionMenu title={task.title} actions={useTaskActions(task)} />}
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
      <Links task={task} navigation={navigation} />
    </DetailScreen>
  );
}

export default function TaskScreen({ route, navigation }) {
  return (
    <QueryScreen query={useTask(route.params.id)}>
      {(task) => <Task task={task} navigation={navigation} />}
    </QueryScreen>
  );
}
