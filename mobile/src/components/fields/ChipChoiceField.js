import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { toggled } from '@/utils/toggled';
import { Chip, ChipRow } from '../Chip';
import { Field, splitFieldProps } from './Field';
import { formField } from './formField';

/** A row of short `options`: one of them, or with `multiple` an array. */
export const ChipChoiceField = formField(function ChipChoiceField(props) {
  const [field, { options, multiple, value, onChange }] = splitFieldProps(props);
  return (
    <Field {...field}>
      <ChipRow>
        {options.map((option) => {
          const chosen = multiple ? value.includes(option.value) : value === option.value;
          return (
            <Chip
              key={option.value}
              role={multiple ? 'checkbox' : 'radio'}
              aria-checked={chosen}
              label={option.label}
              icon={multiple && (chosen ? Check : Plus)}
              tone={chosen ? 'onAccent' : 'muted'}
              onPress={() => onChange(multiple ? toggled(value, option.value) : option.value)}
            />
          );
        })}
      </ChipRow>
    </Field>
  );
});
