import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useComments } from '@/api/postComments';
import { usePost } from '@/api/posts';
import { Button } from '@/components/Button';
import { hasContent, QueryFallback } from '@/components/query/QueryFallback';
import { QueryList } from '@/components/query/QueryList';
import { DetailScreen } from '@/components/screen/DetailScreen';
import { useSocketEvent } from '@/hooks/useSocketEvent';
import { CommentBox } from './components/CommentBox';
import { CommentEditor } from './components/CommentEditor';
import { CommentRow } from './components/CommentRow';
import { PostCard } from './components/PostCard';

export default function PostScreen({ route: { params }, navigation }) {
  const { t } = useTranslation('timeline');
  const query = usePost(params.id);
  const comments = useComments(params.id);
  const oldestFirst = useMemo(() => [...comments.items].reverse(), [comments.items]);
  const [edited, setEdited] = useState(null);
  const list = useRef(null);
  useSocketEvent('changed', ({ kind, id }) => kind === 'comment' && id === params.id && query.refetch());

  if (!hasContent(query)) {
    return (
      <DetailScreen title={t('kinds.post')}>
        <QueryFallback query={query} shimmerCount={1} />
      </DetailScreen>
    );
  }

  const post = query.data;
  const showLatest = () => requestAnimationFrame(() => list.current?.scrollToEnd());
  return (
    <DetailScreen
      title={t(`kinds.${post.kind}`)}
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
            <PostCard post={post} onDeleted={() => navigation.goBack()} />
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
