import { useTranslation } from 'react-i18next';
import { fixedAnswersOf } from '#domain/forms/fields.js';
import { formField } from '@/components/fields/formField';
import { SelectField } from '@/components/fields/SelectField';

const ALWAYS = '';

const answersTo = (t, source) =>
  source.type === 'yesNo'
    ? [true, false].map((value) => ({ value, label: t(value ? 'common:yes' : 'common:no') }))
    : source.options.map(({ key, text }, index) => ({
        value: key,
        label: text || t('builder.option', { number: index + 1 }),
      }));

/** Chooses one of the `earlierFields` and one of its answers. The value is `{ fieldId, equals }`, or null. */
export const ConditionField = formField(function ConditionField({
  label,
  value,
  onChange,
  error,
  earlierFields,
}) {
  const { t } = useTranslation('forms');
  const sources = earlierFields.filter(fixedAnswersOf);
  if (!sources.length && !value) return null;
  const sourceWith = (fieldId) => sources.find(({ key }) => key === fieldId);
  const source = sourceWith(value?.fieldId);
  const options = sources.map((field) => ({
    value: field.key,
    label: t('builder.dependingOn', { question: field.label || t('builder.untitled') }),
  }));
  const dependOn = (fieldId) =>
    onChange(fieldId === ALWAYS ? null : { fieldId, equals: answersTo(t, sourceWith(fieldId))[0].value });
  return (
    <>
      <SelectField
        label={label}
        options={[{ value: ALWAYS, label: t('builder.always') }, ...options]}
        value={value?.fieldId ?? ALWAYS}
        onChange={dependOn}
        error={value && !source ? t('problems.condition') : undefined}
      />
      {source && (
        <SelectField
          label={t('builder.whenAnswerIs')}
          options={answersTo(t, source)}
          value={value.equals}
          onChange={(equals) => onChange({ ...value, equals })}
          error={error}
        />
      )}
    </>
  );
});
