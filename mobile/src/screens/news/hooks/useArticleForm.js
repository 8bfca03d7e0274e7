import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { newArticleSchema } from '#domain/schemas/news.js';
import { useDraft } from '@/hooks/useDraft';
import { useReaderLanguage } from '@/hooks/useReaderLanguage';
import { schemaResolver } from '@/i18n/validation';
import { newId } from '@/platform/ids';
import { blankValues, toInput, valuesOf } from './articleValues';
import { useArticleSaver } from './useArticleSaver';
import { draftKeyOf } from './useAutosave';

/** The form and its saver, started from the article and from what was left unsent on this device. */
export function useArticleForm(article) {
  const { initial: unsent } = useDraft(draftKeyOf(article?.id));
  const language = useReaderLanguage();
  const [base] = useState(() => ({
    id: article?.id,
    status: article?.status ?? 'draft',
    values: article ? valuesOf(article) : blankValues(language),
    clientId: unsent?.clientId ?? newId(),
    version: unsent?.version ?? article?.version,
  }));
  const form = useForm({
    defaultValues: { ...base.values, ...unsent?.changes },
    resolver: schemaResolver(newArticleSchema, toInput),
  });
  return { form, saver: useArticleSaver(form, base), restored: Boolean(unsent) };
}
