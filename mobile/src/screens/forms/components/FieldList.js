import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useState } from 'react';
import { useFieldArray, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FORM_LIMITS } from '#domain/forms/fields.js';
import { ActionSheet } from '@/components/ActionMenu';
import { Button } from '@/components/Button';
import { Field } from '@/components/fields/Field';
import { showToast } from '@/utils/toast';
import { copyOfField, newField } from './builderValues';
import { FieldCard } from './FieldCard';
import { typeOptions } from './fieldTypes';

/** The fields of a form, of which the one with `openKey` is being edited. */
export function FieldList({ form: { control, getValues, setFocus }, openKey, onOpen, openRef }) {
  const { t } = useTranslation('forms');
  const { fields, insert, move, remove } = useFieldArray({ control, name: 'fields' });
  const { errors } = useFormState({ control, name: 'fields', exact: true });
  const [adding, setAdding] = useState(false);
  const full = fields.length >= FORM_LIMITS.fields;

  // Not `autoFocus`: the sheet of types holds the focus until it has closed.
  useEffect(() => {
    const index = getValues('fields').findIndex(({ key, label }) => key === openKey && !label);
    if (index >= 0) setFocus(`fields.${index}.label`);
  }, [openKey, getValues, setFocus]);

  function add(field, index = fields.length) {
    insert(index, field, { shouldFocus: false });
    onOpen(field.key);
  }

  function removeWithUndo(index) {
    const field = getValues(`fields.${index}`);
    remove(index);
    const undo = () => add(field, Math.min(index, getValues('fields').length));
    showToast({ message: t('builder.removed'), action: { label: t('builder.undo'), onPress: undo } });
  }

  const types = typeOptions(t).map(({ value, ...type }) => ({
    ...type,
    onPress: () => add(newField(value)),
  }));
  return (
    <Field
      label={t('builder.fields')}
      error={errors.fields?.message ?? errors.fields?.root?.message}
      hint={full && t('problems.tooManyFields', { max: FORM_LIMITS.fields })}
    >
      {fields.map(({ id, key }, index) => (
        <FieldCard
          key={id}
          ref={key === openKey ? openRef : undefined}
          control={control}
          index={index}
          earlierFields={() => getValues('fields').slice(0, index)}
          open={key === openKey}
          onToggle={() => onOpen(key === openKey ? null : key)}
          onMoveUp={index > 0 ? () => move(index, index - 1) : undefined}
          onMoveDown={index < fields.length - 1 ? () => move(index, index + 1) : undefined}
          onDuplicate={full ? undefined : () => add(copyOfField(getValues(`fields.${index}`)), index + 1)}
          onRemove={() => removeWithUndo(index)}
        />
      ))}
      <Button
        variant="secondary"
        icon={Plus}
        label={t('builder.addField')}
        disabled={full}
        onPress={() => setAdding(true)}
      />
      <ActionSheet
        title={t('builder.addField')}
        actions={types}
        visible={adding}
        onClose={() => setAdding(false)}
      />
    </Field>
  );
}
