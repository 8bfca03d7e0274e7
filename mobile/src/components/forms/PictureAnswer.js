import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { Field } from '../fields/Field';
import { AttachmentList } from '../files/AttachmentList';
import { SourceButtons } from '../files/SourceButtons';

/** A photo or signature once there is one, and until then the `sources` to get it from. */
export function PictureAnswer({ value, onChange, sources, error, inputRef, disabled }) {
  const { t } = useTranslation();
  const remove = { label: t('remove'), icon: Trash, onPress: () => onChange(null) };
  return (
    <Field error={error}>
      {value && <AttachmentList attachments={[value]} />}
      {!disabled && <SourceButtons sources={value ? [remove] : sources} firstRef={inputRef} />}
    </Field>
  );
}
