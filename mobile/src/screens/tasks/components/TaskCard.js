import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { IconText } from '@/components/IconText';
import { PersonName } from '@/components/PersonName';
import { ProgressBar } from '@/components/progress/ProgressBar';
import { Text } from '@/components/Text';
import { useOpenItemId } from '@/context/OpenItemContext';
import { useOnline } from '@/hooks/useOnline';
import { formatNumber, formatRelative } from '@/i18n/format';

import { useUnsentWork } from '../hooks/useUnsentWork';
import { labelOfSending, labelOfTask, StatePill } from './StatePill';
import { TaskFacts } from './TaskFacts';

function Contents({ task, checkedIds }) {
  const { t } = useTranslation('tasks');
  const { author, checklist, formId, attachments } = task;
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <PersonName person={author} variant="secondary" />
      </View>
      {checklist.length > 0 && (
        <IconText icon={ListChecks}>
          {t('score', { done: checkedIds.length, assigned: checklist.length })}
        </IconText>
      )}
      {formId && <IconText icon={ClipboardList}>{t('form')}</IconText>}
      {attachments.length > 0 && <IconText icon={Paperclip}>{formatNumber(attachments.length)}</IconText>}
    </View>
  );
}

export function Score({ progress: { done, assigned }, detail }) {
  const { t } = useTranslation('tasks');
  return (
    <View className="gap-2">
      <ProgressBar value={done} total={assigned} tone="success" label={t('progress.title')} />
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="secondary" className="shrink">
          {detail}
        </Text>
        <Text variant="secondary" tone="ink" weight="semibold">
          {t('score', { done, assigned })}
        </Text>
      </View>
    </View>
  );
}

/** A task as work to do or, with `asOwner`, as its sender follows it. */
export function TaskCard({ task, asOwner, onPress }) {
  const { t } = useTranslation('tasks');
  const unsent = useUnsentWork(task.id);
  const online = useOnline();
  const selected = useOpenItemId() === task.id;
  const assignment = asOwner ? null : task.assignment;
  return (
    <Card selected={selected} onPress={onPress}>
      <View className="flex-row items-start gap-3">
        <Text variant="strong" language={task.shownLanguage} alignStart numberOfLines={3} className="flex-1">
          {task.title}
        </Text>
        <StatePill state={asOwner ? labelOfSending(task) : labelOfTask(task, unsent, online)} />
      </View>
      <TaskFacts task={task} assignment={assignment} />
      {asOwner && task.progress && (
        <Score progress={task.progress} detail={t('sentWhen', { when: formatRelative(task.sentAt) })} />
      )}
      {assignment && (
        <>
          <Divider />
          <Contents task={task} checkedIds={unsent.checkedIds ?? assignment.checkedIds} />
        </>
      )}
    </Card>
  );
}
