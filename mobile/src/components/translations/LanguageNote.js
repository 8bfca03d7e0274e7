import Bot from 'lucide-react-native/icons/bot';
import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';
import { useReadsOriginal } from '@/hooks/useReaderLanguage';
import { languageName } from '@/i18n/format';
import { IconText } from '../IconText';

/** Says when a task or form is not in the reader's language, or is in a machine's words. */
export function LanguageNote({ item }) {
  const { t } = useTranslation('translations');
  if (useReadsOriginal(item))
    return (
      <IconText icon={Languages}>{t('shownIn', { language: languageName(item.shownLanguage) })}</IconText>
    );
  return item.machineTranslated ? <IconText icon={Bot}>{t('machine')}</IconText> : null;
}
