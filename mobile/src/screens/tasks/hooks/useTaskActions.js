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

/** What an owner can do with a task: an ActionMenu's `actions`, and until it has gone out the `main` one of them. */
export function useTaskActions(task) {
  const { t } = useTranslation('tasks');
  const navigation = useNavigation();
  const { id, status, repeat } = task;
  const transition = useTaskTransition(id);
  const deletion = useDeleteTask();
  if (!task.canManage) return { actions: [] };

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

  const change = (name, icon) => ({
    label: t(`actions.${name}`),
    icon,
    onPress: () => transition.mutate(name),
  });
  const edit = { label: t('common:edit'), icon: Pencil, onPress: compose({ id }) };
  const resume = change('resume', Play);

  const actions = [
    status !== 'closed' && edit,
    { label: t('actions.duplicate'), icon: Copy, onPress: compose({ copyOf: id }) },
    repeat && status === 'scheduled' && change('pause', Pause),
    status === 'paused' && resume,
    status === 'sent' && final('close', Lock, close),
    repeat && (status === 'scheduled' || status === 'paused') && final('end', Lock, close),
    !wasSent(task) &&
      final('delete', Trash2, () => deletion.mutate(id, { onSuccess: () => navigation.goBack() })),
  ];
  return { actions, main: { draft: edit, scheduled: edit, paused: resume }[status] };
}
