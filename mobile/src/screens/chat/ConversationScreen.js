import Globe from 'lucide-react-native/icons/globe';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConversation } from '@/api/chat';
import { Banner } from '@/components/Banner';
import { ExternalMark } from '@/components/ExternalMark';
import { OfflineBanner } from '@/components/OfflineBanner';
import { DetailScreen } from '@/components/screen/DetailScreen';
import { QueryScreen } from '@/components/screen/QueryScreen';
import { useMembership } from '@/hooks/useSession';
import { personName } from '@/i18n/people';
import { ConversationAvatar } from './components/ConversationAvatar';
import { MessageActions } from './components/MessageActions';
import { MessageComposer } from './components/MessageComposer';
import { MessageList } from './components/MessageList';
import { ParticipantsButton } from './components/ParticipantsButton';
import { useTypists } from './hooks/useTyping';
import { conversationName } from './naming';

function Footer({ conversation }) {
  const { t } = useTranslation('chat');
  const { id, direct, others, hasPartners } = conversation;
  if (!others.some(({ present }) => present)) return <Banner tone="muted" message={t('closed')} />;
  return (
    <>
      <OfflineBanner message={t('offline')} />
      {hasPartners && (
        <Banner tone="warning" icon={Globe} message={t(direct ? 'partnerReads' : 'partnersRead')} />
      )}
      <MessageComposer conversationId={id} />
    </>
  );
}

function Conversation({ conversation }) {
  const { t } = useTranslation('chat');
  const { orgName } = useMembership();
  const typists = useTypists(conversation);
  const [chosenRow, setChosenRow] = useState(null);
  const typing = typists.length > 1 ? t('severalTyping') : t('typing', { name: personName(typists[0]) });
  return (
    <DetailScreen
      scroll={false}
      leading={<ConversationAvatar conversation={conversation} size={40} />}
      title={conversationName(conversation)}
      subtitle={typists.length ? typing : t('common:postingIn', { name: orgName })}
      actions={
        conversation.direct ? (
          conversation.hasPartners && <ExternalMark />
        ) : (
          <ParticipantsButton others={conversation.others} />
        )
      }
      footer={<Footer conversation={conversation} />}
    >
      <MessageList conversation={conversation} onChoose={setChosenRow} />
      <MessageActions row={chosenRow} onClose={() => setChosenRow(null)} />
    </DetailScreen>
  );
}

export default function ConversationScreen({ route }) {
  const { t } = useTranslation();
  return (
    <QueryScreen query={useConversation(route.params.id)} title={t('tabs.Chat')}>
      {(conversation) => <Conversation conversation={conversation} />}
    </QueryScreen>
  );
}
