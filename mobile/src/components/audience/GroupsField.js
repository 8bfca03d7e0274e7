import Network from 'lucide-react-native/icons/network';
import { useTranslation } from 'react-i18next';
import { anyGroup, useGroupTree } from '@/hooks/useGroupTree';
import { toggled } from '@/utils/toggled';
import { ChipsField } from '../fields/ChipsField';
import { splitFieldProps } from '../fields/Field';
import { formField } from '../fields/formField';
import { groupChips } from './groupChips';
import { GroupOptions } from './GroupOptions';

const isPartnerGroup = (group) => group.kind === 'partner' && !group.archived;

/** An array of group ids, shown as chips and chosen from the tree. */
export const GroupsField = formField(function GroupsField(props) {
  const { t } = useTranslation('audience');
  const [field, { value: groupIds, onChange, partnerOnly, inputRef }] = splitFieldProps(props);
  const choosable = useGroupTree(partnerOnly ? isPartnerGroup : undefined);
  const known = useGroupTree(anyGroup);
  const toggle = (id) => onChange(toggled(groupIds, id));

  return (
    <ChipsField
      field={field}
      inputRef={inputRef}
      icon={Network}
      placeholder={t('chooseGroups')}
      chips={groupChips(groupIds, known, toggle)}
    >
      <GroupOptions {...choosable} selectedIds={groupIds} onToggle={(group) => toggle(group.id)} />
    </ChipsField>
  );
});
