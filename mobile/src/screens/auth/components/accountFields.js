import Mail from 'lucide-react-native/icons/mail';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { PASSWORD_LENGTH } from '#domain/schemas/accounts.js';

import { PasswordField } from '@/components/fields/PasswordField';
import { TextField } from '@/components/fields/TextField';

const boundTo = (form, name) => ({ name, control: form.control, onSubmitEditing: form.submit });

export function EmailField({ form }) {
  const { t } = useTranslation('auth');
  return <TextField {...boundTo(form, 'email')} kind="email" icon={Mail} label={t('email')} />;
}

export function NameField({ form }) {
  const { t } = useTranslation('auth');
  return <TextField {...boundTo(form, 'displayName')} autoComplete="name" icon={User} label={t('name')} />;
}

export function AccountPasswordField({ form, isNew, label }) {
  const { t } = useTranslation('auth');
  return (
    <PasswordField
      {...boundTo(form, 'password')}
      isNew={isNew}
      label={label ?? t('password')}
      hint={isNew ? t('passwordHint', { min: PASSWORD_LENGTH.min }) : undefined}
      enterKeyHint="go"
    />
  );
}
