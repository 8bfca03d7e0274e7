import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { retryEntry } from '@/api/outbox';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useOnline } from '@/hooks/useOnline';
import { formatTime } from '@/i18n/format';

const MARKS = {
  pending: { icon: Clock, tone: 'muted' },
  refused: { icon: CircleAlert, tone: 'danger' },
  sent: { icon: Check, tone: 'muted' },
  read: { icon: CheckCheck, tone: 'accent' },
};

/** The line beneath a message: its time and ticks, or in words that it has not left yet. */
export function MessageStatus({ message: { seq, sentAt, editedAt, deletedAt }, state }) {
  const { t } = useTranslation('chat');
  const mark = MARKS[state];
  return (
    <View className="flex-row items-center gap-1.5 px-1">
      {editedAt && !deletedAt && <Text variant="caption">{t('edited')}</Text>}
      <Text variant="caption">{seq ? formatTime(sentAt) : t(`state.${state}`)}</Text>
      {mark && (
        <View {...(seq && { accessible: true, role: 'img', 'aria-label': t(`state.${state}`) })}>
          <Icon {...mark} size={15} />
        </View>
      )}
    </View>
  );
}

/** Why a message is still on the device. Being offline is said once, above the composer. */
export function SendProblem({ entry }) {
  const { t } = useTranslation();
  const online = useOnline();
  const refused = entry.status === 'refused';
  if (!online && !refused) return null;
  return (
    <>
      <Text variant="secondary" tone={refused ? 'danger' : 'warning'}>
        {entry.error.message}
      </Text>
      <Button
        variant="text"
        size="small"
        icon={RotateCw}
        label={t('retry')}
        onPress={() => retryEntry(entry.id)}
      />
    </>
  );
}
