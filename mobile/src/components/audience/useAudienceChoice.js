import Building2 from 'lucide-react-native/icons/building-2';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { EMPTY_AUDIENCE, isEmptyAudience } from '#domain/audiences.js';
import { isManager, isPartner } from '#domain/roles.js';
import { useAudienceCount } from '@/api/audiences';
import { anyGroup, useGroupTree } from '@/hooks/useGroupTree';
import { useMembership } from '@/hooks/useSession';
import { toggled } from '@/utils/toggled';
import { usePeopleChips } from '../people/usePeopleChips';
import { groupChips } from './groupChips';

/** Managers address any group; others their own, and those above them. */
function useAddressableGroups() {
  const { role, groupIds } = useMembership();
  const { tree } = useGroupTree(anyGroup);
  const isAddressable = useMemo(() => {
    const own = groupIds.flatMap((id) => tree.byId.get(id) ?? []);
    const inReach = new Set(own.flatMap((group) => [group, ...tree.ancestorsOf(group)]));
    return (group) => !group.archived && (isManager(role) || inReach.has(group));
  }, [role, groupIds, tree]);
  return useGroupTree(isAddressable);
}

/** All that the field and its sheet share: the audience, its chips and count, and what this role may choose. */
export function useAudienceChoice(value, onChange) {
  const { t } = useTranslation('audience');
  const { role, membersPostToAll } = useMembership();
  const { allOrg, groupIds, userIds } = { ...EMPTY_AUDIENCE, ...value };
  const audience = { allOrg, groupIds, userIds };
  const isEmpty = isEmptyAudience(audience);

  const toggleEveryone = () => onChange({ ...audience, allOrg: !allOrg });
  const toggleGroup = (id) => onChange({ ...audience, groupIds: toggled(groupIds, id) });
  const togglePerson = (id) => onChange({ ...audience, userIds: toggled(userIds, id) });

  const groups = useAddressableGroups();
  const people = usePeopleChips(userIds, togglePerson);
  const counting = useAudienceCount(audience, !isPartner(role));
  const everyone = { id: 'everyone', label: t('everyone'), icon: Building2, onRemove: toggleEveryone };

  return {
    audience,
    isEmpty,
    groups,
    chips: [...(allOrg ? [everyone] : []), ...groupChips(groupIds, groups, toggleGroup), ...people.chips],
    // The count of an earlier choice stays up only while the next is on its way.
    reach: isEmpty || (counting.isPlaceholderData && !counting.isFetching) ? undefined : counting.data,
    countError: isEmpty ? undefined : counting.error,
    isManager: isManager(role),
    mayAddressEveryone: isManager(role) || (!isPartner(role) && membersPostToAll),
    replace: onChange,
    toggleEveryone,
    toggleGroup,
    togglePerson(person) {
      people.remember(person);
      togglePerson(person.userId);
    },
  };
}
