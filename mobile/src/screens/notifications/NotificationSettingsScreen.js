import BellOff from 'lucide-react-native/icons/bell-off';
import ChartBar from 'lucide-react-native/icons/chart-bar';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageSquareMore from 'lucide-react-native/icons/message-square-more';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { useTranslation } from 'react-i18next';
import { NOTIFICATION_TOPICS } from '#domain/notifications.js';
import { showFailure } from '@/api/failures';
import { askPushPermission, pushPermission } from '@/api/notifications/device';
import {
  useChangeNotificationPreferences,
  useNotificationPreferences,
} from '@/api/notifications/preferences';
import { Banner } from '@/components/Banner';
import { SwitchField } from '@/components/fields/SwitchField';
import { QueryView } from '@/components/query/QueryView';
import { DetailScreen } from '@/components/screen/DetailScreen';
import { Section } from '@/components/Section';
import { SettingsGroup } from '@/components/SettingsRow';
import { Text } from '@/components/Text';
import { useMemberships } from '@/hooks/useSession';
import { pushChannel } from '@/platform/push/channel';
import { useSignal } from '@/utils/signal';

const ICONS = { news: Newspaper, tasks: ListChecks, chat: MessageSquareMore, polls: ChartBar };

function PermissionNotice() {
  const { t } = useTranslation('notifications');
  const permission = useSignal(pushPermission);
  const { openSettings } = pushChannel;
  const notice = {
    undetermined: {
      message: t('notAsked'),
      action: { label: t('turnOn'), onPress: () => askPushPermission().catch(showFailure) },
    },
    denied: openSettings
      ? { message: t('deniedOnPhone'), action: { label: t('settings'), onPress: openSettings } }
      : { message: t('deniedInBrowser') },
    unavailable: { message: t('unavailable') },
  }[permission];
  return notice ? <Banner tone="warning" icon={BellOff} {...notice} /> : null;
}

function Preferences({ membership: { orgId, orgName } }) {
  const { t } = useTranslation('notifications');
  const query = useNotificationPreferences(orgId);
  const change = useChangeNotificationPreferences(orgId);
  return (
    <Section title={orgName}>
      <QueryView query={query}>
        {(preferences) => (
          <SettingsGroup>
            {NOTIFICATION_TOPICS.map((topic) => (
              <SwitchField
                key={topic}
                icon={ICONS[topic]}
                label={t(`topics.${topic}`)}
                value={preferences[topic]}
                onChange={(isOn) => change.mutate({ [topic]: isOn })}
                className="px-4 py-2"
              />
            ))}
          </SettingsGroup>
        )}
      </QueryView>
    </Section>
  );
}

export default function NotificationSettingsScreen() {
  const { t } = useTranslation('notifications');
  const memberships = useMemberships();
  return (
    <DetailScreen title={t('title')}>
      <PermissionNotice />
      {memberships.map((membership) => (
        <Preferences key={membership.orgId} membership={membership} />
      ))}
      <Text variant="secondary">{t('explanation')}</Text>
    </DetailScreen>
  );
}
