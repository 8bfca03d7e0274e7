import MessageSquareMore from 'lucide-react-native/icons/message-square-more';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { isPartner } from '#domain/roles.js';
import { useConversations } from '@/api/chat';
import { QueryList } from '@/components/query/QueryList';
import { TabScreen } from '@/components/screen/TabScreen';
import { useOpenItemId } from '@/context/OpenItemContext';
import { useMembership } from '@/hooks/useSession';
import { ConversationRow } from './components/ConversationRow';

export default function ChatScreen({ navigation }) {
  const { t } = useTranslation('chat');
  const conversations = useConversations();
  const openId = useOpenItemId();
  const { role } = useMembership();
  const renderRow = useCallback(
    ({ item }) => (
      <ConversationRow
        conversation={item}
        selected={item.id === openId}
        onPress={() => navigation.navigate('Conversation', { id: item.id })}
      />
    ),
    [openId, navigation],
  );
  return (
    <TabScreen
      title={t('common:tabs.Chat')}
      action={{ label: t('newChat'), onPress: () => navigation.navigate('NewChat') }}
    >
      <QueryList
        dense
        query={conversations}
        empty={{ icon: MessageSquareMore, message: t(isPartner(role) ? 'emptyForPartner' : 'empty') }}
        renderItem={renderRow}
      />
    </TabScreen>
  );
}
