import { useTranslation } from 'react-i18next';
import { useArticle } from '@/api/news';
import { DetailScreen } from '@/components/screen/DetailScreen';
import { CoveragePanel } from './components/CoveragePanel';

export default function ArticleLanguagesScreen({ route, navigation }) {
  const { t } = useTranslation('news');
  const { id } = route.params;
  return (
    <DetailScreen title={t('languages.title')} subtitle={useArticle(id).data?.title}>
      <CoveragePanel
        id={id}
        onTranslate={(language) => navigation.navigate('ArticleTranslation', { id, language })}
      />
    </DetailScreen>
  );
}
