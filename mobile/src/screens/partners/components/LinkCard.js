import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Network from 'lucide-react-native/icons/network';
import UserCheck from 'lucide-react-native/icons/user-check';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { IconText } from '@/components/IconText';
import { StatusPill } from '@/components/StatusPill';
import { Text } from '@/components/Text';
import { formatDateTime } from '@/i18n/format';
import { EndDate } from './EndDate';

const STATUS_TONES = { offered: 'draft', active: 'success', ended: 'muted' };

export function LinkCard({ link, onPress }) {
  const { t } = useTranslation('partners');
  const { status, side, groupName, otherOrgName, endsAt, codeExpiresAt, peopleCount, waitingCount } = link;
  return (
    <Card onPress={onPress}>
      <View className="flex-row items-start justify-between gap-2">
        <Text variant="strong" className="shrink">
          {otherOrgName ?? t('links.unaccepted')}
        </Text>
        <StatusPill tone={STATUS_TONES[status]} label={t(`links.status.${status}`)} />
      </View>
      <View className="gap-1">
        <IconText icon={Network}>
          {status === 'ended' ? groupName : t(`links.side.${side}`, { group: groupName })}
        </IconText>
        {status === 'active' && (
          <IconText icon={UsersRound}>{t('audience:people', { count: peopleCount })}</IconText>
        )}
        {waitingCount > 0 && (
          <IconText icon={UserCheck} tone="warning">
            {t('links.waiting', { number: waitingCount })}
          </IconText>
        )}
        {status === 'offered' && (
          <IconText icon={CalendarClock}>
            {t('links.codeUntil', { time: formatDateTime(codeExpiresAt) })}
          </IconText>
        )}
        {status !== 'ended' && endsAt && <EndDate time={endsAt} />}
      </View>
    </Card>
  );
}
