import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useFieldArray, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { POST_LIMITS } from '#domain/schemas/posts.js';
import { Button } from '@/components/Button';
import { DateField } from '@/components/fields/DateField';
import { Field } from '@/components/fields/Field';
import { SwitchField } from '@/components/fields/SwitchField';
import { TextField } from '@/components/fields/TextField';
import { IconButton } from '@/components/IconButton';

export function PollFields({ control }) {
  const { t } = useTranslation('timeline');
  const { fields, append, remove } = useFieldArray({ control, name: 'poll.options' });
  const problem = useFormState({ control }).errors.poll?.options;
  return (
    <>
      <Field label={t('poll.options')} hint={t('poll.anonymous')} error={(problem?.root ?? problem)?.message}>
        {fields.map(({ id }, place) => {
          const name = t('poll.option', { number: place + 1 });
          return (
            <TextField
              key={id}
              control={control}
              name={`poll.options.${place}.text`}
              hideLabel
              label={name}
              placeholder={name}
              trailing={
                fields.length > POST_LIMITS.minOptions && (
                  <IconButton
                    icon={X}
                    tone="muted"
                    label={t('common:removeNamed', { name })}
                    onPress={() => remove(place)}
                  />
                )
              }
            />
          );
        })}
        {fields.length < POST_LIMITS.maxOptions && (
          <Button
            variant="secondary"
            icon={Plus}
            label={t('poll.addOption')}
            onPress={() => append({ text: '' })}
          />
        )}
      </Field>
      <SwitchField control={control} name="poll.multi" label={t('poll.multi')} />
      <DateField control={control} name="poll.closesAt" mode="instant" label={t('poll.closesAt')} />
    </>
  );
}
