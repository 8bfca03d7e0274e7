import { useTranslation } from 'react-i18next';
import { COMPLETIONS } from '#domain/tasks.js';

import { ChoiceField } from '@/components/fields/ChoiceField';

export function CompletionField({ control }) {
  const { t } = useTranslation('tasks');
  const options = COMPLETIONS.map((value) => ({
    value,
    label: t(`completion.${value}`),
    description: t(`completion.${value}Hint`),
  }));
  return <ChoiceField control={control} name="completion" label={t('completion.label')} options={options} />;
}
