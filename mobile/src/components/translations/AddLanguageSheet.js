import { useTranslation } from 'react-i18next';
import { languageOptionFor, languageOptions } from '@/i18n/languageOptions';
import { OptionSheet } from '../OptionSheet';

/** Asks for any language but the `original`. */
export function AddLanguageSheet({ original, onAdd, onClose }) {
  const { t } = useTranslation('translations');
  return (
    <OptionSheet
      title={t('add')}
      options={languageOptions().filter(({ value }) => value !== original)}
      optionFor={languageOptionFor}
      onChange={(tag) => tag !== original && onAdd(tag)}
      onClose={onClose}
    />
  );
}
