import Network from 'lucide-react-native/icons/network';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { anyGroup, useGroupTree } from '@/hooks/useGroupTree';
import { toggled } from '@/utils/toggled';
import { Button } from '../Button';
import { ChipCloud } from '../ChipCloud';
import { Field, splitFieldProps } from '../fields/Field';
import { formField } from '../fields/formField';
import { SelectBox } from '../fields/SelectBox';
import { Sheet } from '../Sheet';
import { groupChips } from './groupChips';
import { GroupOptions } from './GroupOptions';

const isPartnerGroup = (group) => group.kind === 'partner' && !group.archived;

/** An array of group ids, shown as chips and chosen from the tree. */
export const GroupsField = formField(function GroupsField(props) {
  const { t } = useTranslation('audience');
  const [field, { value: groupIds, onChange, partnerOnly, inputRef }] = splitFieldProps(props);
  const [open, setOpen] = useState(false);
  const choosable = useGroupTree(partnerOnly ? isPartnerGroup : undefined);
  const { tree } = useGroupTree(anyGroup);
  const toggle = (id) => onChange(toggled(groupIds, id));
  const close = () => setOpen(false);

  return (
    <Field {...field}>
      <SelectBox
        inputRef={inputRef}
        icon={Network}
        label={field.label}
        placeholder={t('chooseGroups')}
        invalid={Boolean(field.error)}
        onPress={() => setOpen(true)}
      />
      <ChipCloud chips={groupChips(groupIds, tree, toggle)} />
      <Sheet
        tall
        visible={open}
        title={field.label}
        onClose={close}
        footer={<Button size="large" label={t('common:done')} onPress={close} />}
      >
        <GroupOptions {...choosable} selectedIds={groupIds} onToggle={(group) => toggle(group.id)} />
      </Sheet>
    </Field>
  );
});
