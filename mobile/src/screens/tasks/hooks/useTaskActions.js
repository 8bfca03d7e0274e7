import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Lock from 'lucide-react-native/icons/lock';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { wasSent } from '#domain/tasks.js';

import { useDeleteTask, useTaskTransition } from '@/api/tasks';
import { confirm } from '@/utils/confirm';

/** What an owner can do with a task, as an ActionMenu's entries. */
export function useTaskActions(task) {
  const { t } = useTranslation('tasks');
  const navigation = useNavigation();
  const { id, status, repeat } = task;
  const transition = useTaskTransition(id);
  const deletion = useDeleteTask();
  if (!task.canManage) return [];

  const final = (name, icon, act) => ({
    label: t(`actions.${name}`),
    icon,
    destructive: true,
    async onPress() {
      const question = {
        title: task.title,
        message: t(`actions.${name}Warning`),
        confirmLabel: t(`actions.${name}`),
      };
      if (await confirm({ ...question, destructive: true })) act();
    },
  });
  const close = () => transition.mutate('close');
  const compose = (params) => () => navigation.navigate('TaskComposer', params);

  return [
    status !== 'closed' && { label: t('common:edit'), icon: Pencil, onPress: compose({ id }) },
    { label: t('actions.duplicate'), icon: Copy, onPress: compose({ copyOf: id }) },
    repeat &&
      status === 'scheduled' && {
        label: t('actions.pause'),
        icon: Pause,
        onPress: () => transition.mutate('pause'),
      },
    status === 'paused' && {
      label: t('actions.resume'),
      icon: Play,
      onPress: () => transition.mutate('resume'),
    },
    status === 'sent' && final('close', Lock, close),
    repeat && (status === 'scheduled' || status === 'paused') && final('end', Lock, close),
    !wasSent(task) &&
      final('delete', Trash2, () => deletion.mutate(id, { onSuccess: () => navigation.goBack() })),
  ];
}
