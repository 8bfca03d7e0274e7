import i18next from 'i18next';

import { reportError } from '@/platform/crashReports';
import { showToast } from '@/utils/toast';

import { ApiError } from './errors';

/** The words for any error. One that did not come from a request is a bug, and is reported. */
export function reasonOf(error) {
  if (error instanceof ApiError) return error.message;
  reportError(error);
  return i18next.t('offline:unexpected');
}

/** A toast with the reason, which offers `retry` when trying again could help. */
export function showFailure(error, retry) {
  const action = error.retryable && retry ? { label: i18next.t('common:retry'), onPress: retry } : undefined;
  showToast({ message: reasonOf(error), tone: 'danger', action });
}
