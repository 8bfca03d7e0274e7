import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isPartner } from '#domain/roles.js';
import { usePeople } from '@/api/members';
import { useSearch } from '@/hooks/useSearch';
import { useMembership } from '@/hooks/useSession';
import { Avatar } from '../Avatar';
import { ExternalMark } from '../ExternalMark';
import { SearchField } from '../fields/SearchField';
import { OptionRow } from '../OptionRow';
import { QueryList } from '../query/QueryList';

/** A search over the people whom this person may find, with a checkbox on each. */
export function PeopleList({ selectedIds, onToggle, managersOnly, excludeIds = [], header }) {
  const { t } = useTranslation('audience');
  const search = useSearch();
  const people = usePeople({ q: search.q, managersOnly });
  const { role, orgName } = useMembership();
  const nobody = isPartner(role) ? t('partners:noContacts', { name: orgName }) : t('noPeople');
  const selected = new Set(selectedIds);
  return (
    <View className="flex-1">
      <SearchField label={t('searchPeople')} className="px-4 pb-2" {...search.props} />
      <QueryList
        dense
        query={people}
        items={people.items.filter(({ userId }) => !excludeIds.includes(userId))}
        header={header}
        empty={{ message: search.q ? t('common:noMatches') : nobody }}
        renderItem={({ item: person }) => (
          <OptionRow
            multiple
            label={person.displayName}
            leading={<Avatar person={person} size={34} />}
            trailing={person.external && <ExternalMark />}
            selected={selected.has(person.userId)}
            onPress={() => onToggle(person)}
          />
        )}
      />
    </View>
  );
}
