import Pin from 'lucide-react-native/icons/pin';
import Signature from 'lucide-react-native/icons/signature';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '#domain/limits.js';
import { Card } from '@/components/Card';
import { DateField } from '@/components/fields/DateField';
import { LanguageField } from '@/components/fields/LanguageField';
import { SwitchField } from '@/components/fields/SwitchField';
import { TextField } from '@/components/fields/TextField';
import { AttachmentsField } from '@/components/files/AttachmentsField';
import { MarkdownField, typingIn } from './MarkdownField';

// The parts of an article that do not depend on whom it is for, over a form with the values of articleValues.js.

export function ContentFields({ control, images }) {
  const { t } = useTranslation('news');
  const language = useWatch({ control, name: 'language' });
  return (
    <>
      <TextField
        wraps
        control={control}
        name="title"
        label={t('field.title')}
        maxLength={LIMITS.title}
        style={typingIn(language)}
      />
      <MarkdownField
        control={control}
        name="body"
        label={t('field.body')}
        language={language}
        images={images}
      />
      <LanguageField control={control} name="language" label={t('translations:original')} />
      <AttachmentsField control={control} name="cover" label={t('field.cover')} max={1} photosOnly />
      <AttachmentsField control={control} name="attachments" />
    </>
  );
}

export function PublishingFields({ control, schedulable }) {
  const { t } = useTranslation('news');
  return (
    <Card>
      <SwitchField control={control} name="pinned" icon={Pin} label={t('action.pin')} />
      <SwitchField
        control={control}
        name="requiresAck"
        icon={Signature}
        label={t('field.requiresAck')}
        hint={t('field.requiresAckHint')}
      />
      {schedulable && (
        <DateField
          control={control}
          name="publishAt"
          mode="instant"
          clearable
          label={t('field.publishAt')}
          hint={t('field.publishAtHint')}
        />
      )}
    </Card>
  );
}
