import { useTranslation } from 'react-i18next';
import { POST_LIMITS } from '#domain/schemas/posts.js';
import { useEditComment } from '@/api/postComments';
import { EditTextSheet } from '@/components/EditTextSheet';
import { PartnersNotice } from './PartnersNotice';

export function CommentEditor({ post, comment, onClose }) {
  const { t } = useTranslation('timeline');
  const edit = useEditComment(post.id);
  return (
    <EditTextSheet
      title={t('editComment')}
      label={t('yourComment')}
      text={comment.text}
      maxLength={POST_LIMITS.comment}
      busy={edit.isPending}
      onSave={(text) => edit.mutate({ id: comment.id, text }, { onSuccess: onClose })}
      onClose={onClose}
    >
      <PartnersNotice post={post} />
    </EditTextSheet>
  );
}
