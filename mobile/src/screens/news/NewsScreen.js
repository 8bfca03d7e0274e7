import Newspaper from 'lucide-react-native/icons/newspaper';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';
import { isManager } from '#domain/roles.js';
import { useArticles } from '@/api/news';
import { SearchField } from '@/components/fields/SearchField';
import { FilterChips } from '@/components/FilterChips';
import { QueryList } from '@/components/query/QueryList';
import { TabScreen } from '@/components/screen/TabScreen';
import { useSearch } from '@/hooks/useSearch';
import { useMembership, useUnread } from '@/hooks/useSession';
import { ArticleCard } from './components/ArticleCard';
import { usePrefetchedArticles } from './hooks/usePrefetchedArticles';

const FILTERS = {
  all: {},
  unread: { unread: true },
  draft: { status: 'draft' },
  scheduled: { status: 'scheduled' },
  archived: { status: 'archived' },
};
const READERS_FILTERS = ['all', 'unread'];
// Owners are told of each change of the percentage. Other managers in the audience ask.
const REACH_POLL_MS = 30_000;

const renderCard = ({ item }) => <ArticleCard article={item} />;

export default function NewsScreen({ navigation }) {
  const { t } = useTranslation('news');
  const { role } = useMembership();
  const unreadCount = useUnread('news');
  const writes = isManager(role);
  const [filter, setFilter] = useState('all');
  const search = useSearch();
  const refetchInterval = useIsFocused() && writes && REACH_POLL_MS;
  const articles = useArticles(
    { ...FILTERS[filter], q: search.q },
    { keepPrevious: Boolean(search.q), refetchInterval },
  );
  usePrefetchedArticles(articles.items);

  const write = { label: t('newArticle'), onPress: () => navigation.navigate('ArticleComposer') };
  const filters = (writes ? Object.keys(FILTERS) : READERS_FILTERS).map((value) => ({
    value,
    label: t(`filter.${value}`),
    count: value === 'unread' ? unreadCount : undefined,
  }));
  const emptyMessage = search.q
    ? t('common:noMatches')
    : t(`empty.${filter}`, writes ? { context: 'writer' } : {});

  return (
    <TabScreen title={t('common:tabs.News')} action={writes && write}>
      <View className="gap-1 px-4 pb-1">
        <SearchField {...search.props} />
        <FilterChips label={t('common:tabs.News')} options={filters} value={filter} onChange={setFilter} />
      </View>
      <QueryList
        query={articles}
        renderItem={renderCard}
        empty={{ icon: Newspaper, message: emptyMessage }}
      />
    </TabScreen>
  );
}
