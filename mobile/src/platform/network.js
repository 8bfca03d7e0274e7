import NetInfo from '@react-native-community/netinfo';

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
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    onChange(isConnected !== false && (!serverUrl || isInternetReachable !== false)),
  );
}
