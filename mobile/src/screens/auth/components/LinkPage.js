import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useUser } from '@/hooks/useSession';
import { handOverToApp } from '@/platform/links';
import { linkForApp } from '@/utils/accountLinks';

import { AuthPage } from './AuthPage';

/** The page of a mailed link, with a way out of it. `email` is the account that it is for, where known. */
export function LinkPage({ link, onClose, isDead, email, children, ...page }) {
  const { t } = useTranslation('auth');
  const user = useUser();
  const leave = { label: user ? t('common:close') : t('backToSignIn'), onPress: onClose };

  if (isDead) {
    return (
      <AuthPage icon={Unlink} title={t('link.deadTitle')} subtitle={t('link.deadHint')}>
        <Button size="large" {...leave} />
      </AuthPage>
    );
  }
  return (
    <AuthPage {...page}>
      {user && user.email !== email && <Banner message={t('link.signedInAs', { name: user.displayName })} />}
      {children}
      {handOverToApp && (
        <Button
          variant="secondary"
          label={t('link.openInApp')}
          onPress={() => handOverToApp(linkForApp(link))}
        />
      )}
      <Button variant="text" {...leave} />
    </AuthPage>
  );
}
