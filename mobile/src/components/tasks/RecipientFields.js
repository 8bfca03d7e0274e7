import Bookmark from 'lucide-react-native/icons/bookmark';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isEmptyAudience } from '#domain/audiences.js';
import { COMPLETIONS } from '#domain/tasks.js';

import { useSavedAudiences } from '@/api/audiences';

import { AudienceField } from '../audience/AudienceField';
import { Chip, ChipRow } from '../Chip';
import { ChoiceField } from '../fields/ChoiceField';
import { formField } from '../fields/formField';

const SHORTCUTS = 6;

/** The audience picker, with saved audiences one tap away for as long as nobody is chosen. */
export const RecipientsField = formField(function RecipientsField(props) {
  const saved = useSavedAudiences().items.slice(0, SHORTCUTS);
  return (
    <View>
      <AudienceField {...props} />
      {isEmptyAudience(props.value) && (
        <ChipRow>
          {saved.map(({ id, name, audience }) => (
            <Chip
              key={id}
              tone="muted"
              icon={Bookmark}
              label={name}
              onPress={() => props.onChange(audience)}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
});

export function CompletionField({ control }) {
  const { t } = useTranslation('tasks');
  const options = COMPLETIONS.map((value) => ({
    value,
    label: t(`completion.${value}`),
    description: t(`completion.${value}Hint`),
  }));
  return <ChoiceField control={control} name="completion" label={t('completion.label')} options={options} />;
}
