import { NavigationContext, NavigationRouteContext, useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '@/components/EmptyState';
import { OpenItemContext } from '@/context/OpenItemContext';
import { useWide } from '@/hooks/useWide';
import { layout } from '@/theme/tokens';
import { pageOf, routeNamed, TABS } from './registry';
import { stackRouter } from './routers';
import { RouteScreen } from './RouteScreen';

const Stack = createNativeStackNavigator();

const SHEET_OPTIONS = {
  presentation: 'containedTransparentModal',
  animation: 'none',
  contentStyle: { backgroundColor: 'transparent' },
};

/** At a desk, draws the stack's first screen in a pane beside the stack. */
function Panes({ state, descriptors, children }) {
  const wide = useWide();
  const focused = useIsFocused();
  const list = descriptors[state.routes[0].key];
  const page = routeNamed(pageOf(state).name);
  return (
    // On the web the other tabs lie beneath this one, where the keyboard would still reach them.
    <View className={clsx('flex-1 flex-row', !focused && 'web:invisible')}>
      {wide && (
        <View
          style={{ width: layout.listPane }}
          className={clsx('border-e border-line', (page.composer || page.wide) && 'hidden')}
        >
          <NavigationContext value={list.navigation}>
            <NavigationRouteContext value={list.route}>
              <OpenItemContext value={state.routes[1]?.params?.id}>
                <RouteScreen />
              </OpenItemContext>
            </NavigationRouteContext>
          </NavigationContext>
        </View>
      )}
      <View className="flex-1">{children}</View>
    </View>
  );
}

function StackScreen({ route }) {
  const { t } = useTranslation();
  const wide = useWide();
  const insets = useSafeAreaInsets();
  const { composer, hideTabs } = routeNamed(route.name);
  const tab = TABS.find(({ root }) => root === route.name);
  if (wide && tab) return <EmptyState icon={tab.icon} tone="muted" message={t('chooseItem')} />;
  // Where the tab bar shows, it is what keeps clear of the home bar.
  return (
    <SafeAreaInsetsContext value={wide || composer || hideTabs ? insets : { ...insets, bottom: 0 }}>
      <RouteScreen />
    </SafeAreaInsetsContext>
  );
}

export function TabStack({ route }) {
  const { t } = useTranslation();
  const tab = TABS.find(({ name }) => name === route.name);
  return (
    <Stack.Navigator
      initialRouteName={tab.root}
      UNSTABLE_router={stackRouter}
      layout={(props) => <Panes {...props} />}
      screenOptions={{ headerShown: false, title: t(`tabs.${tab.root}`) }}
    >
      {tab.routes.map(({ name, sheet }) => (
        <Stack.Screen
          key={name}
          name={name}
          component={StackScreen}
          options={sheet ? SHEET_OPTIONS : undefined}
        />
      ))}
    </Stack.Navigator>
  );
}
