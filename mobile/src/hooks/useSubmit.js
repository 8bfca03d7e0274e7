import { showFieldErrors } from '@/i18n/validation';
import { showToast } from '@/utils/toast';
import { useFinish } from './useDiscardGuard';

/**
 * A composer's `dirty` and `submit` props: validate, send, and then either put the server's problems beside
 * their fields, or go back with the toast that `done(result)` words.
 */
export function useSubmit(form, mutation, { done, ...button }) {
  const finish = useFinish();
  const send = (values) =>
    mutation.mutate(values, {
      onError: (error) => showFieldErrors(form, error),
      onSuccess(result) {
        showToast({ tone: 'success', message: done(result) });
        finish();
      },
    });
  return {
    dirty: form.formState.isDirty,
    submit: { ...button, busy: mutation.isPending, onPress: form.handleSubmit(send) },
  };
}
