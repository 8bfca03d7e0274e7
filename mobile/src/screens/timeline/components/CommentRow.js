import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDeleteComment } from '@/api/postComments';
import { ActionMenu } from '@/components/ActionMenu';
import { Text } from '@/components/Text';
import { useUser } from '@/hooks/useSession';
import { confirm } from '@/utils/confirm';
import { Byline } from './Byline';

export function CommentRow({ comment, onEdit }) {
  const { t } = useTranslation('timeline');
  const isOwn = useUser().id === comment.authorId;
  const { mutate } = useDeleteComment(comment.postId);

  async function remove() {
    const question = {
      title: t('deleteCommentQuestion'),
      confirmLabel: t('common:delete'),
      destructive: true,
    };
    if (await confirm(question)) mutate(comment.id);
  }

  return (
    <View className="gap-1 px-4 py-1">
      <Byline of={comment} size={32}>
        <ActionMenu
          label={t('commentActions')}
          actions={[
            isOwn && { label: t('editComment'), icon: Pencil, onPress: () => onEdit(comment) },
            isOwn && { label: t('deleteComment'), icon: Trash, destructive: true, onPress: remove },
          ]}
        />
      </Byline>
      <View className="ps-11">
        <Text selectable>{comment.text}</Text>
      </View>
    </View>
  );
}
