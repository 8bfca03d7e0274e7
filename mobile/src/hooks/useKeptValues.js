import { hashKey } from '@tanstack/react-query';
import i18next from 'i18next';
import { useEffect, useEffectEvent } from 'react';

import { showToast } from '@/utils/toast';

import { useDraft } from './useDraft';

/**
 * Keeps a composer's values on the device under `name` for as long as it is open, so that they are there again
 * after the app was killed. Leaving it, by saving or discarding, forgets them. Without a name nothing is kept.
 */
export function useKeptValues(form, name) {
  const draft = useDraft(name);

  const restore = useEffectEvent(() => {
    if (!draft.initial) return;
    form.reset(draft.initial, { keepDefaultValues: true });
    showToast({ message: i18next.t('offline:restored') });
  });
  const keep = useEffectEvent(() => {
    const values = form.getValues();
    draft.save(hashKey(values) === hashKey(form.formState.defaultValues) ? null : values);
  });

  useEffect(() => {
    if (!name) return undefined;
    restore();
    const unsubscribe = form.subscribe({ formState: { values: true }, callback: keep });
    return () => {
      unsubscribe();
      draft.clear();
    };
  }, [form, name, draft]);
}
