import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useMemo } from 'react';
import { MenuContext } from '@/context/MenuContext';
import { useMembership, useUser } from '@/hooks/useSession';
import { useWide } from '@/hooks/useWide';
import { prefetchScreens } from './prefetch';
import { isAllowed, ROUTES, TABS } from './registry';
import { tabRouter } from './routers';
import { screenShown } from './RouteScreen';
import { TabBar } from './TabBar';
import { TabStack } from './TabStack';

const Tabs = createBottomTabNavigator();

screenShown.subscribe(prefetchScreens);

export default function SignedInStack() {
  const wide = useWide();
  const membership = useMembership();
  const user = useUser();
  const menu = useMemo(
    () => ROUTES.filter((route) => route.menu && isAllowed(route, membership, user)),
    [membership, user],
  );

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
