import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/Chip';
import { useLazyCode } from '@/hooks/useLazyCode';
import { ownLanguageOptions } from '@/i18n/languageOptions';

// The sheet brings the list library, which the sign-in screen's first load does without.
const loadSheet = () => import('./LanguageSheet');

function LazySheet(props) {
  const { data: code } = useLazyCode(loadSheet);
  return code && <code.LanguageSheet {...props} />;
}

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
      {open && <LazySheet options={options} onClose={() => setOpen(false)} />}
    </>
  );
}
