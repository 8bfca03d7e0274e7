import BellRing from 'lucide-react-native/icons/bell-ring';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/fields/SelectField';
import { SwitchField } from '@/components/fields/SwitchField';
import { PeopleField } from '@/components/people/PeopleField';
import { useUser } from '@/hooks/useSession';

import { FoldedFields } from './FoldedFields';

const REMINDERS = [null, 60, 180, 24 * 60, 48 * 60];

/** The automatic reminder, newcomers and co-owners. `coOwners` are those already chosen, as people. */
export function FollowUpFields({ control, coOwners, authorId }) {
  const { t } = useTranslation('tasks');
  const user = useUser();
  const minutes = useWatch({ control, name: 'remindBeforeMinutes' });
  const optionOf = (value) => ({
    value,
    label: value ? t('followUp.hoursBefore', { number: value / 60 }) : t('followUp.noReminder'),
  });
  return (
    <FoldedFields
      control={control}
      names={['coOwnerIds']}
      icon={BellRing}
      title={t('followUp.label')}
      summary={optionOf(minutes).label}
    >
      <SelectField
        control={control}
        name="remindBeforeMinutes"
        label={t('followUp.reminder')}
        options={[...new Set([...REMINDERS, minutes])].map(optionOf)}
      />
      <SwitchField
        control={control}
        name="autoAdd"
        label={t('followUp.autoAdd')}
        hint={t('followUp.autoAddHint')}
      />
      <PeopleField
        managersOnly
        control={control}
        name="coOwnerIds"
        label={t('followUp.coOwners')}
        hint={t('followUp.coOwnersHint')}
        known={coOwners}
        excludeIds={[authorId ?? user.id]}
      />
    </FoldedFields>
  );
}
