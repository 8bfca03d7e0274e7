import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { changePasswordSchema, PASSWORD_LENGTH } from '#domain/schemas/accounts.js';
import { useChangePassword } from '@/api/profile';
import { Banner } from '@/components/Banner';
import { PasswordField } from '@/components/fields/PasswordField';
import { ComposerScreen } from '@/components/screen/ComposerScreen';
import { useUser } from '@/hooks/useSession';
import { useSubmit } from '@/hooks/useSubmit';
import { schemaResolver } from '@/i18n/validation';

export default function PasswordScreen() {
  const { t } = useTranslation('more');
  const { email } = useUser();
  const form = useForm({
    resolver: schemaResolver(changePasswordSchema),
    defaultValues: { currentPassword: '', password: '' },
  });
  const saving = useSubmit(form, useChangePassword(), {
    label: t('common:save'),
    done: () => t('password.changed'),
  });
  return (
    <ComposerScreen title={t('password.title')} subtitle={email} {...saving}>
      <PasswordField control={form.control} name="currentPassword" label={t('password.current')} />
      <PasswordField
        isNew
        control={form.control}
        name="password"
        label={t('password.new')}
        hint={t('validation:minLength', { min: PASSWORD_LENGTH.min })}
      />
      <Banner message={t('password.notice')} />
    </ComposerScreen>
  );
}
