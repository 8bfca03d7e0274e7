import { scrubEvent } from '@/utils/scrubEvent';

let sentry = null;

/** Without a DSN, Sentry's code is never loaded and nothing is sent. */
export async function startCrashReports() {
  const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
  if (!dsn) return;
  sentry = await import('@sentry/react-native');
  sentry.init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs hold addresses and the labels of what was tapped.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    // Native crash reports would bypass beforeSend.
    enableNative: false,
    beforeSend: scrubEvent,
  });
}

export const reportError = (error) => sentry?.captureException(error);

/** `route` is a path with its ids taken out. */
export const reportFailedRequest = ({ method, route, status, code }) =>
  sentry?.captureMessage('Request failed', {
    tags: { method, route, status, code },
    fingerprint: [method, route, String(status)],
  });
