import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/Chip';
import { OptionSheet } from '@/components/OptionSheet';
import { ownLanguageOptions } from '@/i18n/languageOptions';
import { visitorLanguage } from '@/utils/visitorLanguage';

/** For someone who cannot read the language of the device that they were handed. */
export function LanguageButton() {
  const { t, i18n } = useTranslation('more');
  const [open, setOpen] = useState(false);
  const options = ownLanguageOptions();
  const { label } = options.find(({ value }) => value === i18n.language);
  return (
    <>
      <Chip
        tone="ink"
        icon={Languages}
        label={label}
        aria-label={`${t('language.title')}: ${label}`}
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionSheet
          title={t('language.title')}
          options={options}
          value={i18n.language}
          onChange={visitorLanguage.set}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
