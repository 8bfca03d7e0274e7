import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/fields/TextField';
import { AttachmentsField } from '@/components/files/AttachmentsField';

/** A post's text and files. `children` stand between them. */
export function ContentFields({ control, isPoll, children }) {
  const { t } = useTranslation('timeline');
  return (
    <>
      <TextField
        control={control}
        name="text"
        multiline
        label={t(isPoll ? 'poll.question' : 'text')}
        placeholder={t(isPoll ? 'poll.questionHint' : 'textHint')}
      />
      {children}
      <AttachmentsField control={control} name="media" />
    </>
  );
}
