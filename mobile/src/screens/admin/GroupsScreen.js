import Network from 'lucide-react-native/icons/network';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GROUP_ICONS } from '@/components/audience/groupIcons';
import { GroupList } from '@/components/audience/GroupList';
import { Card } from '@/components/Card';
import { ExternalMark } from '@/components/ExternalMark';
import { FilterChips } from '@/components/FilterChips';
import { DetailScreen } from '@/components/screen/DetailScreen';
import { FloatingButton } from '@/components/screen/TabScreen';
import { SettingsRow } from '@/components/SettingsRow';
import { useGroupTree } from '@/hooks/useGroupTree';

const FILTERS = { inUse: (group) => !group.archived, archived: (group) => group.archived };

export default function GroupsScreen({ navigation }) {
  const { t } = useTranslation('admin');
  const [filter, setFilter] = useState('inUse');
  const groups = useGroupTree(FILTERS[filter]);

  const renderGroup = (group, description) => (
    <Card flush>
      <SettingsRow
        icon={GROUP_ICONS[group.kind]}
        label={group.name}
        description={[description, group.timeZone].filter(Boolean).join(' · ')}
        trailing={group.kind === 'partner' && <ExternalMark />}
        chevron={false}
        onPress={() => navigation.navigate('Group', { id: group.id })}
      />
    </Card>
  );

  return (
    <DetailScreen title={t('groups.title')} scroll={false}>
      <View className="px-4 pb-2">
        <FilterChips
          options={Object.keys(FILTERS).map((value) => ({ value, label: t(`groups.filters.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      </View>
      <GroupList
        {...groups}
        renderGroup={renderGroup}
        empty={{ icon: Network, message: t(`groups.empty.${filter}`) }}
      />
      <FloatingButton label={t('group.new')} onPress={() => navigation.navigate('NewGroup')} />
    </DetailScreen>
  );
}
