import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { ChipCloud } from '../ChipCloud';
import { Sheet } from '../Sheet';
import { Field } from './Field';
import { SelectBox } from './SelectBox';

/** Several choices, shown as `chips` and made in a sheet that holds `children`. */
export function ChipsField({ field, chips, children, ...box }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const done = <Button size="large" label={t('done')} onPress={close} />;
  return (
    <Field {...field}>
      <SelectBox label={field.label} invalid={Boolean(field.error)} onPress={() => setOpen(true)} {...box} />
      <ChipCloud chips={chips} />
      <Sheet tall visible={open} title={field.label} onClose={close} footer={done}>
        {children}
      </Sheet>
    </Field>
  );
}
