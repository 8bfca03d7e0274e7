import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useForms, useFormToFill } from '@/api/forms';
import { newId } from '@/platform/ids';
import { createEmitter } from '@/utils/emitter';
import { Button } from '../Button';
import { Field, splitFieldProps } from '../fields/Field';
import { formField } from '../fields/formField';
import { SelectBox } from '../fields/SelectBox';
import { OptionRow } from '../OptionRow';
import { QueryList } from '../query/QueryList';
import { Sheet } from '../Sheet';

/** Fires with a picker's id and the id of the form that was built for it. */
export const formBuilt = createEmitter();

function FormSheet({ title, value, onChange, onBuild, onClose }) {
  const { t } = useTranslation('forms');
  const forms = useForms('attachable');
  const choose = (id) => {
    onClose();
    onChange(id);
  };
  const build = () => {
    onClose();
    onBuild();
  };
  return (
    <Sheet
      visible
      tall
      title={title}
      onClose={onClose}
      footer={<Button variant="secondary" icon={Plus} label={t('new')} onPress={build} />}
    >
      <QueryList
        dense
        query={forms}
        items={forms.items.filter((form) => form.fieldCount)}
        extraData={value}
        header={value && <OptionRow label={t('picker.none')} onPress={() => choose(null)} />}
        empty={{ icon: ClipboardList, message: t('empty.owned') }}
        renderItem={({ item }) => (
          <OptionRow
            label={item.title}
            description={t('fieldCount', { count: item.fieldCount })}
            selected={item.id === value}
            onPress={() => choose(item.id)}
          />
        )}
      />
    </Sheet>
  );
}

/** The value is a form's id, or null. */
export const FormPicker = formField(function FormPicker(props) {
  const { t } = useTranslation('forms');
  const [field, { value, onChange, inputRef, disabled }] = splitFieldProps({
    ...props,
    label: props.label ?? t('picker.label'),
  });
  const [open, setOpen] = useState(false);
  const chosen = useFormToFill(value, { enabled: Boolean(value) });

  const navigation = useNavigation();
  const [pickerId] = useState(newId);
  const onBuilt = useEffectEvent((forPicker, id) => forPicker === pickerId && onChange(id));
  useEffect(() => formBuilt.subscribe(onBuilt), []);
  const build = () => navigation.navigate('FormBuilder', { pickerId });

  return (
    <Field {...field} hint={value && chosen.data?.canManage === false && t('picker.othersRead')}>
      <SelectBox
        inputRef={inputRef}
        icon={ClipboardList}
        label={field.label}
        text={value && (chosen.data?.title ?? t(chosen.isFetching ? 'common:loading' : 'picker.label'))}
        placeholder={t('picker.none')}
        invalid={Boolean(field.error)}
        disabled={disabled}
        onPress={() => setOpen(true)}
      />
      {open && (
        <FormSheet
          title={field.label}
          value={value}
          onChange={onChange}
          onBuild={build}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
});
