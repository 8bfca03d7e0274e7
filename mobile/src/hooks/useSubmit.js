import { showFieldErrors } from '@/i18n/validation';
import { showToast } from '@/utils/toast';
import { useFinish } from './useDiscardGuard';

/**
 * A composer's props for a plain form: validate, send, and then either put the server's problems beside their
 * fields, or go back with the toast that `done(result)` words. `another: { label, field }` adds a button that
 * stays for the next entry, with that field emptied and the others kept.
 */
export function useSubmit(form, mutation, { done, another, ...button }) {
  const finish = useFinish();
  const sendThen = (next) =>
    form.handleSubmit((values) =>
      mutation.mutate(values, {
        onError: (error) => showFieldErrors(form, error),
        onSuccess(result) {
          showToast({ tone: 'success', message: done(result) });
          next();
        },
      }),
    );

  function startAnother() {
    form.reset({ ...form.getValues(), [another.field]: '' }, { keepFieldsRef: true });
    form.setFocus(another.field);
  }

  return {
    dirty: form.formState.isDirty,
    submitOnEnter: true,
    submit: { ...button, busy: mutation.isPending, onPress: sendThen(finish) },
    secondary: another && {
      label: another.label,
      variant: 'text',
      size: 'medium',
      onPress: () => mutation.isPending || sendThen(startAnother)(),
    },
  };
}
