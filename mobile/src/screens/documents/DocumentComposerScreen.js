import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EMPTY_AUDIENCE } from '#domain/audiences.js';
import { newDocumentSchema } from '#domain/schemas/documents.js';
import { useDocument, useSaveDocument } from '@/api/documents';
import { useUploading } from '@/api/files';
import { AudienceField } from '@/components/audience/AudienceField';
import { TextField } from '@/components/fields/TextField';
import { AttachmentsField } from '@/components/files/AttachmentsField';
import { hasContent, QueryFallback } from '@/components/query/QueryFallback';
import { ComposerScreen } from '@/components/screen/ComposerScreen';
import { DetailScreen } from '@/components/screen/DetailScreen';
import { useFinish } from '@/hooks/useDiscardGuard';
import { errorMessage, schemaResolver, showFieldErrors } from '@/i18n/validation';
import { FolderField } from './components/FolderField';

const resolver = schemaResolver(newDocumentSchema, ({ files, ...fields }) => ({
  ...fields,
  fileUrl: files[0]?.url,
}));

function Composer({ id, title = '', folder = '', file, audience = EMPTY_AUDIENCE }) {
  const { t } = useTranslation('documents');
  const form = useForm({ resolver, defaultValues: { title, folder, audience, files: file ? [file] : [] } });
  const { control, formState } = form;
  const hasFile = useWatch({ control, name: 'files' }).length > 0;
  const save = useSaveDocument(id);
  const uploading = useUploading();
  const finish = useFinish();

  function suggestTitle([picked]) {
    form.clearErrors('fileUrl');
    if (picked && !form.getValues('title')) {
      form.setValue('title', picked.name.replace(/\.\w+$/, ''), { shouldValidate: true });
    }
  }

  const submit = form.handleSubmit((fields) =>
    save.mutate(fields, {
      onSuccess: (saved) => (id ? finish() : finish('Document', { id: saved.id })),
      onError: (error) => showFieldErrors(form, error),
    }),
  );

  return (
    <ComposerScreen
      title={t(id ? 'edit' : 'add')}
      dirty={formState.isDirty}
      submit={{ label: t('common:save'), busy: save.isPending || uploading, onPress: submit }}
    >
      <AttachmentsField
        control={control}
        name="files"
        label={t('file')}
        hint={id && hasFile ? t('replaceHint') : undefined}
        error={errorMessage(formState.errors.fileUrl)}
        max={1}
        documentsOnly
        onChange={suggestTitle}
      />
      <TextField control={control} name="title" label={t('titleLabel')} />
      <FolderField control={control} name="folder" />
      <AudienceField control={control} name="audience" />
    </ComposerScreen>
  );
}

/** Edits the document with an `id`, or adds one to `folder`. */
export default function DocumentComposerScreen({ route: { params: { id, folder } = {} } }) {
  const { t } = useTranslation('documents');
  const query = useDocument(id);
  if (!id) return <Composer folder={folder} />;
  if (hasContent(query)) return <Composer {...query.data} />;
  return (
    <DetailScreen title={t('edit')}>
      <QueryFallback query={query} shimmerCount={1} />
    </DetailScreen>
  );
}
