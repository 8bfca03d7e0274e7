import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EMPTY_AUDIENCE } from '#domain/audiences.js';
import { newDocumentSchema } from '#domain/schemas/documents.js';
import { useDocument, useSaveDocument } from '@/api/documents';
import { useUploading } from '@/api/files';
import { AudienceField } from '@/components/audience/AudienceField';
import { TextField } from '@/components/fields/TextField';
import { AttachmentsField } from '@/components/files/AttachmentsField';
import { ComposerScreen } from '@/components/screen/ComposerScreen';
import { QueryScreen } from '@/components/screen/QueryScreen';
import { useSubmit } from '@/hooks/useSubmit';
import { errorMessage, schemaResolver } from '@/i18n/validation';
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
  const { dirty, submit } = useSubmit(form, save, { label: t('common:save'), done: () => t('common:saved') });

  function suggestTitle([picked]) {
    form.clearErrors('fileUrl');
    if (picked && !form.getValues('title')) {
      form.setValue('title', picked.name.replace(/\.\w+$/, ''), { shouldValidate: true });
    }
  }

  return (
    <ComposerScreen
      title={t(id ? 'edit' : 'add')}
      dirty={dirty}
      submit={{ ...submit, busy: submit.busy || uploading }}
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
  return (
    <QueryScreen query={query} title={t('edit')}>
      {(document) => <Composer {...document} />}
    </QueryScreen>
  );
}
