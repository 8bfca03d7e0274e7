import { useTranslation } from 'react-i18next';
import { isPartner } from '#domain/roles.js';
import { useChangeGroupsOf, useMembers } from '@/api/members';
import { useSearch } from '@/hooks/useSearch';
import { toggled } from '@/utils/toggled';
import { Avatar } from '../Avatar';
import { Button } from '../Button';
import { ExternalMark } from '../ExternalMark';
import { SearchField } from '../fields/SearchField';
import { OptionRow } from '../OptionRow';
import { QueryList } from '../query/QueryList';
import { Sheet } from '../Sheet';

/** Puts people into a group and takes them out, one tick each. Mount it to show it. */
export function GroupPeopleSheet({ group, onClose }) {
  const { t } = useTranslation('admin');
  const search = useSearch();
  const members = useMembers({ q: search.q, status: 'active' });
  const change = useChangeGroupsOf();
  const mayJoin = ({ role, linked }) => !linked && (group.kind === 'partner' || !isPartner(role));

  return (
    <Sheet
      tall
      visible
      title={group.name}
      subtitle={t('group.peopleHint')}
      onClose={onClose}
      footer={<Button size="large" label={t('common:done')} onPress={onClose} />}
    >
      <SearchField label={t('members.search')} className="px-4 pb-2" {...search.props} />
      <QueryList
        dense
        query={members}
        items={members.items.filter(mayJoin)}
        empty={{ message: t('common:noMatches') }}
        renderItem={({ item: member }) => (
          <OptionRow
            multiple
            label={member.displayName}
            leading={<Avatar person={member} size={34} />}
            trailing={isPartner(member.role) && <ExternalMark />}
            selected={member.groupIds.includes(group.id)}
            onPress={() =>
              change.mutate({ userId: member.userId, groupIds: toggled(member.groupIds, group.id) })
            }
          />
        )}
      />
    </Sheet>
  );
}
