import Archive from 'lucide-react-native/icons/archive';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { groupChangesSchema } from '#domain/schemas/members.js';
import { useChangeGroup, useGroup } from '@/api/groups';
import { Banner } from '@/components/Banner';
import { TextField } from '@/components/fields/TextField';
import { LinkedGroupNotice } from '@/components/partners/LinkedGroupNotice';
import { ComposerScreen } from '@/components/screen/ComposerScreen';
import { QueryScreen } from '@/components/screen/QueryScreen';
import { useSubmit } from '@/hooks/useSubmit';
import { schemaResolver } from '@/i18n/validation';
import { GroupActions } from './components/GroupActions';
import { PlacementFields } from './components/PlacementFields';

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
  const { t } = useTranslation('admin');
  return (
    <QueryScreen query={useGroup(route.params.id)} title={t('groups.title')}>
      {(group) => <GroupForm group={group} />}
    </QueryScreen>
  );
}
