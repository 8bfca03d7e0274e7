import Network from 'lucide-react-native/icons/network';
import { useTranslation } from 'react-i18next';
import { DateField } from '@/components/fields/DateField';
import { SelectField } from '@/components/fields/SelectField';
import { SwitchField } from '@/components/fields/SwitchField';
import { useGroupTree } from '@/hooks/useGroupTree';

/** A form's `groupId`: one of the partner groups, or one of the others. */
export function LinkGroupField({ partner, ...field }) {
  const { tree } = useGroupTree();
  const options = tree.groups
    .filter((group) => (group.kind === 'partner') === Boolean(partner))
    .map((group) => ({ value: group.id, label: group.name, description: tree.pathTo(group) }));
  return <SelectField name="groupId" icon={Network} options={options} {...field} />;
}

export function TermsFields({ control }) {
  const { t } = useTranslation('partners');
  return (
    <>
      <SwitchField
        control={control}
        name="requiresApproval"
        label={t('terms.approval')}
        hint={t('terms.approvalHint')}
      />
      <DateField
        clearable
        mode="instant"
        control={control}
        name="endsAt"
        label={t('accessEnds')}
        hint={t('accessEndsHint')}
      />
    </>
  );
}
