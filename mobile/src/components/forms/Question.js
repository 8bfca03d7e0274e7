import { clsx } from 'clsx';
import { memo } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { inputNameOf } from '@/hooks/useAnswers';
import { Text } from '../Text';
import { INPUTS } from './inputs';

/** One field of a form: its wording, and the input of its type. */
export const Question = memo(function Question({ field, language, control, keepFile, disabled }) {
  const { t } = useTranslation('forms');
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: inputNameOf(field) });
  const Input = INPUTS[field.type];
  return (
    <View className={clsx('gap-3 rounded-card border bg-card p-4', error ? 'border-danger' : 'border-line')}>
      <View className="gap-1">
        <Text variant="strong" language={language} alignStart>
          {field.required ? t('fill.required', { label: field.label }) : field.label}
        </Text>
        {field.help ? (
          <Text variant="secondary" language={language} alignStart>
            {field.help}
          </Text>
        ) : null}
      </View>
      <Input
        field={field}
        keepFile={keepFile}
        hideLabel
        label={field.label}
        inputRef={ref}
        value={value}
        onChange={onChange}
        error={error?.message}
        disabled={disabled}
      />
    </View>
  );
});
