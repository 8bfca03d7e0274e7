import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Rows3 from 'lucide-react-native/icons/rows-3';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ITEM_KINDS } from '#domain/items.js';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { formatNumber } from '@/i18n/format';

const ICONS = {
  task: ListChecks,
  article: Newspaper,
  form: ClipboardList,
  post: Rows3,
  document: FolderOpen,
};

/** How many items of each kind a partner can read. */
export function ReadableCounts({ readable }) {
  const { t } = useTranslation('partners');
  return (
    <View className="flex-row flex-wrap gap-2">
      {ITEM_KINDS.map((kind) => {
        const [label, number] = [t(`review.kinds.${kind}`), formatNumber(readable[kind])];
        return (
          <Card
            key={kind}
            flush
            accessible
            role="group"
            aria-label={`${label}: ${number}`}
            className="min-w-24 grow p-3"
          >
            <View className="flex-row items-center justify-between gap-3">
              <Text variant="heading" role="none">
                {number}
              </Text>
              <Icon icon={ICONS[kind]} tone={readable[kind] ? 'accent' : 'muted'} size={18} />
            </View>
            <Text variant="secondary">{label}</Text>
          </Card>
        );
      })}
    </View>
  );
}
