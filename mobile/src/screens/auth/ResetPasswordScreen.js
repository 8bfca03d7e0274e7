import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { resetPasswordSchema } from '#domain/schemas/accounts.js';

import { resetPassword } from '@/api/auth';

import { AccountPasswordField } from './components/accountFields';
import { LinkPage } from './components/LinkPage';
import { SubmitButton } from './components/SubmitButton';
import { useAccountForm } from './hooks/useAccountForm';

export function ResetPasswordScreen({ link, onClose }) {
  const { t } = useTranslation('auth');
  const form = useAccountForm({
    schema: resetPasswordSchema,
    defaultValues: { token: link.token },
    send: (details) => resetPassword(details).then(onClose),
  });
  return (
    <LinkPage
      link={link}
      onClose={onClose}
      isDead={form.isLinkDead}
      icon={KeyRound}
      title={t('reset.title')}
      subtitle={t('reset.subtitle')}
    >
      <AccountPasswordField form={form} isNew label={t('newPassword')} />
      <SubmitButton form={form} label={t('reset.submit')} />
    </LinkPage>
  );
}
