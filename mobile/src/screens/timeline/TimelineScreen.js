import { useIsFocused } from '@react-navigation/native';
import Rows3 from 'lucide-react-native/icons/rows-3';
import { useTranslation } from 'react-i18next';
import { isAdmin, isManager, isStaff } from '#domain/roles.js';
import { useFeed } from '@/api/posts';
import { FirstSteps } from '@/components/FirstSteps';
import { QueryList } from '@/components/query/QueryList';
import { TabScreen } from '@/components/screen/TabScreen';
import { useMembership } from '@/hooks/useSession';
import { FeedCard } from './components/FeedCard';

const hasSomeoneToAddress = ({ role, groupIds, membersPostToAll }) =>
  isManager(role) || groupIds.length > 0 || (isStaff(role) && membersPostToAll);

const renderPost = ({ item }) => <FeedCard post={item} />;
const typeOf = (post) => (post.media.length ? 'media' : post.kind);

export default function TimelineScreen({ navigation }) {
  const { t } = useTranslation('timeline');
  const feed = useFeed({ isInView: useIsFocused() });
  const membership = useMembership();
  const isNew = isAdmin(membership.role) && feed.isSuccess && feed.items.length === 0;
  const canPost = hasSomeoneToAddress(membership);
  const compose = canPost && { label: t('newPost'), onPress: () => navigation.navigate('PostComposer') };
  return (
    <TabScreen narrow title={t('common:tabs.Timeline')} action={compose}>
      <QueryList
        query={feed}
        header={isNew && <FirstSteps />}
        renderItem={renderPost}
        getItemType={typeOf}
        empty={{ icon: Rows3, message: t(canPost ? 'empty' : 'emptyForReader') }}
      />
    </TabScreen>
  );
}
