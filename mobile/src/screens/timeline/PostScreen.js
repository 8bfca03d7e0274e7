import { useIsFocused } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useComments } from '@/api/postComments';
import { usePost } from '@/api/posts';
import { Button } from '@/components/Button';
import { QueryList } from '@/components/query/QueryList';
import { DetailScreen } from '@/components/screen/DetailScreen';
import { QueryScreen } from '@/components/screen/QueryScreen';
import { useOrganizationLine } from '@/hooks/useOrganizationLine';
import { useSocketEvent } from '@/hooks/useSocketEvent';
import { CommentBox } from './components/CommentBox';
import { CommentEditor } from './components/CommentEditor';
import { CommentRow } from './components/CommentRow';
import { PostCard } from './components/PostCard';

function Thread({ post, comments, onDeleted }) {
  const { t } = useTranslation('timeline');
  const oldestFirst = useMemo(() => [...comments.items].reverse(), [comments.items]);
  const [edited, setEdited] = useState(null);
  const list = useRef(null);
  const showLatest = () => requestAnimationFrame(() => list.current?.scrollToEnd());
  return (
    <DetailScreen
      title={t(`kinds.${post.kind}`)}
      subtitle={useOrganizationLine()}
      narrow
      scroll={false}
      footer={<CommentBox post={post} onSent={showLatest} />}
    >
      <QueryList
        ref={list}
        query={comments}
        items={oldestFirst}
        dense
        onEndReached={undefined}
        header={
          <>
            <PostCard post={post} onDeleted={onDeleted} />
            {comments.hasNextPage && (
              <Button variant="text" size="small" label={t('earlierComments')} onPress={comments.loadMore} />
            )}
          </>
        }
        renderItem={({ item }) => <CommentRow comment={item} onEdit={setEdited} />}
        empty={{ message: t('noComments') }}
      />
      {edited && <CommentEditor post={post} comment={edited} onClose={() => setEdited(null)} />}
    </DetailScreen>
  );
}

export default function PostScreen({ route: { params }, navigation }) {
  const { t } = useTranslation('timeline');
  const query = usePost(params.id, { isInView: useIsFocused() });
  const comments = useComments(params.id);
  useSocketEvent('changed', ({ kind, id }) => kind === 'comment' && id === params.id && query.refetch());
  return (
    <QueryScreen query={query} title={t('kinds.post')}>
      {(post) => <Thread post={post} comments={comments} onDeleted={() => navigation.goBack()} />}
    </QueryScreen>
  );
}
