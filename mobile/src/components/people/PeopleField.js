import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toggled } from '@/utils/toggled';
import { Button } from '../Button';
import { ChipCloud } from '../ChipCloud';
import { Field, splitFieldProps } from '../fields/Field';
import { formField } from '../fields/formField';
import { SelectBox } from '../fields/SelectBox';
import { Sheet } from '../Sheet';
import { PeopleList } from './PeopleList';
import { usePeopleChips } from './usePeopleChips';

/** An array of user ids, shown as chips and chosen in a sheet. */
export const PeopleField = formField(function PeopleField(props) {
  const { t } = useTranslation('audience');
  const [field, { value, onChange, known, managersOnly, excludeIds, inputRef }] = splitFieldProps(props);
  const [open, setOpen] = useState(false);
  const userIds = value ?? [];
  const toggle = (id) => onChange(toggled(userIds, id));
  const { chips, remember } = usePeopleChips(userIds, toggle, known);
  const close = () => setOpen(false);

  return (
    <Field {...field}>
      <SelectBox
        inputRef={inputRef}
        icon={UserPlus}
        label={field.label}
        text={userIds.length > 0 && t('people', { count: userIds.length })}
        placeholder={t('choosePeople')}
        invalid={Boolean(field.error)}
        onPress={() => setOpen(true)}
      />
      <ChipCloud chips={chips} />
      <Sheet
        tall
        visible={open}
        title={field.label}
        onClose={close}
        footer={<Button size="large" label={t('common:done')} onPress={close} />}
      >
        <PeopleList
          selectedIds={userIds}
          managersOnly={managersOnly}
          excludeIds={excludeIds}
          onToggle={(person) => {
            remember(person);
            toggle(person.userId);
          }}
        />
      </Sheet>
    </Field>
  );
});
