import ShieldQuestion from 'lucide-react-native/icons/shield-question-mark';
import { useTranslation } from 'react-i18next';

import { chooseServer } from '@/api/auth';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useUser } from '@/hooks/useSession';
import { useSignOut } from '@/hooks/useSignOut';
import { hostOf } from '@/utils/accountLinks';

import { AuthPage } from './components/AuthPage';

/** Asks before anything is sent to the server that a link names. */
export function OtherServerScreen({ link, presentServerUrl, onClose }) {
  const { t } = useTranslation('auth');
  const user = useUser();
  const signOut = useSignOut();

  async function connect() {
    if (!user || (await signOut())) chooseServer(link.serverUrl);
  }

  return (
    <AuthPage
      icon={ShieldQuestion}
      title={t('server.askTitle', { host: hostOf(link.serverUrl) })}
      subtitle={t('server.askMessage')}
    >
      {user && (
        <Banner tone="warning" message={t('server.askSignedIn', { host: hostOf(presentServerUrl) })} />
      )}
      <Button size="large" label={t('server.connect')} onPress={connect} />
      <Button variant="text" label={t('common:cancel')} onPress={onClose} />
    </AuthPage>
  );
}
