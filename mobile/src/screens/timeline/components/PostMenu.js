import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '@/components/ActionMenu';
import { useConfirmedDelete } from '../hooks/useConfirmedDelete';

export function PostMenu({ post, onDeleted }) {
  const { t } = useTranslation('timeline');
  const navigation = useNavigation();
  const remove = useConfirmedDelete(onDeleted);
  const edit = () => navigation.navigate('PostEditor', { id: post.id });
  return (
    <ActionMenu
      label={t('postActions')}
      actions={[
        post.canEdit && { label: t('editPost'), icon: Pencil, onPress: edit },
        post.canDelete && {
          label: t('deletePost'),
          icon: Trash,
          destructive: true,
          onPress: () => remove(post),
        },
      ]}
    />
  );
}
