import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { groupChangesSchema } from '#domain/schemas/members.js';
import { useChangeGroup, useGroup } from '@/api/groups';
import { Banner } from '@/components/Banner';
import { TextField } from '@/components/fields/TextField';
import { LinkedGroupNotice } from '@/components/partners/LinkedGroupNotice';
import { ComposerScreen } from '@/components/screen/ComposerScreen';
import { QueryScreen } from '@/components/screen/QueryScreen';
import { SettingsGroup, SettingsRow } from '@/components/SettingsRow';
import { useSubmit } from '@/hooks/useSubmit';
import { schemaResolver } from '@/i18n/validation';
import { confirm } from '@/utils/confirm';
import { PlacementFields } from './components/PlacementFields';

function GroupActions({ group: { id, name, archived, memberCount } }) {
  const { t } = useTranslation('admin');
  const navigation = useNavigation();
  const change = useChangeGroup(id);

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
    <SettingsGroup>
      <SettingsRow
        icon={UsersRound}
        label={t('members.title')}
        value={t('audience:people', { count: memberCount })}
        onPress={() => navigation.navigate('Members', { groupId: id })}
      />
      <SettingsRow
        chevron={false}
        destructive={!archived}
        disabled={change.isPending}
        icon={archived ? ArchiveRestore : Archive}
        label={archived ? t('group.restore') : t('group.archive')}
        onPress={flipArchived}
      />
    </SettingsGroup>
  );
}

function GroupForm({ group }) {
  const { t } = useTranslation('admin');
  const { id, name, kind, parentId, timeZone } = group;
  const form = useForm({
    resolver: schemaResolver(groupChangesSchema),
    values: { name, parentId, timeZone },
    resetOptions: { keepDirtyValues: true },
  });
  const saving = useSubmit(form, useChangeGroup(id), {
    label: t('common:save'),
    done: () => t('common:saved'),
  });
  return (
    <ComposerScreen title={name} subtitle={t(`common:groupKinds.${kind}`)} {...saving}>
      {group.archived && <Banner tone="warning" icon={Archive} message={t('group.isArchived')} />}
      <LinkedGroupNotice groupId={id} />
      <TextField control={form.control} name="name" label={t('name')} />
      <PlacementFields control={form.control} kind={kind} groupId={id} />
      <GroupActions group={group} />
    </ComposerScreen>
  );
}

export default function GroupScreen({ route }) {
  return (
    <QueryScreen query={useGroup(route.params.id)}>{(group) => <GroupForm group={group} />}</QueryScreen>
  );
}
