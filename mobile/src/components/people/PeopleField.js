import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { toggled } from '@/utils/toggled';
import { ChipsField } from '../fields/ChipsField';
import { splitFieldProps } from '../fields/Field';
import { formField } from '../fields/formField';
import { PeopleList } from './PeopleList';
import { usePeopleChips } from './usePeopleChips';

/** An array of user ids, shown as chips and chosen in a sheet. */
export const PeopleField = formField(function PeopleField(props) {
  const { t } = useTranslation('audience');
  const [field, { value, onChange, known, managersOnly, excludeIds, inputRef }] = splitFieldProps(props);
  const userIds = value ?? [];
  const toggle = (id) => onChange(toggled(userIds, id));
  const { chips, remember } = usePeopleChips(userIds, toggle, known);

  return (
    <ChipsField
      field={field}
      inputRef={inputRef}
      icon={UserPlus}
      text={userIds.length > 0 && t('people', { count: userIds.length })}
      placeholder={t('choosePeople')}
      chips={chips}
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
    </ChipsField>
  );
});
