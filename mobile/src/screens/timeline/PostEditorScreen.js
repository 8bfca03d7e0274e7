import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { postChangesSchema } from '#domain/schemas/posts.js';
import { useUploading } from '@/api/files';
import { useEditPost, usePost } from '@/api/posts';
import { ComposerScreen } from '@/components/screen/ComposerScreen';
import { QueryScreen } from '@/components/screen/QueryScreen';
import { useSubmit } from '@/hooks/useSubmit';
import { schemaResolver } from '@/i18n/validation';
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
  const { dirty, submit } = useSubmit(form, edit, { label: t('common:save'), done: () => t('common:saved') });
  return (
    <ComposerScreen
      title={t('editPost')}
      dirty={dirty}
      notice={<PartnersNotice post={post} />}
      submit={{ ...submit, busy: submit.busy || uploading }}
    >
      <ContentFields control={form.control} isPoll={Boolean(post.poll)} />
    </ComposerScreen>
  );
}

export default function PostEditorScreen({ route }) {
  const { t } = useTranslation('timeline');
  const query = usePost(route.params.id);
  return (
    <QueryScreen query={query} title={t('editPost')}>
      {(post) => <Editor post={post} />}
    </QueryScreen>
  );
}
