import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { GROUP_KINDS } from '#domain/roles.js';
import { newGroupSchema } from '#domain/schemas/members.js';
import { useCreateGroup } from '@/api/groups';
import { ChoiceField } from '@/components/fields/ChoiceField';
import { TextField } from '@/components/fields/TextField';
import { ComposerScreen } from '@/components/screen/ComposerScreen';
import { useSubmit } from '@/hooks/useSubmit';
import { schemaResolver } from '@/i18n/validation';
import { PlacementFields } from './components/PlacementFields';

export default function NewGroupScreen() {
  const { t } = useTranslation('admin');
  const form = useForm({
    resolver: schemaResolver(newGroupSchema),
    defaultValues: { name: '', kind: 'location', parentId: null, timeZone: null },
  });
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });
  const saving = useSubmit(form, useCreateGroup(), {
    label: t('group.create'),
    done: ({ name }) => t('group.created', { name }),
  });
  return (
    <ComposerScreen title={t('group.new')} {...saving}>
      <TextField control={control} name="name" label={t('name')} />
      <ChoiceField
        control={control}
        name="kind"
        label={t('group.kind')}
        options={GROUP_KINDS.map((value) => ({
          value,
          label: t(`common:groupKinds.${value}`),
          description: t(`kindHints.${value}`),
        }))}
        onChange={(chosen) => chosen === 'partner' && form.setValue('parentId', null)}
      />
      <PlacementFields control={control} kind={kind} />
    </ComposerScreen>
  );
}
