import Building2 from 'lucide-react-native/icons/building-2';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useMembership, useMemberships } from '@/hooks/useSession';

import { Card } from './Card';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

function OrganizationRow({ membership, isActive, onPress }) {
  const { t } = useTranslation();
  const { orgName, role, unreadCount } = membership;
  return (
    <Card selected={isActive} aria-current={isActive} onPress={onPress} className="flex-row items-center">
      <IconTile icon={Building2} />
      <View className="flex-1">
        <Text variant="strong">{orgName}</Text>
        <Text variant="secondary">{t(`roles.${role}`)}</Text>
      </View>
      <CountBadge count={unreadCount} />
      <Icon
        icon={isActive ? Check : ChevronRight}
        tone={isActive ? 'accent' : 'muted'}
        directional={!isActive}
      />
    </Card>
  );
}

/** The person's organizations, each with its unread count. */
export function OrganizationList({ onChoose }) {
  const activeOrgId = useMembership()?.orgId;
  return (
    <View className="gap-2">
      {useMemberships().map((membership) => (
        <OrganizationRow
          key={membership.orgId}
          membership={membership}
          isActive={membership.orgId === activeOrgId}
          onPress={() => onChoose(membership.orgId)}
        />
      ))}
    </View>
  );
}
