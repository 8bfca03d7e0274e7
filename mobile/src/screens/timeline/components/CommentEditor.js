import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { commentChangesSchema } from '#domain/schemas/posts.js';
import { useEditComment } from '@/api/postComments';
import { Button } from '@/components/Button';
import { TextField } from '@/components/fields/TextField';
import { Sheet } from '@/components/Sheet';
import { schemaResolver } from '@/i18n/validation';
import { PartnersNotice } from './PartnersNotice';

export function CommentEditor({ post, comment, onClose }) {
  const { t } = useTranslation('timeline');
  const edit = useEditComment(post.id);
  const { control, handleSubmit } = useForm({
    defaultValues: { text: comment.text },
    resolver: schemaResolver(commentChangesSchema),
  });
  const save = handleSubmit(({ text }) => edit.mutate({ id: comment.id, text }, { onSuccess: onClose }));
  return (
    <Sheet visible title={t('editComment')} onClose={onClose}>
      <TextField control={control} name="text" label={t('yourComment')} hideLabel multiline autoFocus />
      <PartnersNotice post={post} />
      <Button label={t('common:save')} busy={edit.isPending} onPress={save} />
    </Sheet>
  );
}
