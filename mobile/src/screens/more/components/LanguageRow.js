import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useChangeProfile } from '@/api/profile';
import { OptionSheet } from '@/components/OptionSheet';
import { SettingsRow } from '@/components/SettingsRow';
import { useMembership, useUser } from '@/hooks/useSession';
import { languageName } from '@/i18n/format';
import { languageOptionFor, languageOptions, ownLanguageOptions } from '@/i18n/languageOptions';

export function LanguageRow() {
  const { t } = useTranslation('more');
  const { language } = useUser();
  const { defaultLanguage } = useMembership();
  const change = useChangeProfile();
  const [open, setOpen] = useState(false);
  const followOrganization = {
    value: null,
    label: t('language.default'),
    description: languageName(defaultLanguage),
  };
  return (
    <>
      <SettingsRow
        icon={Languages}
        label={t('language.title')}
        value={languageName(language ?? defaultLanguage)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionSheet
          title={t('language.title')}
          subtitle={t('language.hint')}
          options={[followOrganization, ...languageOptions(ownLanguageOptions())]}
          optionFor={languageOptionFor}
          value={language}
          onChange={(tag) => change.mutate({ language: tag })}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
