import { reportError } from './crashReports';

/** Stores the app's own files for a start without a connection. Browsers allow it over HTTPS and on localhost. */
export function keepAppFiles() {
  performance.mark('screens prefetched');
  if (!__DEV__) navigator.serviceWorker?.register('/service-worker.js').catch(reportError);
}
