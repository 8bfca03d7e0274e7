import { useTranslation } from 'react-i18next';
import { useDocument } from '@/api/documents';
import { QueryScreen } from '@/components/screen/QueryScreen';
import { Reader } from './components/Reader';

export default function DocumentScreen({ route }) {
  const { t } = useTranslation('documents');
  const query = useDocument(route.params.id);
  return (
    <QueryScreen query={query} title={t('title')}>
      {(document) => <Reader key={document.fileUrl} document={document} />}
    </QueryScreen>
  );
}
