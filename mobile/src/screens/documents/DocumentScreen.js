import { useTranslation } from 'react-i18next';
import { useDocument } from '@/api/documents';
import { hasContent, QueryFallback } from '@/components/query/QueryFallback';
import { DetailScreen } from '@/components/screen/DetailScreen';
import { Reader } from './components/Reader';

export default function DocumentScreen({ route }) {
  const { t } = useTranslation('documents');
  const query = useDocument(route.params.id);
  if (hasContent(query)) return <Reader key={query.data.fileUrl} document={query.data} />;
  return (
    <DetailScreen title={t('title')}>
      <QueryFallback query={query} shimmerCount={1} />
    </DetailScreen>
  );
}
