import Network from 'lucide-react-native/icons/network';
import { useTranslation } from 'react-i18next';
import { DateField } from '@/components/fields/DateField';
import { SelectField } from '@/components/fields/SelectField';
import { SwitchField } from '@/components/fields/SwitchField';
import { useGroupTree } from '@/hooks/useGroupTree';

/** The partner groups, or all the others, as a field's options. */
export function useGroupOptions({ partner }) {
  const { tree } = useGroupTree();
  return tree.groups
    .filter((group) => (group.kind === 'partner') === partner)
    .map((group) => ({ value: group.id, label: group.name, description: tree.pathTo(group) }));
}

export const LinkGroupField = (field) => <SelectField name="groupId" icon={Network} {...field} />;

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
