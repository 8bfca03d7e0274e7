import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { messageLane } from '@/api/chat';
import { isUnsentWork } from '@/api/outbox';
import { Card } from '@/components/Card';
import { CountBadge } from '@/components/CountBadge';
import { ExternalMark } from '@/components/ExternalMark';
import { Text } from '@/components/Text';
import { useOutbox } from '@/hooks/useOutbox';
import { useUser } from '@/hooks/useSession';
import { formatDate, formatTime } from '@/i18n/format';
import { personName } from '@/i18n/people';
import { conversationName, isToday, summaryOf } from '../naming';
import { ConversationAvatar } from './ConversationAvatar';

const timeOrDay = (time) => (isToday(time) ? formatTime(time) : formatDate(time));

function usePreview({ id, direct, lastMessage, unreadCount }) {
  const { t } = useTranslation('chat');
  const userId = useUser().id;
  const unsent = useOutbox({ lane: messageLane(id) }).findLast(isUnsentWork);
  if (unsent?.status === 'refused')
    return { tone: 'danger', line: t('preview.refused', { text: unsent.label }) };
  if (unsent) return { tone: 'warning', line: t('preview.pending', { text: unsent.label }) };
  if (!lastMessage) return { line: t('noMessages') };

  const text = summaryOf(lastMessage);
  const tone = unreadCount ? 'ink' : 'muted';
  if (lastMessage.sender.userId === userId) return { tone, line: t('preview.own', { text }) };
  return { tone, line: direct ? text : t('preview.other', { name: personName(lastMessage.sender), text }) };
}

export function ConversationRow({ conversation, ...card }) {
  const { hasPartners, unreadCount, lastMessageAt } = conversation;
  const { tone, line } = usePreview(conversation);
  return (
    <Card flush className="flex-row items-center gap-3 p-3" {...card}>
      <ConversationAvatar conversation={conversation} size={48} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text variant="strong" numberOfLines={1} className="shrink">
            {conversationName(conversation)}
          </Text>
          {hasPartners && <ExternalMark />}
          <Text variant="caption" tone={unreadCount ? 'accent' : 'muted'} className="ms-auto shrink-0">
            {timeOrDay(lastMessageAt)}
          </Text>
        </View>
        <View className="flex-row items-center gap-2">
          <Text variant="secondary" tone={tone} numberOfLines={1} className="flex-1">
            {line}
          </Text>
          <CountBadge count={unreadCount} />
        </View>
      </View>
    </Card>
  );
}
