import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { DateField } from '@/components/fields/DateField';
import { SwitchField } from '@/components/fields/SwitchField';
import { toWallClock } from '@/utils/wallClock';

const WATCHED = ['isLocal', 'dueAt', 'dueLocal', 'timing', 'sendAt'];

/** One instant for everyone, or the same wall-clock time in each zone. Switching keeps the time that shows. */
export function DeadlineFields({ form: { control, setValue }, isSent }) {
  const { t } = useTranslation('tasks');
  const [isLocal, dueAt, dueLocal, timing, sendAt] = useWatch({ control, name: WATCHED });
  const [openedAt] = useState(() => new Date());
  const name = isLocal ? 'dueLocal' : 'dueAt';
  const deadline = isLocal ? dueLocal : dueAt;
  const goesOutAt = timing === 'later' && sendAt ? new Date(sendAt) : openedAt;
  const isPast = !isSent && Boolean(deadline) && new Date(deadline) < goesOutAt;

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
      {isPast && <Banner tone="warning" message={t('composer.pastDeadline')} />}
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
