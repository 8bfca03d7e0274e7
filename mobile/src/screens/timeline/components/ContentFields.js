import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/fields/TextField';
import { AttachmentsField } from '@/components/files/AttachmentsField';
import { hasKeyboard } from '@/platform/keyboard';

/** A post's text and files. `children` stand between them. */
export function ContentFields({ control, isPoll, children }) {
  const { t } = useTranslation('timeline');
  return (
    <>
      <TextField
        control={control}
        name="text"
        multiline
        autoFocus={hasKeyboard()}
        inputClassName={isPoll ? 'web:[field-sizing:content]' : undefined}
        label={t(isPoll ? 'poll.question' : 'text')}
        placeholder={t(isPoll ? 'poll.questionHint' : 'textHint')}
      />
      {children}
      <AttachmentsField control={control} name="media" />
    </>
  );
}
