import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { useUser } from '@/hooks/useSession';
import { AccountLinkScreen } from '@/stack/signedOutScreens';

import { Navigation } from './Navigation';
import { SignedInServices } from './SignedInServices';
import { useAccountLink } from './useAccountLink';
import { useConnectivity } from './useConnectivity';
import { useInterfaceLanguage } from './useInterfaceLanguage';

export function Root() {
  const user = useUser();
  const [link, closeLink] = useAccountLink();
  const isReady = useInterfaceLanguage() && link !== undefined;
  useConnectivity();

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return (
    <>
      {user && <SignedInServices key={user.id} />}
      {isReady && (link ? <AccountLinkScreen link={link} onClose={closeLink} /> : <Navigation />)}
    </>
  );
}
