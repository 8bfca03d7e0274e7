import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Network from 'lucide-react-native/icons/network';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useChangeGroup } from '@/api/groups';
import { GroupPeopleSheet } from '@/components/people/GroupPeopleSheet';
import { SettingsGroup, SettingsRow } from '@/components/SettingsRow';
import { confirm } from '@/utils/confirm';

export function GroupActions({ group }) {
  const { id, name, kind, archived, memberCount } = group;
  const { t } = useTranslation('admin');
  const navigation = useNavigation();
  const change = useChangeGroup(id);
  const [isChoosing, setChoosing] = useState(false);

  async function flipArchived() {
    const question = {
      title: t('group.archiveQuestion', { name }),
      message: t('group.archiveEffect'),
      confirmLabel: t('group.archive'),
      destructive: true,
    };
    if (archived || (await confirm(question))) change.mutate({ archived: !archived });
  }

  return (
    <>
      <SettingsGroup>
        <SettingsRow
          icon={UsersRound}
          label={t('members.title')}
          value={t('audience:people', { count: memberCount })}
          onPress={() => navigation.navigate('Members', { groupId: id })}
        />
        {!archived && (
          <SettingsRow icon={UserPlus} label={t('group.people')} onPress={() => setChoosing(true)} />
        )}
        {!archived && kind !== 'partner' && (
          <SettingsRow
            icon={Network}
            label={t('group.addInside')}
            onPress={() =>
              navigation.navigate('NewGroup', { parentId: id, kind: kind === 'region' ? 'location' : 'team' })
            }
          />
        )}
        <SettingsRow
          chevron={false}
          destructive={!archived}
          disabled={change.isPending}
          icon={archived ? ArchiveRestore : Archive}
          label={archived ? t('group.restore') : t('group.archive')}
          onPress={flipArchived}
        />
      </SettingsGroup>
      {isChoosing && <GroupPeopleSheet group={group} onClose={() => setChoosing(false)} />}
    </>
  );
}
