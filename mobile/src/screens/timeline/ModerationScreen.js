import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { usePostsToModerate } from '@/api/posts';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { PersonRow } from '@/components/PersonRow';
import { QueryList } from '@/components/query/QueryList';
import { DetailScreen } from '@/components/screen/DetailScreen';
import { formatDateTime } from '@/i18n/format';
import { useConfirmedDelete } from './hooks/useConfirmedDelete';

export default function ModerationScreen() {
  const { t } = useTranslation('timeline');
  const posts = usePostsToModerate();
  const remove = useConfirmedDelete();
  return (
    <DetailScreen title={t('moderation.title')} scroll={false}>
      <QueryList
        query={posts}
        dense
        header={posts.items.length > 0 && <Banner message={t('moderation.about')} />}
        empty={{ icon: ShieldCheck, message: t('moderation.empty') }}
        renderItem={({ item }) => (
          <Card>
            <PersonRow person={item.author} detail={formatDateTime(item.createdAt)}>
              <IconButton icon={Trash} tone="danger" label={t('deletePost')} onPress={() => remove(item)} />
            </PersonRow>
          </Card>
        )}
      />
    </DetailScreen>
  );
}
