import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Copy from 'lucide-react-native/icons/copy';
import ListTodo from 'lucide-react-native/icons/list-todo';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useDeleteForm, useSaveForm } from '@/api/forms';
import { confirm } from '@/utils/confirm';

/** An ActionMenu's actions on a form, for someone who manages it. */
export function useFormActions(form, { onDeleted } = {}) {
  const { t } = useTranslation('forms');
  const navigation = useNavigation();
  const save = useSaveForm();
  const remove = useDeleteForm();
  if (!form?.canManage) return [];

  const { id, status } = form;
  const action = (name, icon, onPress) => ({ label: t(`actions.${name}`), icon, onPress });
  const go = (screen, params) => () => navigation.navigate(screen, params);
  const askingFirst = (name, icon, run) => {
    const question = {
      title: form.title,
      message: t(`actions.${name}Effect`),
      confirmLabel: t(`actions.${name}`),
    };
    const onPress = async () => (await confirm({ ...question, destructive: true })) && run();
    return { ...action(name, icon, onPress), destructive: true };
  };
  const archived = status === 'archived';
  const inUse = form.inTasks || form.responseCount > 0;

  return [
    action('edit', Pencil, go('FormBuilder', { id })),
    !archived && form.fieldCount > 0 && action('attach', ListTodo, go('TaskComposer', { formId: id })),
    action('duplicate', Copy, go('FormBuilder', { copyOf: id })),
    archived && action('restore', ArchiveRestore, () => save.mutate({ id, status: 'draft' })),
    !archived && askingFirst('archive', Archive, () => save.mutate({ id, status: 'archived' })),
    !inUse && askingFirst('delete', Trash, () => remove.mutate(id, { onSuccess: onDeleted })),
  ];
}
