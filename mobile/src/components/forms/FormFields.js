import { useDeferredValue, useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shownFields } from '#domain/forms/fields.js';
import { inputNameOf } from '@/hooks/useAnswers';
import { haptics } from '@/platform/haptics';
import { scrollToView } from '@/utils/scrollToView';
import { Text } from '../Text';
import { Question } from './Question';

const FIRST_SCREENFUL = 12;

/** Follows only the answers that other fields depend on, so that typing draws nothing but its own field. */
function useShownFields(fields, control) {
  const sources = fields.filter(({ id }) => fields.some((field) => field.showIf?.fieldId === id));
  const values = useWatch({ control, name: sources.map(inputNameOf), exact: true });
  return shownFields(fields, (source) => values[sources.indexOf(source)]);
}

/** The one renderer of forms. `fill` comes from useFormFill, and `scrollRef` lets it go to the first problem. */
export function FormFields({ fill: { form, inputs, problemFound, keepFile }, scrollRef, disabled }) {
  const { t } = useTranslation('forms');
  const [views] = useState(() => new Map());
  const fields = useShownFields(form.fields, inputs.control);
  // A long form shows its top at once, and draws the rest without holding up taps.
  const drawn = useDeferredValue(Infinity, FIRST_SCREENFUL);

  useEffect(
    () =>
      problemFound.subscribe((field) => {
        haptics.error();
        inputs.setFocus(inputNameOf(field));
        scrollToView(scrollRef?.current, views.get(field.id));
      }),
    [problemFound, inputs, scrollRef, views],
  );

  return (
    <View className="gap-3">
      {fields.slice(0, drawn).map((field) => (
        <View key={inputNameOf(field)} ref={(view) => void views.set(field.id, view)} collapsable={false}>
          <Question
            field={field}
            language={form.shownLanguage}
            control={inputs.control}
            keepFile={keepFile}
            disabled={disabled}
          />
        </View>
      ))}
      {fields.some((field) => field.required) && <Text variant="caption">{t('fill.requiredKey')}</Text>}
    </View>
  );
}
