import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components/OptionSheet';
import { visitorLanguage } from '@/utils/visitorLanguage';

export function LanguageSheet({ options, onClose }) {
  const { t, i18n } = useTranslation('more');
  return (
    <OptionSheet
      title={t('language.title')}
      options={options}
      value={i18n.language}
      onChange={visitorLanguage.set}
      onClose={onClose}
    />
  );
}
