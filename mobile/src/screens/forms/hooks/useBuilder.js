import { useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { newFormSchema } from '#domain/schemas/forms.js';
import { useSaveForm } from '@/api/forms';
import { errorMessage, schemaResolver, showFieldErrors } from '@/i18n/validation';
import { scrollToView } from '@/utils/scrollToView';
import { showToast } from '@/utils/toast';
import { toForm, toValues } from '../components/builderValues';

const resolver = schemaResolver(newFormSchema, toForm);

/** The state of the builder for the form `id`, or for a new one, starting from `initial`. */
export function useBuilder(id, initial) {
  const { t } = useTranslation('forms');
  const [defaultValues] = useState(() => toValues(initial));
  const form = useForm({ defaultValues, resolver });
  const saving = useSaveForm();
  const [tab, setTab] = useState('build');
  const [opened, setOpened] = useState({ key: null });
  const scrollRef = useRef(null);
  const openRef = useRef(null);

  // Another tab starts at its top, or at the open field. Opening one closes another, which moves the page.
  useEffect(() => void scrollRef.current?.scrollTo({ y: 0, animated: false }), [tab]);
  useEffect(() => scrollToView(scrollRef.current, openRef.current), [tab, opened]);

  function showProblems(errors) {
    setTab('build');
    setOpened({ key: form.getValues('fields').find((_field, index) => errors.fields?.[index])?.key ?? null });
    showToast({ message: t('builder.notSaved', { problem: errorMessage(errors) }), tone: 'danger' });
  }

  /** A press handler that saves the form with `status`, and hands the result to `onSuccess`. */
  const saveAs = (status, onSuccess) => () =>
    form.handleSubmit((valid) => {
      const { title, description, language, translations, fields, audience, coOwnerIds } = valid;
      const input = { id, status, title, description, language, translations, fields, audience, coOwnerIds };
      saving.mutate(input, {
        onSuccess,
        onError: (error) => showFieldErrors(form, error) && setTab('build'),
      });
    }, showProblems)();

  return {
    form,
    tab,
    setTab,
    scrollRef,
    fieldList: { form, openRef, openKey: opened.key, onOpen: (key) => setOpened({ key }) },
    saveAs,
    busy: saving.isPending,
  };
}
