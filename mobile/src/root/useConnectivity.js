import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useSelector } from 'react-redux';

import { saveCache } from '@/api/cache/persistence';
import { sendWaitingNow } from '@/api/outbox/runner';
import { reconnectSocket } from '@/api/socket';
import { revokeDroppedTokens } from '@/api/tokens';
import { reportError } from '@/platform/crashReports';
import { watchReachability } from '@/platform/network';

function resume() {
  reconnectSocket();
  sendWaitingNow();
  revokeDroppedTokens().catch(reportError);
}

/** Tells the cache, the socket and the outbox when the server or the app comes and goes. */
export function useConnectivity() {
  const serverUrl = useSelector((state) => state.session.serverUrl);

  useEffect(() => {
    const stopResuming = onlineManager.subscribe((online) => online && resume());
    const stopWatching = watchReachability(serverUrl, (online) => onlineManager.setOnline(online));
    const appState = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
      if (state === 'active') resume();
      else saveCache();
    });
    if (onlineManager.isOnline()) resume();
    return () => {
      stopResuming();
      stopWatching();
      appState.remove();
    };
  }, [serverUrl]);
}
