import Bot from 'lucide-react-native/icons/bot';
import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/Banner';
import { FilterChips } from '@/components/FilterChips';
import { IconText } from '@/components/IconText';
import { useReadsOriginal } from '@/hooks/useReaderLanguage';
import { languageName } from '@/i18n/format';

/** Says where the shown text comes from, and switches between the article's languages. */
export function LanguageBar({ article, language, onChange }) {
  const { t } = useTranslation('news');
  const untranslated = useReadsOriginal(article);
  const tags = [...new Set([article.shownLanguage, article.language, ...Object.keys(article.translations)])];
  if (tags.length === 1 && !untranslated) return null;

  const translation = article.translations[language];
  const original = { language: languageName(article.language) };
  const showOriginal = { label: t('note.showOriginal'), onPress: () => onChange(article.language) };
  const note = translation ? 'translated' : untranslated ? 'untranslated' : 'original';
  return (
    <View className="gap-1">
      <IconText icon={Languages}>{t(`note.${note}`, original)}</IconText>
      {tags.length > 1 && (
        <FilterChips
          label={t('languages.title')}
          options={tags.map((tag) => ({ value: tag, label: languageName(tag) }))}
          value={language}
          onChange={onChange}
        />
      )}
      {translation?.outdated && <Banner tone="warning" message={t('note.outdated')} action={showOriginal} />}
      {translation?.machine && <Banner tone="draft" icon={Bot} message={t('translations:machine')} />}
    </View>
  );
}
