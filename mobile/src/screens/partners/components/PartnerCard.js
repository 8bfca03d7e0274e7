import Activity from 'lucide-react-native/icons/activity';
import Link2 from 'lucide-react-native/icons/link-2';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { IconText } from '@/components/IconText';
import { PersonRow } from '@/components/PersonRow';
import { formatList, formatRelative } from '@/i18n/format';
import { EndDate } from './EndDate';

export function PartnerCard({ partner, onPress }) {
  const { t } = useTranslation('partners');
  const { groups, linked, sources, accessEndsAt, lastActiveAt } = partner;
  return (
    <Card onPress={onPress}>
      <PersonRow
        person={{ ...partner, external: true }}
        detail={groups.length ? formatList(groups.map(({ name }) => name)) : t('review.noGroups')}
      />
      <View className="gap-1">
        {!linked && <IconText icon={Mail}>{t('review.invited')}</IconText>}
        {sources.length > 0 && <IconText icon={Link2}>{t('review.linkedFrom', { names: sources })}</IconText>}
        <EndDate time={accessEndsAt} />
        <IconText icon={Activity}>
          {lastActiveAt
            ? t('review.lastActive', { time: formatRelative(lastActiveAt) })
            : t('review.neverActive')}
        </IconText>
      </View>
    </Card>
  );
}
