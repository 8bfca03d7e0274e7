import Network from 'lucide-react-native/icons/network';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SelectField } from '@/components/fields/SelectField';
import { TimeZoneField } from '@/components/fields/TimeZoneField';
import { useGroupTree } from '@/hooks/useGroupTree';
import { useMembership } from '@/hooks/useSession';

/** A group's `parentId` and `timeZone`. Neither the group `groupId` nor one below it is offered as its parent. */
export function PlacementFields({ control, kind, groupId }) {
  const { t } = useTranslation('admin');
  const { tree } = useGroupTree();
  const organization = useMembership();
  const parent = tree.byId.get(useWatch({ control, name: 'parentId' }));
  const lineOf = (group) => (group ? [...tree.ancestorsOf(group), group] : []);
  const inheritedZone =
    lineOf(parent).findLast(({ timeZone }) => timeZone)?.timeZone ?? organization.timeZone;

  const parents = useMemo(
    () =>
      tree.groups
        .filter((group) => group.kind !== 'partner' && group.id !== groupId)
        .filter((group) => !tree.ancestorsOf(group).some(({ id }) => id === groupId))
        .map((group) => ({ value: group.id, label: group.name, description: tree.pathTo(group) })),
    [tree, groupId],
  );

  return (
    <>
      {kind !== 'partner' && (
        <SelectField
          control={control}
          name="parentId"
          icon={Network}
          label={t('group.parent')}
          hint={t('group.parentHint')}
          options={[{ value: null, label: t('group.noParent') }, ...parents]}
        />
      )}
      <TimeZoneField
        control={control}
        name="timeZone"
        label={t('timeZone')}
        hint={t('group.timeZoneHint')}
        inheritLabel={t('group.inheritedZone', { zone: inheritedZone })}
      />
    </>
  );
}
