import { useTranslation } from 'react-i18next';

import { countUnsent, signOut } from '@/api/session';
import { confirm } from '@/utils/confirm';

/** Signs out, after a warning if that would delete something unsent. Resolves to whether it did. */
export function useSignOut() {
  const { t } = useTranslation('auth');
  return async () => {
    const count = countUnsent();
    const isAgreed =
      count === 0 ||
      (await confirm({
        title: t('unsent.title'),
        message: t('unsent.message', { count }),
        confirmLabel: t('unsent.confirm'),
        cancelLabel: t('unsent.cancel'),
        destructive: true,
      }));
    if (isAgreed) await signOut();
    return isAgreed;
  };
}
