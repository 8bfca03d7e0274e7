import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';
import { matchLanguage } from '#domain/languages.js';
import { IconText } from '@/components/IconText';
import { Text } from '@/components/Text';
import { formatLocale, languageName } from '@/i18n/format';

/** A form's description, and its language where that is not the reader's. */
export function FormIntro({ form: { description, shownLanguage } }) {
  const { t } = useTranslation('forms');
  return (
    <>
      {description ? <Text language={shownLanguage}>{description}</Text> : null}
      {!matchLanguage(formatLocale(), [shownLanguage]) && (
        <IconText icon={Languages}>{t('fill.shownIn', { language: languageName(shownLanguage) })}</IconText>
      )}
    </>
  );
}
