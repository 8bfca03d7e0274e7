import { useState } from 'react';
import { OptionSheet } from '../OptionSheet';
import { Field, splitFieldProps } from './Field';
import { formField } from './formField';
import { SelectBox } from './SelectBox';

/** One of `options` of `{ value, label, description }`, chosen in a sheet. */
export const SelectField = formField(function SelectField(props) {
  const [field, { options, optionFor, value, onChange, ...box }] = splitFieldProps(props);
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value) ?? (value ? optionFor?.(value) : null);
  return (
    <Field {...field}>
      <SelectBox
        label={field.label}
        text={chosen?.label}
        invalid={Boolean(field.error)}
        onPress={() => setOpen(true)}
        {...box}
      />
      {open && (
        <OptionSheet
          title={field.label}
          options={options}
          optionFor={optionFor}
          value={value}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
});
