import { NavigationContainer } from '@react-navigation/native';

import { goToDestination } from '@/api/openItem';
import { useMembership, useUser } from '@/hooks/useSession';
import { useDirection } from '@/i18n/direction';
import { forgetAddress, startingUrl } from '@/platform/links';
import { navigationRef } from '@/platform/navigation';
import { currentSession, store } from '@/redux/store';
import { signedInScreens } from '@/stack/linking';
import SignedInStack from '@/stack/SignedInStack';
import { AuthStack } from '@/stack/signedOutScreens';
import { navigationTheme } from '@/theme';

// The tab's name and no more: a shared browser keeps titles in its history.
const documentTitle = { formatter: (options) => [options?.title, 'Crewline'].filter(Boolean).join(' · ') };

const linking = {
  prefixes: ['crewline://'],
  config: { screens: signedInScreens },
  getInitialURL: startingUrl,
};

// An address names an item of one organization, and must be gone before the next one's navigator reads it.
let shownOrgId = null;
store.subscribe(() => {
  const { activeOrgId } = currentSession();
  if (shownOrgId && shownOrgId !== activeOrgId) forgetAddress();
  shownOrgId = activeOrgId;
});

export function Navigation() {
  const user = useUser();
  const membership = useMembership();
  // The key leaves nothing of one organization, or one person, on screen for the next.
  const key = `${user?.id}/${membership?.orgId}`;
  const shared = { theme: navigationTheme, direction: useDirection(), documentTitle };

  // Without linking, the address of an item waits here until someone has signed in.
  if (!membership) {
    return (
      <NavigationContainer key={key} {...shared}>
        <AuthStack />
      </NavigationContainer>
    );
  }
  return (
    <NavigationContainer
      key={key}
      ref={navigationRef}
      linking={linking}
      onReady={goToDestination}
      {...shared}
    >
      <SignedInStack />
    </NavigationContainer>
  );
}
