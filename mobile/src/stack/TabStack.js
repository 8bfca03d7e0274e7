import { NavigationContext, NavigationRouteContext, useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '@/components/EmptyState';
import { OpenItemContext } from '@/context/OpenItemContext';
import { useWide } from '@/hooks/useWide';
import { takeFocus, useFocusReturn } from '@/platform/keyboard';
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

// It keeps its size, without which a list would mount all its rows.
const SET_ASIDE = 'native:hidden web:invisible web:absolute web:inset-y-0';

// A feed is read as it is, so at a desk it keeps the whole page.
const useListBeside = (root) => useWide() && root !== 'Timeline';

/** At a desk, draws the stack's first screen in a pane beside the stack. */
function Panes({ state, descriptors, children }) {
  const [root, opened] = state.routes;
  const isBeside = useListBeside(root.name);
  const focused = useIsFocused();
  const list = descriptors[root.key];
  const page = routeNamed(pageOf(state).name);
  return (
    // On the web the other tabs lie beneath this one, where the keyboard would still reach them.
    <View role="main" className={clsx('flex-1 flex-row', !focused && 'web:invisible')}>
      {isBeside && (
        <View
          style={{ width: layout.listPane }}
          className={clsx('border-e border-line', (page.composer || page.wide) && SET_ASIDE)}
        >
          <NavigationContext value={list.navigation}>
            <NavigationRouteContext value={list.route}>
              <OpenItemContext value={opened?.params?.id ?? opened?.name}>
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

/** Takes the keyboard's focus, and gives it back on closing. */
function OpenedPage({ children }) {
  useFocusReturn();
  return (
    <View ref={takeFocus} tabIndex={-1} className="flex-1 web:outline-none">
      {children}
    </View>
  );
}

function StackScreen({ route }) {
  const { t } = useTranslation();
  const wide = useWide();
  const insets = useSafeAreaInsets();
  const { composer, hideTabs, sheet } = routeNamed(route.name);
  const tab = TABS.find(({ root }) => root === route.name);
  const isBeside = useListBeside(route.name);
  if (isBeside && tab) return <EmptyState icon={tab.icon} tone="muted" message={t('chooseItem')} />;
  // Where the tab bar shows, it is what keeps clear of the home bar.
  return (
    <SafeAreaInsetsContext value={wide || composer || hideTabs ? insets : { ...insets, bottom: 0 }}>
      {tab || sheet ? (
        <RouteScreen />
      ) : (
        <OpenedPage>
          <RouteScreen />
        </OpenedPage>
      )}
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
