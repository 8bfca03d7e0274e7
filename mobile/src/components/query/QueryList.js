import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { Banner } from '../Banner';
import { EmptyState } from '../EmptyState';
import { List } from '../List';
import { OfflineBanner } from '../OfflineBanner';
import { hasContent, QueryFallback } from './QueryFallback';

const NO_ITEMS = [];

function FailureBanner({ onRetry, className }) {
  const { t } = useTranslation();
  const action = { label: t('retry'), onPress: () => onRetry() };
  return <Banner tone="warning" message={t('loadFailed')} action={action} className={className} />;
}

function NextPage({ query }) {
  const { t } = useTranslation();
  if (query.isFetchingNextPage) return <ActivityIndicator aria-label={t('loading')} style={{ margin: 16 }} />;
  return query.isFetchNextPageError ? <FailureBanner onRetry={query.fetchNextPage} className="mt-3" /> : null;
}

/**
 * An endless list over a list query, with its shimmer, `empty`, error and offline states.
 * `items` replaces the query's own, for a list that is filtered or merged on the device.
 */
export function QueryList({ query, items = query.items, empty, header, footer, ...listProps }) {
  const { t } = useTranslation();
  const [refreshing, setRefreshing] = useState(false);
  const ready = hasContent(query);

  const refresh = () => {
    setRefreshing(true);
    query.refetch().finally(() => setRefreshing(false));
  };

  return (
    <List
      data={ready ? items : NO_ITEMS}
      refreshing={refreshing && !query.isPaused}
      onRefresh={refresh}
      onEndReached={query.isFetchNextPageError ? undefined : query.loadMore}
      onEndReachedThreshold={1}
      ListEmptyComponent={
        ready ? empty && <EmptyState {...empty} /> : <QueryFallback query={query} dense={listProps.dense} />
      }
      ListHeaderComponent={
        <View>
          {ready && <OfflineBanner message={t('offlineCached')} className="mb-3" />}
          {ready && query.isRefetchError && <FailureBanner onRetry={query.refetch} className="mb-3" />}
          {header && <View className="gap-3 pb-3">{header}</View>}
        </View>
      }
      ListFooterComponent={
        <View>
          <NextPage query={query} />
          {footer}
        </View>
      }
      {...listProps}
    />
  );
}
