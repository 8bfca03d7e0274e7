import { useTranslation } from 'react-i18next';
import { SECTORS } from '#domain/roles.js';
import { LanguageField } from '@/components/fields/LanguageField';
import { SelectField } from '@/components/fields/SelectField';
import { TextField } from '@/components/fields/TextField';
import { TimeZoneField } from '@/components/fields/TimeZoneField';

export function OrganizationFields({ control }) {
  const { t } = useTranslation('admin');
  return (
    <>
      <TextField control={control} name="name" label={t('name')} />
      <SelectField
        control={control}
        name="sector"
        label={t('organization.sector')}
        options={SECTORS.map((value) => ({ value, label: t(`common:sectors.${value}`) }))}
      />
      <LanguageField
        control={control}
        name="defaultLanguage"
        label={t('organization.language')}
        hint={t('organization.languageHint')}
      />
      <TimeZoneField
        control={control}
        name="timeZone"
        label={t('timeZone')}
        hint={t('organization.timeZoneHint')}
      />
    </>
  );
}
