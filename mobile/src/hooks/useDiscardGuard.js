import { CommonActions, StackActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import i18next from 'i18next';
import { useEffect } from 'react';
import { askBeforeUnload } from '@/platform/unload';
import { confirm } from '@/utils/confirm';

export const confirmDiscard = () =>
  confirm({
    title: i18next.t('discard.title'),
    message: i18next.t('discard.message'),
    confirmLabel: i18next.t('discard.confirm'),
    cancelLabel: i18next.t('discard.cancel'),
    destructive: true,
  });

/** While `dirty`, leaving the screen asks first. */
export function useDiscardGuard(dirty) {
  const navigation = useNavigation();

  useEffect(() => (dirty ? askBeforeUnload() : undefined), [dirty]);

  usePreventRemove(dirty, async ({ data: { action } }) => {
    if (action.finished || (await confirmDiscard())) navigation.dispatch(action);
  });
}

/** Leaves after a save, without that question: `finish()` goes back, `finish('Task', { id })` goes on. */
export function useFinish() {
  const navigation = useNavigation();
  return (name, params) =>
    navigation.dispatch({
      ...(name ? StackActions.replace(name, params) : CommonActions.goBack()),
      finished: true,
    });
}
