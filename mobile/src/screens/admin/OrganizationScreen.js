import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { organizationChangesSchema, READ_TRACKING_MODES } from '#domain/schemas/accounts.js';
import { useChangeOrganization, useOrganization } from '@/api/organizations';
import { ChoiceField } from '@/components/fields/ChoiceField';
import { SwitchField } from '@/components/fields/SwitchField';
import { ComposerScreen } from '@/components/screen/ComposerScreen';
import { QueryScreen } from '@/components/screen/QueryScreen';
import { useSubmit } from '@/hooks/useSubmit';
import { schemaResolver } from '@/i18n/validation';
import { OrganizationFields } from './components/OrganizationFields';

function OrganizationForm({
  organization: { name, sector, defaultLanguage, timeZone, readTracking, membersPostToAll },
}) {
  const { t } = useTranslation('admin');
  const form = useForm({
    resolver: schemaResolver(organizationChangesSchema),
    values: { name, sector, defaultLanguage, timeZone, readTracking, membersPostToAll },
    resetOptions: { keepDirtyValues: true },
  });
  const { control } = form;
  const saving = useSubmit(form, useChangeOrganization(), {
    label: t('common:save'),
    done: () => t('common:saved'),
  });
  return (
    <ComposerScreen title={t('organization.title')} {...saving}>
      <OrganizationFields control={control} />
      <ChoiceField
        control={control}
        name="readTracking"
        label={t('more:readTracking.title')}
        hint={t('organization.trackingHint')}
        options={READ_TRACKING_MODES.map((value) => ({
          value,
          label: t(`organization.tracking.${value}`),
          description: t(`more:readTracking.${value}`),
        }))}
      />
      <SwitchField
        control={control}
        name="membersPostToAll"
        label={t('organization.postToAll')}
        hint={t('organization.postToAllHint')}
      />
    </ComposerScreen>
  );
}

export default function OrganizationScreen() {
  const { t } = useTranslation('admin');
  return (
    <QueryScreen query={useOrganization()} title={t('organization.title')}>
      {(organization) => <OrganizationForm organization={organization} />}
    </QueryScreen>
  );
}
