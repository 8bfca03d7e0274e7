import { useIsFocused } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { markArticleRead, useArticle } from '@/api/news';
import { CopiesRow } from '@/components/copies/CopiesRow';
import { Divider } from '@/components/Divider';
import { AttachmentList } from '@/components/files/AttachmentList';
import { AuthorizedImage } from '@/components/files/AuthorizedImage';
import { IconText } from '@/components/IconText';
import { OfflineBanner } from '@/components/OfflineBanner';
import { PersonRow } from '@/components/PersonRow';
import { DetailScreen } from '@/components/screen/DetailScreen';
import { QueryScreen } from '@/components/screen/QueryScreen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { FileHolder } from '@/context/FileHolderContext';
import { useOrganizationLine } from '@/hooks/useOrganizationLine';
import { formatDateTime } from '@/i18n/format';
import {
  AcknowledgedNote,
  AcknowledgementFooter,
  needsAcknowledgementFooter,
} from './components/Acknowledgement';
import { ArticleBody } from './components/ArticleBody';
import { ArticleActions, ReachRow } from './components/ArticleManagement';
import { ArticlePills } from './components/ArticlePills';
import { LanguageBar } from './components/LanguageBar';
import { useAcknowledgement } from './hooks/useAcknowledgement';

const COVER = { aspectRatio: 2.4 };

function useMarkRead({ id, orgId, unread }) {
  const isDue = useIsFocused() && unread;
  useEffect(() => {
    if (isDue) markArticleRead({ id, orgId });
  }, [isDue, id, orgId]);
}

function TrackingNote({ article: { readTracking, smallAudience } }) {
  const { t } = useTranslation('news');
  const isHidden = readTracking === 'aggregate' && !smallAudience;
  return (
    <IconText icon={isHidden ? EyeOff : Eye}>
      {t(`tracking.${smallAudience ? 'small' : readTracking}`)}
    </IconText>
  );
}

function Article({ article }) {
  const { t } = useTranslation('news');
  const [chosen, choose] = useState();
  const texts = { [article.language]: article.original, ...article.translations };
  const language = chosen in texts ? chosen : article.shownLanguage;
  const { title, body } = texts[language];
  const { cover, attachments, publishedAt, revision } = article;
  const acknowledgement = useAcknowledgement(article);
  useMarkRead(article);

  const dates = publishedAt && [formatDateTime(publishedAt), revision > 1 && t('revision', { revision })];
  return (
    <DetailScreen
      subtitle={useOrganizationLine()}
      actions={article.canManage && <ArticleActions article={article} />}
      footer={
        needsAcknowledgementFooter(acknowledgement) && (
          <AcknowledgementFooter article={article} language={language} acknowledgement={acknowledgement} />
        )
      }
    >
      <OfflineBanner message={t('common:offlineCached')} />
      {cover && (
        <View style={COVER} className="overflow-hidden rounded-card bg-input">
          <AuthorizedImage file={cover} />
          <AuthorizedImage full file={cover} />
        </View>
      )}
      <ArticlePills article={{ ...article, unread: false }} />
      <Text variant="title" language={language} selectable>
        {title}
      </Text>
      <PersonRow person={article.author} size={36} detail={dates?.filter(Boolean).join(' · ')} />
      {article.reach && <ReachRow article={article} />}
      {article.canManage && <CopiesRow id={article.id} />}
      <LanguageBar article={article} language={language} onChange={choose} />
      <ArticleBody body={body} language={language} images={article.images} />
      {attachments.length > 0 && (
        <Section title={t('files:attachments')}>
          <AttachmentList attachments={attachments} />
        </Section>
      )}
      <AcknowledgedNote article={article} />
      <Divider />
      <TrackingNote article={article} />
    </DetailScreen>
  );
}

export default function ArticleScreen({ route }) {
  return (
    <QueryScreen query={useArticle(route.params.id)}>
      {(article) => (
        <FileHolder kind="article" id={article.id}>
          <Article article={article} />
        </FileHolder>
      )}
    </QueryScreen>
  );
}
