import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import Languages from 'lucide-react-native/icons/languages';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { AuthorizedImage } from '@/components/files/AuthorizedImage';
import { IconText } from '@/components/IconText';
import { ProgressBar } from '@/components/progress/ProgressBar';
import { Text } from '@/components/Text';
import { FileHolder } from '@/context/FileHolderContext';
import { useOpenItemId } from '@/context/OpenItemContext';
import { useReadsOriginal } from '@/hooks/useReaderLanguage';
import { formatName, formatNumber, formatRelative, languageName } from '@/i18n/format';
import { personName } from '@/i18n/people';
import { ArticlePills, readShare } from './ArticlePills';

const COVER = { aspectRatio: 2.4 };

function ReachLine({ reach }) {
  const { t } = useTranslation('news');
  const label = t('readShare', { percent: readShare(reach) });
  return (
    <View className="flex-row items-center gap-3">
      <IconText icon={Eye} tone="accent" weight="semibold">
        {label}
      </IconText>
      <View aria-hidden className="flex-1">
        <ProgressBar value={reach.read} total={reach.recipients} label={label} height={4} />
      </View>
    </View>
  );
}

export function ArticleCard({ article }) {
  const navigation = useNavigation();
  const { id, cover, shownLanguage, unread, attachmentCount, reach } = article;
  const untranslated = useReadsOriginal(article);
  const isUnwritten = article.status === 'draft' && article.canManage;
  const open = () => navigation.navigate(isUnwritten ? 'ArticleComposer' : 'Article', { id });
  return (
    <Card flush selected={useOpenItemId() === id} onPress={open}>
      {cover && (
        <View style={COVER} className="bg-input">
          <FileHolder kind="article" id={id}>
            <AuthorizedImage file={cover} />
          </FileHolder>
        </View>
      )}
      <View className="gap-2 p-4">
        <ArticlePills article={article} />
        <Text
          variant="strong"
          weight={unread ? 'bold' : 'semibold'}
          language={shownLanguage}
          numberOfLines={3}
        >
          {article.title}
        </Text>
        {article.excerpt ? (
          <Text variant="secondary" language={shownLanguage} numberOfLines={2}>
            {article.excerpt}
          </Text>
        ) : null}
        <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1 pt-1">
          <Text variant="caption" className="shrink grow">
            {`${formatName(personName(article.author))} · ${formatRelative(article.publishedAt ?? article.updatedAt)}`}
          </Text>
          {untranslated && <IconText icon={Languages}>{languageName(shownLanguage)}</IconText>}
          {attachmentCount > 0 && <IconText icon={Paperclip}>{formatNumber(attachmentCount)}</IconText>}
        </View>
        {reach && <ReachLine reach={reach} />}
      </View>
    </Card>
  );
}
