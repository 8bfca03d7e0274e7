import ShieldOff from 'lucide-react-native/icons/shield-off';
import { useTranslation } from 'react-i18next';
import { useArticle } from '@/api/news';
import { EmptyState } from '@/components/EmptyState';
import { DetailScreen } from '@/components/screen/DetailScreen';
import { QueryScreen } from '@/components/screen/QueryScreen';

/** Gives an editor its article. An editor takes the text once, so a cached copy serves only if no newer can be had. */
export function EditableArticle({ id, children }) {
  const { t } = useTranslation();
  const query = useArticle(id, { refetchOnMount: 'always' });
  const isFresh = query.isFetchedAfterMount || query.isPaused;
  const refusal = (
    <DetailScreen>
      <EmptyState icon={ShieldOff} tone="muted" message={t('notAllowed')} />
    </DetailScreen>
  );
  return (
    <QueryScreen query={isFresh ? query : { ...query, data: undefined }}>
      {(article) => (article.canManage ? children(article) : refusal)}
    </QueryScreen>
  );
}
