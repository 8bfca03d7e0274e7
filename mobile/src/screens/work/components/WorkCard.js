import Building2 from 'lucide-react-native/icons/building-2';
import Clock from 'lucide-react-native/icons/clock';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { openItem } from '@/api/openItem';
import { Card } from '@/components/Card';
import { IconText } from '@/components/IconText';
import { IconTile } from '@/components/IconTile';
import { StatusPill } from '@/components/StatusPill';
import { Text } from '@/components/Text';
import { formatRelative } from '@/i18n/format';

const ICONS = { task: ListChecks, article: Newspaper };

/** A task or an article, with the organization that it is from. */
export function WorkCard({ kind, item, membership }) {
  const { t } = useTranslation('work');
  const { state, dueAt } = item.assignment ?? {};
  const isOverdue = state === 'overdue';
  const when =
    kind === 'task' ? dueAt && t('due', { when: formatRelative(dueAt) }) : formatRelative(item.publishedAt);

  return (
    <Card className="flex-row" onPress={() => openItem({ orgId: membership.orgId, kind, id: item.id })}>
      <IconTile icon={ICONS[kind]} tone={isOverdue ? 'danger' : 'accent'} />
      <View className="flex-1 gap-1.5">
        <Text variant="strong" numberOfLines={2}>
          {item.title}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
          <IconText icon={Building2}>{membership.orgName}</IconText>
          {when ? <IconText icon={Clock}>{when}</IconText> : null}
          {isOverdue && <StatusPill tone="danger" label={t('overdue')} />}
        </View>
      </View>
    </Card>
  );
}
