import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useArticle, useRevisions } from '@/api/news';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { PersonRow } from '@/components/PersonRow';
import { QueryList } from '@/components/query/QueryList';
import { DetailScreen } from '@/components/screen/DetailScreen';
import { StatusPill } from '@/components/StatusPill';
import { Text } from '@/components/Text';
import { formatDateTime } from '@/i18n/format';
import { ArticleBody } from './components/ArticleBody';

const keyOf = ({ revision }) => String(revision);

export default function ArticleRevisionsScreen({ route }) {
  const { t } = useTranslation('news');
  const article = useArticle(route.params.id).data;
  const [opened, setOpened] = useState(null);

  function renderRevision({ item: { revision, editor, createdAt, material, title, body, language } }) {
    const isOpen = opened === revision;
    return (
      <Card>
        <PersonRow
          person={editor}
          size={36}
          detail={`${t('revision', { revision })} · ${formatDateTime(createdAt)}`}
        />
        {material && <StatusPill tone="warning" label={t('field.material')} className="self-start" />}
        <Text variant="strong" language={language}>
          {title}
        </Text>
        {isOpen && <ArticleBody body={body} language={language} images={article?.images} />}
        <Button
          variant="secondary"
          size="small"
          label={t(isOpen ? 'revisions.hide' : 'revisions.show')}
          onPress={() => setOpened(isOpen ? null : revision)}
        />
      </Card>
    );
  }

  return (
    <DetailScreen scroll={false} title={t('revisions.title')} subtitle={article?.title}>
      <QueryList
        query={useRevisions(route.params.id)}
        keyExtractor={keyOf}
        extraData={opened}
        renderItem={renderRevision}
      />
    </DetailScreen>
  );
}
