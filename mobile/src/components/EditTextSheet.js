import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmDiscard } from '@/hooks/useDiscardGuard';
import { sendOnEnter } from '@/platform/sendOnEnter';
import { Button } from './Button';
import { TextField } from './fields/TextField';
import { Sheet } from './Sheet';

/** Edits one `text`, and asks before a change is lost. Mount it to show it. `children` stand above the button. */
export function EditTextSheet({
  title,
  label,
  text,
  maxLength,
  mayBeEmpty,
  busy,
  onSave,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(text);
  const isValid = mayBeEmpty || typed.trim() !== '';

  async function leave() {
    if (typed === text || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet visible title={title} onClose={leave}>
      <TextField
        multiline
        autoFocus
        hideLabel
        label={label}
        value={typed}
        onChange={setTyped}
        maxLength={maxLength}
        inputClassName="h-32"
        {...sendOnEnter(() => isValid && !busy && onSave(typed))}
      />
      {children}
      <Button size="large" label={t('save')} busy={busy} disabled={!isValid} onPress={() => onSave(typed)} />
    </Sheet>
  );
}
