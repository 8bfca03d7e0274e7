import { useRoute, useNavigation } from '@react-navigation/native';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { QueryFallback } from '@/components/query/QueryFallback';
import { DetailScreen } from '@/components/screen/DetailScreen';
import { Screen } from '@/components/screen/Screen';
import { useLazyCode } from '@/hooks/useLazyCode';
import { useMembership, useUser } from '@/hooks/useSession';
import { createEmitter } from '@/utils/emitter';
import { isAllowed, routeNamed } from './registry';

export const screenShown = createEmitter();

/** Loads and shows the present route's screen, if this person may open it. */
export function RouteScreen() {
  const { t } = useTranslation();
  const route = useRoute();
  const navigation = useNavigation();
  const definition = routeNamed(route.name);
  const allowed = isAllowed(definition, useMembership(), useUser());
  const code = useLazyCode(definition.load);
  const Component = code.data?.default;

  useEffect(() => void (Component && screenShown.emit()), [Component]);

  if (!allowed) {
    return (
      <DetailScreen>
        <EmptyState icon={ShieldOff} tone="muted" message={t('notAllowed')} />
      </DetailScreen>
    );
  }
  // The key gives each item a screen of its own, so that nothing typed for one shows under another.
  if (Component) return <Component key={route.params?.id} route={route} navigation={navigation} />;
  if (definition.sheet && !code.error) return null;
  const Frame = definition.name === definition.tab ? Screen : DetailScreen;
  return (
    <Frame scroll>
      <QueryFallback query={code} />
    </Frame>
  );
}
