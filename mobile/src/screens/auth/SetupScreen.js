import Building2 from 'lucide-react-native/icons/building-2';
import Rocket from 'lucide-react-native/icons/rocket';
import { useTranslation } from 'react-i18next';
import { setupSchema } from '#domain/schemas/accounts.js';
import { SECTORS } from '#domain/roles.js';

import { setUp } from '@/api/auth';
import { Divider } from '@/components/Divider';
import { LanguageField } from '@/components/fields/LanguageField';
import { SelectField } from '@/components/fields/SelectField';
import { TextField } from '@/components/fields/TextField';

import { AccountPasswordField, EmailField, NameField } from './components/accountFields';
import { LinkPage } from './components/LinkPage';
import { SubmitButton } from './components/SubmitButton';
import { useAccountForm } from './hooks/useAccountForm';

export function SetupScreen({ link, onClose }) {
  const { t, i18n } = useTranslation('auth');
  const form = useAccountForm({
    schema: setupSchema,
    defaultValues: {
      token: link.token,
      organization: {
        sector: SECTORS[0],
        defaultLanguage: i18n.language,
        timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
      },
    },
    send: (details) => setUp(details).then(onClose),
  });
  const { control } = form;
  const sectors = SECTORS.map((value) => ({ value, label: t(`common:sectors.${value}`) }));

  return (
    <LinkPage
      link={link}
      onClose={onClose}
      isDead={form.isLinkDead}
      icon={Rocket}
      title={t('setup.title')}
      subtitle={t('setup.subtitle')}
    >
      <TextField
        control={control}
        name="organization.name"
        icon={Building2}
        label={t('setup.organization')}
        onSubmitEditing={form.submit}
      />
      <SelectField control={control} name="organization.sector" options={sectors} label={t('setup.sector')} />
      <LanguageField control={control} name="organization.defaultLanguage" label={t('setup.language')} />
      <Divider />
      <NameField form={form} />
      <EmailField form={form} />
      <AccountPasswordField form={form} isNew />
      <SubmitButton form={form} label={t('setup.submit')} />
    </LinkPage>
  );
}
