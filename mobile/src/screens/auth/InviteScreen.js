import MailOpen from 'lucide-react-native/icons/mail-open';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { acceptInviteSchema, newAccountSchema } from '#domain/schemas/accounts.js';

import { acceptInvite, requestPasswordReset, useInvitePreview } from '@/api/auth';
import { showFailure } from '@/api/failures';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { QueryFallback } from '@/components/query/QueryFallback';
import { StatusPill } from '@/components/StatusPill';
import { Text } from '@/components/Text';
import { visitorLanguage } from '@/utils/visitorLanguage';

import { AccountPasswordField, NameField } from './components/accountFields';
import { LinkPage } from './components/LinkPage';
import { SubmitButton } from './components/SubmitButton';
import { useAccountForm } from './hooks/useAccountForm';

function ForgotPassword({ email }) {
  const { t } = useTranslation('auth');
  const [isSent, setSent] = useState(false);
  const request = () =>
    requestPasswordReset({ email }).then(
      () => setSent(true),
      (error) => showFailure(error, request),
    );
  if (isSent) return <Banner tone="success" message={t('invite.resetSent')} />;
  return (
    <Button
      variant="text"
      size="small"
      className="-my-3 self-end"
      label={t('signIn.forgot')}
      onPress={request}
    />
  );
}

function Invitation({ invite, link, onClose }) {
  const { t } = useTranslation('auth');
  const { orgName, role, email, displayName, language, hasAccount } = invite;
  // The page speaks as the mail did. A new account keeps that language, or the one that is chosen here.
  useEffect(() => visitorLanguage.set(language), [language]);
  const form = useAccountForm({
    schema: hasAccount ? acceptInviteSchema : newAccountSchema,
    defaultValues: { token: link.token, displayName: displayName ?? undefined },
    send: (details) => acceptInvite({ ...details, language: visitorLanguage.get() }).then(onClose),
  });

  return (
    <LinkPage
      link={link}
      onClose={onClose}
      isDead={form.isLinkDead}
      email={email}
      icon={MailOpen}
      title={t('invite.title', { orgName })}
    >
      <StatusPill
        tone="accent"
        className="-mt-3 self-center"
        label={t('invite.role', { role: t(`common:roles.${role}`) })}
      />
      <Text tone="muted" className="text-center">
        {t(hasAccount ? 'invite.existingAccount' : 'invite.newAccount', { email })}
      </Text>
      {!hasAccount && <NameField form={form} />}
      <AccountPasswordField form={form} isNew={!hasAccount} />
      {hasAccount && <ForgotPassword email={email} />}
      <SubmitButton form={form} label={t('invite.submit')} />
    </LinkPage>
  );
}

export function InviteScreen({ link, onClose }) {
  const { t } = useTranslation('auth');
  const preview = useInvitePreview(link.token);
  if (preview.data) return <Invitation invite={preview.data} link={link} onClose={onClose} />;
  return (
    <LinkPage
      link={link}
      onClose={onClose}
      isDead={preview.error?.retryable === false}
      icon={MailOpen}
      title={t('invite.loading')}
    >
      <QueryFallback query={preview} shimmerCount={1} />
    </LinkPage>
  );
}
