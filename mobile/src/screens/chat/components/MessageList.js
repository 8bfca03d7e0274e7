import MessageSquareMore from 'lucide-react-native/icons/message-square-more';
import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { messageLane, useMessages } from '@/api/chat';
import { Banner } from '@/components/Banner';
import { EmptyState } from '@/components/EmptyState';
import { List } from '@/components/List';
import { hasContent, QueryFallback } from '@/components/query/QueryFallback';
import { useOutbox } from '@/hooks/useOutbox';
import { useUser } from '@/hooks/useSession';
import { layout } from '@/theme/tokens';
import { useMarkRead } from '../hooks/useMarkRead';
import { threadRows } from '../thread';
import { MessageRow } from './MessageRow';

const PADDING = { paddingHorizontal: layout.gutter, paddingBottom: 8 };
// Older pages arrive above without a jump, and new messages are followed only by someone who is at the end.
const ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.25,
  animateAutoScrollToBottom: false,
};

const keyOf = (row) => row.key;

function Earlier({ query }) {
  const { t } = useTranslation();
  if (query.isError) {
    const onPress = () => (query.isFetchNextPageError ? query.fetchNextPage() : query.refetch());
    return <Banner tone="warning" message={t('loadFailed')} action={{ label: t('retry'), onPress }} />;
  }
  return (
    <View className="h-8 justify-center">
      {query.isFetchingNextPage && <ActivityIndicator size={18} aria-label={t('loading')} />}
    </View>
  );
}

export function MessageList({ conversation, onChoose }) {
  const { t } = useTranslation('chat');
  const userId = useUser().id;
  const query = useMessages(conversation.id);
  const entries = useOutbox({ lane: messageLane(conversation.id) });
  const { items: messages } = query;
  const rows = useMemo(
    () => threadRows({ conversation, messages, entries, userId }),
    [conversation, messages, entries, userId],
  );
  useMarkRead(conversation, messages);

  const list = useRef(null);
  const lastQueuedId = entries.findLast(({ status }) => status === 'waiting')?.id;
  useEffect(() => {
    if (lastQueuedId) list.current?.scrollToEnd({ animated: false });
  }, [lastQueuedId]);

  if (!rows.length && hasContent(query))
    return <EmptyState icon={MessageSquareMore} message={t('sayHello')} />;
  if (!rows.length) {
    return (
      <View className="flex-1 overflow-hidden px-4">
        <QueryFallback query={query} />
      </View>
    );
  }
  return (
    <List
      // It starts at the end only when it is mounted, so it is mounted again once the history is there.
      key={hasContent(query)}
      ref={list}
      data={rows}
      keyExtractor={keyOf}
      // Each change makes new rows, so they are passed as their parts, most of which stay the same.
      renderItem={({ item: { key, ...row } }) => (
        <MessageRow {...row} inGroup={!conversation.direct} onChoose={onChoose} />
      )}
      ItemSeparatorComponent={undefined}
      // Rows that were added above later would push the end out of view.
      drawDistance={undefined}
      ListHeaderComponent={<Earlier query={query} />}
      contentContainerStyle={PADDING}
      maintainVisibleContentPosition={ANCHORING}
      onStartReached={query.isError ? undefined : query.loadMore}
      onStartReachedThreshold={1}
    />
  );
}
