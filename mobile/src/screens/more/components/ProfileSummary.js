import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { StatusPill } from '@/components/StatusPill';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useMembership, useUser } from '@/hooks/useSession';

export function ProfileSummary({ onPress }) {
  const { t } = useTranslation();
  const user = useUser();
  const { role } = useMembership();
  return (
    <Touchable onPress={onPress} className="flex-row items-center gap-4 rounded-card py-2">
      <Avatar person={user} size={72} ringed />
      <View className="flex-1 items-start gap-1">
        <Text variant="heading" numberOfLines={2} className="max-w-full">
          {user.displayName}
        </Text>
        <Text variant="secondary" numberOfLines={1} className="max-w-full">
          {user.email}
        </Text>
        <StatusPill tone="accent" label={t(`roles.${role}`)} />
      </View>
    </Touchable>
  );
}
