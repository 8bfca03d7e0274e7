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
import { hasKeyboard } from '@/platform/keyboard';
import { PlacementFields } from './components/PlacementFields';

export default function NewGroupScreen({ route }) {
  const { t } = useTranslation('admin');
  const form = useForm({
    resolver: schemaResolver(newGroupSchema),
    defaultValues: {
      name: '',
      kind: route.params?.kind ?? 'location',
      parentId: route.params?.parentId ?? null,
      timeZone: null,
    },
  });
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });
  const saving = useSubmit(form, useCreateGroup(), {
    label: t('group.create'),
    another: { label: t('group.another'), field: 'name' },
    done: ({ name }) => t('group.created', { name }),
  });
  return (
    <ComposerScreen title={t('group.new')} {...saving}>
      <TextField control={control} name="name" label={t('name')} autoFocus={hasKeyboard()} />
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
