import { useController } from 'react-hook-form';
import { errorMessage } from '@/i18n/validation';

/** Lets a field that takes `value`, `onChange` and `error` take react-hook-form's `control` and `name` instead. */
export function formField(Plain) {
  function Bound({ control, name, onChange, error, ...props }) {
    const { field, fieldState } = useController({ control, name });
    const { ref, value, onBlur } = field;
    const change = (next) => {
      field.onChange(next);
      onChange?.(next);
    };
    const message = error ?? errorMessage(fieldState.error);
    return (
      <Plain inputRef={ref} value={value} onChange={change} onBlur={onBlur} error={message} {...props} />
    );
  }

  return function FormField(props) {
    return props.control ? <Bound {...props} /> : <Plain {...props} />;
  };
}
