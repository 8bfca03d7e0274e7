import Mail from 'lucide-react-native/icons/mail';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { newOrganizationSchema } from '#domain/schemas/accounts.js';
import { useCreateOrganization } from '@/api/organizations';
import { TextField } from '@/components/fields/TextField';
import { ComposerScreen } from '@/components/screen/ComposerScreen';
import { useMembership } from '@/hooks/useSession';
import { useSubmit } from '@/hooks/useSubmit';
import { schemaResolver } from '@/i18n/validation';
import { OrganizationFields } from './components/OrganizationFields';

export default function NewOrganizationScreen() {
  const { t } = useTranslation('admin');
  const { defaultLanguage, timeZone } = useMembership();
  const form = useForm({
    resolver: schemaResolver(newOrganizationSchema),
    defaultValues: { name: '', sector: 'other', defaultLanguage, timeZone, adminEmail: '' },
  });
  const saving = useSubmit(form, useCreateOrganization(), {
    label: t('newOrganization.create'),
    done: ({ name }) => t('newOrganization.created', { name }),
  });
  return (
    <ComposerScreen title={t('newOrganization.title')} subtitle={null} {...saving}>
      <OrganizationFields control={form.control} />
      <TextField
        control={form.control}
        name="adminEmail"
        kind="email"
        autoComplete="off"
        icon={Mail}
        label={t('newOrganization.adminEmail')}
        hint={t('newOrganization.adminHint')}
      />
    </ComposerScreen>
  );
}
