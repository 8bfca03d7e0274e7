import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { postChangesSchema } from '#domain/schemas/posts.js';
import { useEditPost, usePost } from '@/api/posts';
import { useUploading } from '@/components/files/AttachmentsField';
import { hasContent, QueryFallback } from '@/components/query/QueryFallback';
import { ComposerScreen } from '@/components/screen/ComposerScreen';
import { DetailScreen } from '@/components/screen/DetailScreen';
import { useFinish } from '@/hooks/useDiscardGuard';
import { schemaResolver, showFieldErrors } from '@/i18n/validation';
import { ContentFields } from './components/ContentFields';
import { PartnersNotice } from './components/PartnersNotice';

function Editor({ post }) {
  const { t } = useTranslation('timeline');
  const form = useForm({
    defaultValues: { text: post.text, media: post.media },
    resolver: schemaResolver(postChangesSchema),
  });
  const edit = useEditPost(post.id);
  const uploading = useUploading();
  const finish = useFinish();
  const submit = form.handleSubmit((changes) =>
    edit.mutate(changes, { onSuccess: () => finish(), onError: (error) => showFieldErrors(form, error) }),
  );
  return (
    <ComposerScreen
      title={t('editPost')}
      dirty={form.formState.isDirty}
      notice={<PartnersNotice post={post} />}
      submit={{ label: t('common:save'), busy: edit.isPending || uploading, onPress: submit }}
    >
      <ContentFields control={form.control} isPoll={Boolean(post.poll)} />
    </ComposerScreen>
  );
}

export default function PostEditorScreen({ route }) {
  const { t } = useTranslation('timeline');
  const query = usePost(route.params.id);
  if (hasContent(query)) return <Editor post={query.data} />;
  return (
    <DetailScreen title={t('editPost')}>
      <QueryFallback query={query} shimmerCount={1} />
    </DetailScreen>
  );
}
