import UserPlus from 'lucide-react-native/icons/user-plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMembers } from '@/api/members';
import { SearchField } from '@/components/fields/SearchField';
import { FilterChips } from '@/components/FilterChips';
import { QueryList } from '@/components/query/QueryList';
import { DetailScreen } from '@/components/screen/DetailScreen';
import { FloatingButton } from '@/components/screen/TabScreen';
import { useGroupTree } from '@/hooks/useGroupTree';
import { useSearch } from '@/hooks/useSearch';
import { InviteActions } from './components/InviteActions';
import { MemberCard } from './components/MemberCard';

const FILTERS = {
  all: {},
  invited: { status: 'invited' },
  partners: { role: 'partner' },
  managers: { role: 'manager' },
  admins: { role: 'admin' },
  deactivated: { status: 'deactivated' },
};

/** All members and open invites, or those of the group `groupId`. */
export default function MembersScreen({ route, navigation }) {
  const { t } = useTranslation('admin');
  const groupId = route.params?.groupId;
  const search = useSearch();
  const [filter, setFilter] = useState('all');
  const [invitee, setInvitee] = useState(null);
  const members = useMembers({ q: search.q, groupId, ...FILTERS[filter] });
  const { tree } = useGroupTree();
  const open = (member) =>
    member.inviteId ? setInvitee(member) : navigation.navigate('Member', { id: member.userId });

  return (
    <DetailScreen title={t('members.title')} subtitle={tree.byId.get(groupId)?.name} scroll={false}>
      <View className="gap-1 px-4 pb-1">
        <SearchField label={t('members.search')} {...search.props} />
        <FilterChips
          options={Object.keys(FILTERS).map((value) => ({ value, label: t(`members.filters.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      </View>
      <QueryList
        dense
        query={members}
        keyExtractor={(member) => member.userId ?? member.inviteId}
        empty={{ icon: UsersRound, message: search.q ? t('common:noMatches') : t('members.empty') }}
        renderItem={({ item }) => <MemberCard member={item} tree={tree} onPress={() => open(item)} />}
      />
      <FloatingButton
        icon={UserPlus}
        label={t('invite.open')}
        onPress={() => navigation.navigate('Invite', groupId && { groupId })}
      />
      <InviteActions invitee={invitee} onClose={() => setInvitee(null)} />
    </DetailScreen>
  );
}
