import { useTranslation } from 'react-i18next';

import { TextField } from '../fields/TextField';

export function WordingFields({ control, autoFocus }) {
  const { t } = useTranslation('tasks');
  return (
    <>
      <TextField control={control} name="title" label={t('composer.title')} autoFocus={autoFocus} />
      <TextField control={control} name="description" label={t('composer.description')} multiline />
    </>
  );
}
