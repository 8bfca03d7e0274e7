import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useDeleteDocument } from '@/api/documents';
import { ActionMenu } from '@/components/ActionMenu';
import { confirm } from '@/utils/confirm';

/** An admin's actions on the open document. */
export function DocumentMenu({ document: { id, title }, download }) {
  const { t } = useTranslation('documents');
  const navigation = useNavigation();
  const { mutate } = useDeleteDocument();

  async function remove() {
    const question = {
      title: t('deleteQuestion', { title }),
      message: t('deleteMessage'),
      confirmLabel: t('common:delete'),
      destructive: true,
    };
    if (!(await confirm(question))) return;
    mutate(id);
    navigation.goBack();
  }

  return (
    <ActionMenu
      title={title}
      actions={[
        download,
        { label: t('edit'), icon: Pencil, onPress: () => navigation.navigate('DocumentComposer', { id }) },
        { label: t('delete'), icon: Trash, destructive: true, onPress: remove },
      ]}
    />
  );
}
