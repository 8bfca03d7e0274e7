import { useRoute, useNavigation } from '@react-navigation/native';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { QueryFallback } from '@/components/query/QueryFallback';
import { DetailScreen } from '@/components/screen/DetailScreen';
import { Screen } from '@/components/screen/Screen';
import { useOnline } from '@/hooks/useOnline';
import { useMembership, useUser } from '@/hooks/useSession';
import { isAllowed, routeNamed } from './registry';

const loaded = new Map();

export async function loadScreen({ name, load }) {
  loaded.set(name, (await load()).default);
}

/** React.lazy would remember a failed download for good. This tries again, by hand or once back online. */
function useScreenCode(definition) {
  const online = useOnline();
  const [error, setError] = useState(null);
  const [attempt, setAttempt] = useState(0);
  const Component = loaded.get(definition.name);

  useEffect(() => {
    if (!Component) loadScreen(definition).then(() => setAttempt(attempt + 1), setError);
  }, [Component, definition, online, attempt]);

  return { Component, error, refetch: () => setAttempt(attempt + 1) };
}

/** Loads and shows the present route's screen, if this person may open it. */
export function RouteScreen() {
  const { t } = useTranslation();
  const route = useRoute();
  const navigation = useNavigation();
  const definition = routeNamed(route.name);
  const allowed = isAllowed(definition, useMembership(), useUser());
  const code = useScreenCode(definition);

  if (!allowed) {
    return (
      <DetailScreen>
        <EmptyState icon={ShieldOff} tone="muted" message={t('notAllowed')} />
      </DetailScreen>
    );
  }
  // The key gives each item a screen of its own, so that nothing typed for one shows under another.
  if (code.Component) return <code.Component key={route.params?.id} route={route} navigation={navigation} />;
  if (definition.sheet && !code.error) return null;
  const Frame = definition.name === definition.tab ? Screen : DetailScreen;
  return (
    <Frame scroll>
      <QueryFallback query={code} />
    </Frame>
  );
}
