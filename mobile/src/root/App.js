import '@/i18n';

import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { Provider } from 'react-redux';

import { queryClient } from '@/api/cache/queryClient';
import { noticeGrownCounts } from '@/api/notifications/unread';
import { restoreSession } from '@/api/session';
import { KitProvider } from '@/components/KitProvider';
import { reportError, startCrashReports } from '@/platform/crashReports';
import { defineBackgroundRefresh } from '@/platform/push/backgroundRefresh';
import { store } from '@/redux/store';

import { ErrorBoundary } from './ErrorBoundary';
import { Root } from './Root';

SplashScreen.preventAutoHideAsync();
startCrashReports();
defineBackgroundRefresh(noticeGrownCounts);

export default function App() {
  const [isRestored, setRestored] = useState(false);

  useEffect(() => {
    restoreSession()
      .catch(reportError)
      .then(() => setRestored(true));
  }, []);

  return (
    <Provider store={store}>
      <QueryClientProvider client={queryClient}>
        <KitProvider>
          <ErrorBoundary>{isRestored && <Root />}</ErrorBoundary>
        </KitProvider>
      </QueryClientProvider>
    </Provider>
  );
}
