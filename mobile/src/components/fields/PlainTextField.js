import { clsx } from 'clsx';
import { useContext, useState } from 'react';
import { TextInput } from 'react-native';
import { useDirection } from '@/i18n/direction';
import { SubmitContext } from '@/context/SubmitContext';
import { hasKeyboard } from '@/platform/keyboard';
import { sendOnEnter } from '@/platform/sendOnEnter';
import { colors } from '@/theme/tokens';
import { requireLabel } from '@/utils/requireLabel';
import { Field, InputBox, splitFieldProps } from './Field';

const KEYPADS = {
  email: { inputMode: 'email', autoComplete: 'email', autoCapitalize: 'none', autoCorrect: false },
  url: { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false },
  integer: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
};

/** Makes a multiline input behave as one line: Enter submits, and pasted line breaks become spaces. */
const wrappedLine = (onChange, onSubmit = () => {}) => ({
  multiline: true,
  blurOnSubmit: true,
  onSubmitEditing: onSubmit,
  onChangeText: (text) => onChange(text.replace(/[\r\n]+/g, ' ')),
  ...sendOnEnter(onSubmit),
});

/**
 * A TextField that needs no form library. Takes TextInput's props too. `kind` chooses the keypad; the value is
 * always text. `wraps` shows all of a long line, such as a title or a question.
 */
export function PlainTextField({ wraps, ...props }) {
  const [
    field,
    { value, onChange, onBlur, onFocus, inputRef, icon, trailing, round, kind, inputClassName, ...input },
  ] = splitFieldProps(props);
  const [focused, setFocused] = useState(false);
  // Unlike a Text's, an input's alignment is not mirrored on a phone.
  const textAlign = useDirection() === 'rtl' ? 'right' : undefined;
  const submit = useContext(SubmitContext);
  const onEnter = hasKeyboard() && !input.multiline && { onSubmitEditing: submit, blurOnSubmit: false };
  requireLabel(field.label, 'TextField');
  return (
    <Field {...field}>
      <InputBox
        icon={icon}
        trailing={trailing}
        round={round}
        invalid={Boolean(field.error)}
        focused={focused}
      >
        <TextInput
          ref={inputRef}
          aria-label={field.label}
          aria-invalid={Boolean(field.error)}
          value={String(value ?? '')}
          onChangeText={onChange}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          placeholderTextColor={colors.muted}
          selectionColor={colors.accent.DEFAULT}
          keyboardAppearance="dark"
          textAlign={textAlign}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          className={clsx(
            'min-w-0 flex-1 py-3 font-regular text-[16px] text-ink web:outline-none web:rtl:text-right',
            inputClassName ?? (input.multiline && 'min-h-28 web:[field-sizing:content]'),
            wraps && 'web:[field-sizing:content]',
          )}
          {...KEYPADS[kind]}
          {...onEnter}
          {...input}
          {...(wraps && wrappedLine(onChange, input.onSubmitEditing ?? onEnter.onSubmitEditing))}
        />
      </InputBox>
    </Field>
  );
}
