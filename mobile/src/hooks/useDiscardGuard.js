import { CommonActions, StackActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { askBeforeUnload } from '@/platform/unload';
import { confirm } from '@/utils/confirm';

/** While `dirty`, leaving the screen asks first. */
export function useDiscardGuard(dirty) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  useEffect(() => (dirty ? askBeforeUnload() : undefined), [dirty]);

  usePreventRemove(dirty, async ({ data: { action } }) => {
    const question = {
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      destructive: true,
    };
    if (action.finished || (await confirm(question))) navigation.dispatch(action);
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
