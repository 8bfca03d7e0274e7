import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { signInSchema } from '#domain/schemas/accounts.js';
import { useSelector } from 'react-redux';

import { signIn } from '@/api/auth';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { OfflineBanner } from '@/components/OfflineBanner';
import { CAN_CHOOSE_SERVER } from '@/platform/defaultServer';
import { hostOf } from '@/utils/accountLinks';

import { AccountPasswordField, EmailField } from './components/accountFields';
import { AuthPage } from './components/AuthPage';
import { SubmitButton } from './components/SubmitButton';
import { useAccountForm } from './hooks/useAccountForm';

export function SignInScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const { serverUrl, endedBecause } = useSelector((state) => state.session);
  const form = useAccountForm({ schema: signInSchema, send: signIn });
  const askForLink = (purpose) =>
    navigation.navigate('RequestLink', { purpose, email: form.getValues('email') });

  return (
    <AuthPage title={t('signIn.title')} subtitle={t('signIn.subtitle')}>
      <OfflineBanner />
      {endedBecause ? <Banner tone="warning" message={endedBecause} /> : null}
      <EmailField form={form} />
      <AccountPasswordField form={form} />
      <Button
        variant="text"
        size="small"
        className="-my-3 self-end"
        label={t('signIn.forgot')}
        onPress={() => askForLink('forgot')}
      />
      <SubmitButton form={form} label={t('signIn.submit')} />
      <Button
        variant="secondary"
        icon={Send}
        label={t('signIn.magicLink')}
        onPress={() => askForLink('magicLink')}
      />
      {CAN_CHOOSE_SERVER && (
        <Button
          variant="text"
          size="small"
          label={t('server.change', { host: hostOf(serverUrl) })}
          onPress={() => navigation.navigate('ChangeServer')}
        />
      )}
    </AuthPage>
  );
}
