import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { DateInput } from '@/platform/DateInput';
import { toWallClock } from '@/utils/wallClock';
import { IconButton } from '../IconButton';
import { Field, InputBox, splitFieldProps } from './Field';
import { formField } from './formField';

/**
 * By `mode`, the value is a `date` (2027-03-28), a `time` (09:00), a wall-clock `datetime` (2027-03-28T09:00)
 * or an `instant` in UTC, shown in the device's zone. Empty is null.
 */
export const DateField = formField(function DateField(props) {
  const { t } = useTranslation();
  const [field, { mode = 'date', value, onChange, clearable, disabled, inputRef }] = splitFieldProps(props);
  const isInstant = mode === 'instant';
  const clear = <IconButton icon={X} tone="muted" label={t('clear')} onPress={() => onChange(null)} />;
  return (
    <Field {...field}>
      <InputBox
        icon={mode === 'time' ? Clock : Calendar}
        invalid={Boolean(field.error)}
        trailing={clearable && value ? clear : null}
      >
        <DateInput
          inputRef={inputRef}
          label={field.label}
          placeholder={t('choose')}
          disabled={disabled}
          mode={isInstant ? 'datetime' : mode}
          value={isInstant && value ? toWallClock(value) : value}
          onChange={(picked) => onChange(isInstant && picked ? new Date(picked).toJSON() : picked)}
        />
      </InputBox>
    </Field>
  );
});
