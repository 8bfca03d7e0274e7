import Globe from 'lucide-react-native/icons/globe';
import Server from 'lucide-react-native/icons/server';
import { useTranslation } from 'react-i18next';

import { chooseServer, isCrewlineServer } from '@/api/auth';
import { ApiError } from '@/api/errors';
import { Button } from '@/components/Button';
import { TextField } from '@/components/fields/TextField';
import { parseServerAddress } from '@/utils/accountLinks';

import { AuthPage } from './components/AuthPage';
import { SubmitButton } from './components/SubmitButton';
import { useAccountForm } from './hooks/useAccountForm';

const addressProblem = (message) => new ApiError({ message, details: { fields: { address: message } } });

/** On a phone, where the organization's own server is. */
export function ServerScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const form = useAccountForm({
    async send({ address }) {
      const serverUrl = parseServerAddress(address);
      if (!serverUrl) throw addressProblem(t('server.invalid'));
      if (!(await isCrewlineServer(serverUrl))) throw addressProblem(t('server.notFound'));
      if (navigation.canGoBack()) navigation.goBack();
      chooseServer(serverUrl);
    },
  });

  return (
    <AuthPage icon={Server} title={t('server.title')} subtitle={t('server.subtitle')}>
      <TextField
        control={form.control}
        name="address"
        kind="url"
        icon={Globe}
        label={t('server.address')}
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={t('continue')} />
      {navigation.canGoBack() && (
        <Button variant="text" label={t('backToSignIn')} onPress={() => navigation.goBack()} />
      )}
    </AuthPage>
  );
}
