import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useOnline } from '@/hooks/useOnline';
import { EmptyState } from '../EmptyState';
import { ShimmerCards } from './Shimmer';

const isRefused = (query) => Boolean(query.error?.isGone);

/** A saved copy outlasts a failure to reach the server, but not the server's refusal. */
export const hasContent = (query) => query.data !== undefined && !isRefused(query);

/** What stands in for a query's content: offline, an error with retry, or a shimmer. */
export function QueryFallback({ query, shimmerCount, dense }) {
  const { t } = useTranslation();
  const online = useOnline();
  if (isRefused(query)) return <EmptyState icon={CircleAlert} tone="muted" message={query.error.message} />;
  if (!online) return <EmptyState icon={WifiOff} tone="warning" message={t('offlineEmpty')} />;
  if (!query.error) return <ShimmerCards count={shimmerCount} dense={dense} />;
  return (
    <EmptyState
      icon={CircleAlert}
      tone="danger"
      message={query.error.status ? query.error.message : t('loadFailed')}
      action={{ label: t('retry'), busy: query.isFetching, onPress: () => query.refetch() }}
    />
  );
}
