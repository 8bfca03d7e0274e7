import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isPartner } from '#domain/roles.js';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { PersonName } from '@/components/PersonName';
import { StatusPill } from '@/components/StatusPill';
import { Text } from '@/components/Text';
import { formatName } from '@/i18n/format';

const STATUS_TONES = { active: 'success', invited: 'draft', deactivated: 'danger' };

/** Someone who is invited may have no name yet, and someone who is erased has neither name nor address. */
export const memberAsPerson = ({ displayName, email, avatarUrl, role }) => ({
  displayName: displayName || email,
  avatarUrl,
  former: !displayName && !email,
  external: isPartner(role),
});

export function MemberCard({ member, tree, onPress }) {
  const { t } = useTranslation('admin');
  const person = memberAsPerson(member);
  const groups = member.groupIds.flatMap((id) => tree?.byId.get(id)?.name ?? []).map(formatName);
  return (
    <Card flush onPress={onPress} className="flex-row items-center gap-3 p-3">
      <Avatar person={person} size={44} />
      <View className="flex-1">
        <PersonName person={person} />
        {member.displayName && member.email ? (
          <Text variant="secondary" numberOfLines={1}>
            {member.email}
          </Text>
        ) : null}
        <View className="flex-row items-center gap-2">
          <Text variant="secondary" numberOfLines={1} className="flex-1">
            {[t(`common:roles.${member.role}`), ...groups].join(' · ')}
          </Text>
          <StatusPill tone={STATUS_TONES[member.status]} label={t(`status.${member.status}`)} />
        </View>
      </View>
    </Card>
  );
}
