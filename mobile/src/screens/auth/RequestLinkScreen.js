import KeyRound from 'lucide-react-native/icons/key-round';
import MailCheck from 'lucide-react-native/icons/mail-check';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { linkRequestSchema } from '#domain/schemas/accounts.js';

import { requestMagicLink, requestPasswordReset } from '@/api/auth';
import { Button } from '@/components/Button';

import { EmailField } from './components/accountFields';
import { AuthPage } from './components/AuthPage';
import { SubmitButton } from './components/SubmitButton';
import { useAccountForm } from './hooks/useAccountForm';

const PURPOSES = {
  magicLink: { icon: Send, request: requestMagicLink },
  forgot: { icon: KeyRound, request: requestPasswordReset },
};

/** Asks for a mail with a link that signs in, or one that resets the password. */
export function RequestLinkScreen({ route, navigation }) {
  const { t } = useTranslation('auth');
  const { purpose, email } = route.params;
  const { icon, request } = PURPOSES[purpose];
  const [sentTo, setSentTo] = useState(null);
  const form = useAccountForm({
    schema: linkRequestSchema,
    defaultValues: { email },
    send: (address) => request(address).then(() => setSentTo(address.email)),
  });
  const back = <Button variant="text" label={t('backToSignIn')} onPress={() => navigation.goBack()} />;

  if (sentTo) {
    return (
      <AuthPage icon={MailCheck} title={t('sent.title')} subtitle={t('sent.subtitle', { email: sentTo })}>
        <Button variant="secondary" label={t('sent.again')} onPress={() => setSentTo(null)} />
        {back}
      </AuthPage>
    );
  }
  return (
    <AuthPage icon={icon} title={t(`${purpose}.title`)} subtitle={t(`${purpose}.subtitle`)}>
      <EmailField form={form} />
      <SubmitButton form={form} label={t(`${purpose}.submit`)} />
      {back}
    </AuthPage>
  );
}
