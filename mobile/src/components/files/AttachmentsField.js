import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '#domain/limits.js';
import { Field, splitFieldProps } from '../fields/Field';
import { formField } from '../fields/formField';
import { IconButton } from '../IconButton';
import { ProgressBar } from '../progress/ProgressBar';
import { Text } from '../Text';
import { FileRow } from './FileRow';
import { SourceButtons } from './SourceButtons';
import { usePickFile } from './usePickFile';
import { useUploads } from './useUploads';

function RemoveButton({ file, onPress }) {
  const { t } = useTranslation();
  return <IconButton icon={X} tone="muted" label={t('removeNamed', { name: file.name })} onPress={onPress} />;
}

function PendingRow({ file, progress, error, retryable, uploads }) {
  const { t } = useTranslation('files');
  const detail = error ? (
    <Text variant="secondary" tone="danger" role="alert">
      {t('notAttached', { reason: error })}
    </Text>
  ) : (
    <ProgressBar value={progress} label={t('uploading', { name: file.name })} />
  );
  return (
    <FileRow file={file} detail={detail}>
      {retryable && (
        <IconButton icon={RotateCw} label={t('common:retry')} onPress={() => uploads.retry(file)} />
      )}
      <RemoveButton file={file} onPress={() => uploads.remove(file)} />
    </FileRow>
  );
}

/** The value is an array of attachments. A picked file is uploaded at once, and joins the value when it is up. */
export const AttachmentsField = formField(function AttachmentsField(props) {
  const { t } = useTranslation('files');
  const [field, { value, onChange, inputRef, max = LIMITS.attachments, photosOnly, documentsOnly }] =
    splitFieldProps(props);
  const attachments = value ?? [];
  // An upload ends long after the render in which it began.
  const append = useRef();
  useEffect(() => {
    append.current = (attachment) => onChange([...attachments, attachment]);
  });
  const uploads = useUploads((attachment) => append.current(attachment));
  const room = max - attachments.length - uploads.pending.length;
  const { camera, photos, documents } = usePickFile({ limit: room, onPicked: uploads.add });
  const sources = documentsOnly ? [documents] : [camera, photos, !photosOnly && documents];

  return (
    <Field {...field} label={field.label ?? t('attachments')}>
      {attachments.map((file) => (
        <FileRow key={file.url} file={file}>
          <RemoveButton file={file} onPress={() => onChange(attachments.filter((other) => other !== file))} />
        </FileRow>
      ))}
      {uploads.pending.map((entry) => (
        <PendingRow key={entry.file.uri} {...entry} uploads={uploads} />
      ))}
      {room > 0 && <SourceButtons sources={sources} firstRef={inputRef} />}
    </Field>
  );
});
