import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { toWallClock } from '@/utils/wallClock';

import { DateField } from '../fields/DateField';
import { SwitchField } from '../fields/SwitchField';

/** One instant for everyone, or the same wall-clock time in each zone. Switching keeps the time that shows. */
export function DeadlineFields({ form: { control, setValue } }) {
  const { t } = useTranslation('tasks');
  const [isLocal, dueAt, dueLocal] = useWatch({ control, name: ['isLocal', 'dueAt', 'dueLocal'] });
  const name = isLocal ? 'dueLocal' : 'dueAt';

  function carryOver(toLocal) {
    if (toLocal) setValue('dueLocal', dueAt && toWallClock(dueAt));
    else setValue('dueAt', dueLocal && new Date(dueLocal).toJSON());
  }

  return (
    <View className="gap-2">
      <DateField
        key={name}
        control={control}
        name={name}
        mode={isLocal ? 'datetime' : 'instant'}
        label={t('composer.deadline')}
        clearable
      />
      <SwitchField
        control={control}
        name="isLocal"
        label={t('composer.local')}
        hint={t('composer.localHint')}
        onChange={carryOver}
      />
    </View>
  );
}
