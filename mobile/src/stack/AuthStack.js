import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSelector } from 'react-redux';

import { OrgPickerScreen } from '@/screens/auth/OrgPickerScreen';
import { RequestLinkScreen } from '@/screens/auth/RequestLinkScreen';
import { ServerScreen } from '@/screens/auth/ServerScreen';
import { SignInScreen } from '@/screens/auth/SignInScreen';

import { ROUTES } from './registry';
import { RouteScreen } from './RouteScreen';

const Stack = createNativeStackNavigator();

// Someone who belongs to no organization can still export or delete their data.
const privacyRoutes = ROUTES.filter(({ name }) => name.startsWith('Privacy'));

function screensFor({ user, serverUrl }) {
  if (user)
    return {
      OrgPicker: OrgPickerScreen,
      ...Object.fromEntries(privacyRoutes.map(({ name }) => [name, RouteScreen])),
    };
  if (!serverUrl) return { Server: ServerScreen };
  return { SignIn: SignInScreen, RequestLink: RequestLinkScreen, ChangeServer: ServerScreen };
}

/** Everything before an organization is active. */
export function AuthStack() {
  const screens = screensFor(useSelector((state) => state.session));
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {Object.entries(screens).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}
