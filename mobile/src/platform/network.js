import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

let isConfigured = false;

/** Reports whether our own server can be reached. Left alone, NetInfo would ask Google instead. */
export function watchReachability(serverUrl, onChange) {
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
    reachabilityShouldRun: () => Boolean(serverUrl),
    // A store's own network may reach the server and not the internet.
    useNativeReachability: false,
  });
  isConfigured = true;
  const stopListening = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    const isReachable = isConnected !== false && (!serverUrl || isInternetReachable);
    // It is neither true nor false while a check is under way.
    if (typeof isReachable === 'boolean') onChange(isReachable);
  });
  // iOS tells an app in the background of no change, so it could come back believing itself offline.
  const appState = AppState.addEventListener('change', (state) => state === 'active' && NetInfo.refresh());
  return () => {
    stopListening();
    appState.remove();
  };
}

/** Checks now, instead of within the next minute. */
export function recheckReachability() {
  if (isConfigured) NetInfo.refresh();
}
