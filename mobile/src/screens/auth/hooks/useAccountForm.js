import { useForm } from 'react-hook-form';

import { reasonOf } from '@/api/failures';
import { schemaResolver, showFieldErrors } from '@/i18n/validation';

/** A form whose refusal stays on screen, beside its field or above the button, with all that was typed. */
export function useAccountForm({ schema, defaultValues, send }) {
  const form = useForm({ resolver: schema && schemaResolver(schema), defaultValues });
  const { errors, isSubmitting } = form.formState;

  const run = form.handleSubmit(async (values) => {
    try {
      await send(values);
    } catch (error) {
      const isBesideFields = !error.fields?.token && showFieldErrors(form, error);
      if (!isBesideFields) form.setError('root', { type: error.code, message: reasonOf(error) });
    }
  });

  return {
    control: form.control,
    getValues: form.getValues,
    submit: () => (isSubmitting ? undefined : run()),
    busy: isSubmitting,
    refusal: errors.root?.message,
    isLinkDead: errors.root?.type === 'LINK_INVALID',
  };
}
