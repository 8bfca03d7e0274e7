import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TASK_LIMITS } from '#domain/tasks.js';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Field, splitFieldProps } from '@/components/fields/Field';
import { formField } from '@/components/fields/formField';
import { TextField } from '@/components/fields/TextField';
import { IconButton } from '@/components/IconButton';
import { newId } from '@/platform/ids';

/** The value is an array of `{ id, text, required }`. */
export const ChecklistField = formField(function ChecklistField(props) {
  const { t } = useTranslation('tasks');
  const [field, { value: items, onChange }] = splitFieldProps(props);
  const [newestId, setNewestId] = useState();
  const hasRoom = items.length < TASK_LIMITS.checklist;
  const change = (item, changes) =>
    onChange(items.map((other) => (other === item ? { ...item, ...changes } : other)));

  function add() {
    const id = newId();
    setNewestId(id);
    onChange([...items, { id, text: '', required: true }]);
  }

  return (
    <Field {...field}>
      {items.map((item, index) => {
        const label = t('composer.item', { number: index + 1 });
        const remove = () => onChange(items.filter((other) => other !== item));
        return (
          <View key={item.id} className="flex-row items-center gap-2">
            <TextField
              wraps
              hideLabel
              className="flex-1"
              label={label}
              placeholder={label}
              value={item.text}
              maxLength={TASK_LIMITS.checklistText}
              autoFocus={item.id === newestId}
              onChange={(text) => change(item, { text })}
              onSubmitEditing={hasRoom && item.text && item === items.at(-1) ? add : undefined}
              trailing={
                <IconButton
                  icon={X}
                  tone="muted"
                  label={t('common:removeNamed', { name: label })}
                  onPress={remove}
                />
              }
            />
            <Chip
              tone={item.required ? 'accent' : 'muted'}
              label={t(item.required ? 'required' : 'optional')}
              onPress={() => change(item, { required: !item.required })}
            />
          </View>
        );
      })}
      {hasRoom && <Button variant="secondary" icon={Plus} label={t('composer.addItem')} onPress={add} />}
    </Field>
  );
});
