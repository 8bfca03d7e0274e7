import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { linkChangesSchema } from '#domain/schemas/partners.js';
import { useChangeLink, useLink } from '@/api/partners';
import { ComposerScreen } from '@/components/screen/ComposerScreen';
import { QueryScreen } from '@/components/screen/QueryScreen';
import { useSubmit } from '@/hooks/useSubmit';
import { schemaResolver } from '@/i18n/validation';
import { TermsFields } from './components/LinkFields';

function TermsForm({ link: { id, requiresApproval, endsAt } }) {
  const { t } = useTranslation('partners');
  const form = useForm({
    resolver: schemaResolver(linkChangesSchema),
    defaultValues: { requiresApproval, endsAt },
  });
  const saving = useSubmit(form, useChangeLink(id), {
    label: t('common:save'),
    done: () => t('common:saved'),
  });
  return (
    <ComposerScreen title={t('terms.title')} {...saving}>
      <TermsFields control={form.control} />
    </ComposerScreen>
  );
}

export default function LinkTermsScreen({ route }) {
  const { t } = useTranslation('partners');
  return (
    <QueryScreen title={t('terms.title')} query={useLink(route.params.id)}>
      {(link) => <TermsForm link={link} />}
    </QueryScreen>
  );
}
