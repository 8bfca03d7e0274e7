import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMembership, useMemberships } from '@/hooks/useSession';
import { Button } from '../Button';
import { CountBadge } from '../CountBadge';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { NotificationsOffBanner } from '../NotificationsOffBanner';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Screen } from './Screen';

const unreadIn = (memberships) => memberships.reduce((sum, { unreadCount }) => sum + unreadCount, 0);

function TabHeader({ title }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { orgId, orgName } = useMembership();
  const memberships = useMemberships();
  const unreadElsewhere = unreadIn(memberships.filter((membership) => membership.orgId !== orgId));
  return (
    <View className="min-h-16 flex-row items-center gap-1 pe-2 ps-4">
      <Text variant="title" numberOfLines={1} maxFontSizeMultiplier={1.3} className="me-2 max-w-[60%]">
        {title}
      </Text>
      <View className="flex-1 items-end">
        <Touchable
          label={t('switchOrganization', { name: orgName })}
          onPress={() => navigation.navigate('OrgSwitcher')}
          className="min-h-touch max-w-full justify-center rounded-full"
        >
          <View className="min-h-9 flex-row items-center gap-1.5 rounded-full border border-line bg-card px-3">
            <Text variant="secondary" tone="ink" weight="semibold" numberOfLines={1} className="shrink">
              {orgName}
            </Text>
            <Icon icon={ChevronDown} size={15} />
          </View>
        </Touchable>
        <CountBadge count={unreadElsewhere} className="pointer-events-none absolute -top-0.5 end-0" />
      </View>
      <IconButton icon={Bell} label={t('myWork')} onPress={() => navigation.navigate('MyWork')} />
    </View>
  );
}

/** A tab's first screen. `action` holds the props of its floating "New" button. */
export function TabScreen({ title, action, children, ...props }) {
  return (
    <Screen header={<TabHeader title={title} />} {...props}>
      <NotificationsOffBanner />
      {children}
      {action && <FloatingButton {...action} />}
    </Screen>
  );
}

/** Floats over the end of a list, where a thumb reaches it. */
export function FloatingButton(props) {
  return <Button icon={Plus} className="absolute bottom-4 end-4 max-w-[80%]" {...props} />;
}
