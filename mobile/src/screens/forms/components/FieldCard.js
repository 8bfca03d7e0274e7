import { clsx } from 'clsx';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FORM_LIMITS, isChoice } from '#domain/forms/fields.js';
import { SelectField } from '@/components/fields/SelectField';
import { SwitchField } from '@/components/fields/SwitchField';
import { TextField } from '@/components/fields/TextField';
import { DecimalField } from '@/components/forms/DecimalField';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { errorMessage } from '@/i18n/validation';
import { ConditionField } from './ConditionField';
import { TYPE_ICONS, typeOptions } from './fieldTypes';
import { OptionsField } from './OptionsField';

function Settings({ control, name, field, earlierFields }) {
  const { t } = useTranslation('forms');
  const input = (key) => ({ control, name: `${name}.${key}`, label: t(`builder.${key}`) });
  return (
    <View className="gap-4 px-4 pb-3">
      <TextField wraps {...input('label')} maxLength={FORM_LIMITS.label} />
      <SelectField {...input('type')} icon={TYPE_ICONS[field.type]} options={typeOptions(t)} />
      {isChoice(field) && <OptionsField {...input('options')} />}
      {field.type === 'number' && (
        <View className="flex-row gap-3">
          <DecimalField {...input('min')} className="flex-1" />
          <DecimalField {...input('max')} className="flex-1" />
        </View>
      )}
      <TextField wraps {...input('help')} maxLength={FORM_LIMITS.help} />
      <ConditionField {...input('showIf')} earlierFields={earlierFields()} />
      <SwitchField {...input('required')} />
    </View>
  );
}

function Tools({ onMoveUp, onMoveDown, onDuplicate, onRemove }) {
  const { t } = useTranslation('forms');
  const tool = (name, onPress) => ({ label: t(`builder.${name}`), onPress, disabled: !onPress });
  return (
    <View className="flex-row border-t border-line px-2 py-1">
      <IconButton icon={ArrowUp} {...tool('moveUp', onMoveUp)} />
      <IconButton icon={ArrowDown} {...tool('moveDown', onMoveDown)} />
      <View className="flex-1" />
      <IconButton icon={Copy} {...tool('duplicateField', onDuplicate)} />
      <IconButton icon={Trash} tone="danger" {...tool('removeField', onRemove)} />
    </View>
  );
}

export function FieldCard({ ref, control, index, earlierFields, open, onToggle, ...tools }) {
  const { t } = useTranslation('forms');
  const name = `fields.${index}`;
  const field = useWatch({ control, name });
  const problem = errorMessage(useFormState({ control, name }).errors.fields?.[index]);
  // The values lose a removed field one render before the list does.
  if (!field) return null;
  const facts = [
    t(`types.${field.type}`),
    field.required && t('builder.required'),
    field.showIf && t('builder.conditional'),
  ];
  const border = problem ? 'border-danger' : open ? 'border-accent' : 'border-line';
  return (
    <View ref={ref} collapsable={false} className={clsx('rounded-card border bg-card', border)}>
      <Touchable aria-expanded={open} onPress={onToggle} className="flex-row items-center gap-3 p-4">
        <IconTile icon={TYPE_ICONS[field.type]} />
        <View className="flex-1">
          <Text variant="strong" tone={field.label ? 'ink' : 'muted'} numberOfLines={2}>
            {field.label || t('builder.untitled')}
          </Text>
          <Text variant="secondary" tone={problem && !open ? 'danger' : 'muted'}>
            {problem && !open ? problem : facts.filter(Boolean).join(' · ')}
          </Text>
        </View>
        <Icon icon={open ? ChevronUp : ChevronDown} size={18} />
      </Touchable>
      {open && <Settings control={control} name={name} field={field} earlierFields={earlierFields} />}
      {open && <Tools {...tools} />}
    </View>
  );
}
