import Diff from 'lucide-react-native/icons/diff';
import { useTranslation } from 'react-i18next';
import { formField } from '../fields/formField';
import { TextField } from '../fields/TextField';
import { IconButton } from '../IconButton';

/** A number as text. It has a button for the sign: a phone's decimal keypad has no minus, and a freezer needs one. */
export const DecimalField = formField(function DecimalField({ signed = true, disabled, ...input }) {
  const { t } = useTranslation('forms');
  const text = input.value ?? '';
  const flip = () => input.onChange(text.startsWith('-') ? text.slice(1) : `-${text}`);
  const sign = signed && !disabled && (
    <IconButton icon={Diff} tone="muted" label={t('fill.sign')} onPress={flip} />
  );
  return <TextField kind="decimal" readOnly={disabled} trailing={sign} {...input} />;
});
