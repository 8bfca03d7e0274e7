import { View } from 'react-native';
import { toggled } from '@/utils/toggled';
import { OptionRow } from '../OptionRow';
import { Field, splitFieldProps } from './Field';
import { formField } from './formField';

/** Radio buttons over `options` of `{ value, label, description }`; with `multiple`, checkboxes over an array. */
export const ChoiceField = formField(function ChoiceField(props) {
  const [field, { options, multiple, horizontal, value, onChange, disabled, inputRef }] =
    splitFieldProps(props);
  const chosen = multiple ? (value ?? []) : [value];
  return (
    <Field {...field}>
      <View
        role={multiple ? 'group' : 'radiogroup'}
        aria-label={field.label}
        className={horizontal ? 'flex-row flex-wrap gap-2' : 'gap-2'}
      >
        {options.map((option, index) => (
          <OptionRow
            key={String(option.value)}
            ref={index === 0 ? inputRef : undefined}
            label={option.label}
            description={option.description}
            multiple={multiple}
            selected={chosen.includes(option.value)}
            invalid={Boolean(field.error)}
            disabled={disabled || option.disabled}
            onPress={() => onChange(multiple ? toggled(chosen, option.value) : option.value)}
            className={horizontal && 'min-w-[45%] flex-1'}
          />
        ))}
      </View>
    </Field>
  );
});
