import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FORM_LIMITS } from '#domain/forms/fields.js';
import { Button } from '@/components/Button';
import { Field } from '@/components/fields/Field';
import { TextField } from '@/components/fields/TextField';
import { IconButton } from '@/components/IconButton';
import { newOption } from './builderValues';

const { minOptions, maxOptions } = FORM_LIMITS;

export function OptionsField({ control, name, label }) {
  const { t } = useTranslation('forms');
  const {
    field: { value: options, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const [addedKey, setAddedKey] = useState(null);
  const full = options.length >= maxOptions;

  function add() {
    const option = newOption();
    setAddedKey(option.key);
    onChange([...options, option]);
  }

  return (
    <Field
      label={label}
      error={error?.message}
      hint={full && t('problems.optionCount', { min: minOptions, max: maxOptions })}
    >
      {options.map((option, index) => {
        const title = t('builder.option', { number: index + 1 });
        const remove = () => onChange(options.filter((other) => other !== option));
        return (
          <TextField
            key={option.key}
            hideLabel
            label={title}
            placeholder={title}
            autoFocus={option.key === addedKey}
            maxLength={FORM_LIMITS.option}
            value={option.text}
            error={error?.[index]?.message}
            onChange={(text) =>
              onChange(options.map((other) => (other === option ? { ...option, text } : other)))
            }
            onSubmitEditing={index === options.length - 1 && !full ? add : undefined}
            trailing={
              options.length > minOptions && (
                <IconButton
                  icon={X}
                  tone="muted"
                  label={t('common:removeNamed', { name: option.text || title })}
                  onPress={remove}
                />
              )
            }
          />
        );
      })}
      <Button
        variant="text"
        size="small"
        className="self-start"
        icon={Plus}
        label={t('builder.addOption')}
        disabled={full}
        onPress={add}
      />
    </Field>
  );
}
