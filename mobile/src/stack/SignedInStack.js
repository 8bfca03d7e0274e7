import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect, useMemo } from 'react';
import { MenuContext } from '@/context/MenuContext';
import { useMembership, useUser } from '@/hooks/useSession';
import { useWide } from '@/hooks/useWide';
import { isAllowed, ROUTES, TABS } from './registry';
import { tabRouter } from './routers';
import { loadScreen } from './RouteScreen';
import { TabBar } from './TabBar';
import { TabStack } from './TabStack';

const Tabs = createBottomTabNavigator();

const neededOffline = (route) => route.offline || route.sheet || route.name === route.tab;

export default function SignedInStack() {
  const wide = useWide();
  const membership = useMembership();
  const user = useUser();
  const menu = useMemo(
    () => ROUTES.filter((route) => route.menu && isAllowed(route, membership, user)),
    [membership, user],
  );

  // A browser cannot fetch a screen's code once it is offline. One that fails here is tried again when opened.
  useEffect(() => void Promise.allSettled(ROUTES.filter(neededOffline).map(loadScreen)), []);

  return (
    <MenuContext value={menu}>
      <Tabs.Navigator
        backBehavior="history"
        UNSTABLE_router={tabRouter}
        tabBar={(props) => <TabBar {...props} rail={wide} />}
        screenOptions={{ headerShown: false, tabBarPosition: wide ? 'left' : 'bottom' }}
      >
        {TABS.map(({ name }) => (
          <Tabs.Screen key={name} name={name} component={TabStack} />
        ))}
      </Tabs.Navigator>
    </MenuContext>
  );
}
