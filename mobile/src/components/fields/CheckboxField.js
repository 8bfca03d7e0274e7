import { OptionRow } from '../OptionRow';
import { Field } from './Field';
import { formField } from './formField';

export const CheckboxField = formField(function CheckboxField({
  label,
  hint,
  error,
  value,
  onChange,
  disabled,
  inputRef,
}) {
  return (
    <Field error={error}>
      <OptionRow
        ref={inputRef}
        multiple
        label={label}
        description={hint}
        selected={value}
        invalid={Boolean(error)}
        disabled={disabled}
        onPress={() => onChange(!value)}
      />
    </Field>
  );
});
