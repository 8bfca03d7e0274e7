import { clsx } from 'clsx';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { AttachmentList } from '@/components/files/AttachmentList';
import { PersonName } from '@/components/PersonName';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatDate } from '@/i18n/format';
import { isToday } from '../naming';
import { MessageStatus, SendProblem } from './MessageStatus';

function DayHeading({ time }) {
  const { t } = useTranslation('chat');
  return (
    <Text variant="caption" weight="semibold" className="pt-4 text-center">
      {isToday(time) ? t('today') : formatDate(time, { weekday: 'short' })}
    </Text>
  );
}

function Bubble({ message: { text, deletedAt }, own }) {
  const { t } = useTranslation('chat');
  const fill = own ? 'border-accent bg-accent' : 'border-line bg-card';
  return (
    <View
      className={clsx(
        'max-w-full rounded-card border px-4 py-2.5',
        own ? 'rounded-ee-md' : 'rounded-es-md',
        deletedAt ? 'border-line' : fill,
      )}
    >
      <Text selectable={!own} tone={deletedAt ? 'muted' : own ? 'onAccent' : 'ink'}>
        {deletedAt ? t('deleted') : text}
      </Text>
    </View>
  );
}

/** One message. A tap on one's own offers what can be done with it. */
export const MessageRow = memo(function MessageRow({ inGroup, onChoose, ...row }) {
  const { t } = useTranslation('chat');
  const { message, state, entry, startsDay, startsRun, endsRun } = row;
  const own = Boolean(state);
  const side = own ? 'items-end' : 'items-start';
  const hasBubble = Boolean(message.text || message.deletedAt);
  const choose = () => onChoose(row);
  const press = own &&
    !message.deletedAt && { onPress: choose, onLongPress: choose, accessibilityHint: t('ownHint') };
  const isNamed = inGroup && !own;
  const Body = press ? Touchable : View;

  return (
    <View>
      {startsDay && <DayHeading time={message.sentAt} />}
      <View
        className={clsx(
          'w-3/4 gap-1',
          side,
          own && 'self-end',
          startsRun ? 'pt-3' : 'pt-1',
          isNamed && 'ms-10',
        )}
      >
        {isNamed && startsRun && (
          <>
            <View className="absolute -start-10 top-3">
              <Avatar person={message.sender} size={32} />
            </View>
            <PersonName person={message.sender} variant="secondary" weight="semibold" />
          </>
        )}
        {message.attachments.length > 0 && (
          <View className="w-full max-w-xs">
            <AttachmentList attachments={message.attachments} />
          </View>
        )}
        <Body
          className={clsx('max-w-full gap-1 rounded-md', side, press && !hasBubble && 'min-h-touch')}
          {...press}
        >
          {hasBubble && <Bubble message={message} own={own} />}
          {(endsRun || entry || !hasBubble || message.editedAt) && (
            <MessageStatus message={message} state={state} />
          )}
        </Body>
        {entry?.error && <SendProblem entry={entry} />}
      </View>
    </View>
  );
});
