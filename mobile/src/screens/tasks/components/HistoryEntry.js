import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import FilePlus from 'lucide-react-native/icons/file-plus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { IconText } from '@/components/IconText';
import { Text } from '@/components/Text';
import { formatDateTime, formatName } from '@/i18n/format';
import { personName } from '@/i18n/people';

import { STATE_LOOKS } from './StatePill';

const LOOKS = {
  ...STATE_LOOKS,
  assigned: STATE_LOOKS.sent,
  reminded: { tone: 'accent', icon: BellRing },
  extra: { tone: 'success', icon: FilePlus },
  returned: { tone: 'accent', icon: UserPlus },
};

// Any less is only the time on the way, or a clock that is a little off.
const OFFLINE_FROM_MS = 60_000;

export function HistoryEntry({ entry, checklist, isLast }) {
  const { t } = useTranslation('tasks');
  const navigation = useNavigation();
  const { kind, at, actor, locationName, deviceAt, checkedIds, reason, responseId } = entry;
  const names = [actor && personName(actor), locationName].filter(Boolean).map(formatName);
  const wasOffline = deviceAt && Math.abs(new Date(at) - new Date(deviceAt)) > OFFLINE_FROM_MS;
  return (
    <View className="flex-row gap-3">
      <View className="items-center gap-1 pt-0.5">
        <Icon {...LOOKS[kind]} />
        {!isLast && <View className="w-px flex-1 bg-line" />}
      </View>
      <View className="flex-1 items-start gap-1">
        <Text variant="strong">{t([`history.${kind}`, `states.${kind}`])}</Text>
        <Text variant="secondary">{formatDateTime(at)}</Text>
        {names.length > 0 && <Text variant="secondary">{names.join(' · ')}</Text>}
        {wasOffline && (
          <Text variant="secondary">{t('history.onDevice', { when: formatDateTime(deviceAt) })}</Text>
        )}
        {reason ? <Text>{reason}</Text> : null}
        {checklist
          .filter(({ id }) => checkedIds?.includes(id))
          .map(({ id, text }) => (
            <IconText key={id} icon={STATE_LOOKS.done.icon}>
              {text}
            </IconText>
          ))}
        {responseId && (
          <Button
            variant="secondary"
            size="small"
            className="mt-1"
            label={t('history.viewResponse')}
            onPress={() => navigation.navigate('FormResponse', { id: responseId })}
          />
        )}
      </View>
    </View>
  );
}
